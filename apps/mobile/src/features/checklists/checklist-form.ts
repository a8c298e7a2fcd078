import { z } from "zod"
import { INPUT_LIMITS } from "@/api/input-limits.gen"
import type { Checklist } from "@/api/schema"
import {
  createSelectionSchema,
  createTextSchema,
  optionalSelectionSchema,
  type SelectOption,
} from "@/lib/field-schemas"
import { toSelectOption } from "@/lib/options"
import { createPointList, pointListSchema } from "./point-list"

const TEMPLATE_NAME_LIMITS = INPUT_LIMITS.ChecklistTemplateInput.name
const TEMPLATE_NAME_MESSAGE = "Give the template a name."

export const templateSchema = z.object({
  name: createTextSchema(TEMPLATE_NAME_LIMITS, TEMPLATE_NAME_MESSAGE),
  points: pointListSchema,
  version: z.number(),
})

export const checklistSchema = z
  .object({
    premisesId: createSelectionSchema("Choose the unit to inspect."),
    partnerId: optionalSelectionSchema,
    scheduledDate: z.string(),
    points: pointListSchema,
    savesTemplate: z.boolean(),
    templateName: z.string().trim(),
    version: z.number(),
  })
  .superRefine(({ savesTemplate, templateName }, context) => {
    const issue =
      savesTemplate && templateSchema.shape.name.safeParse(templateName).error?.issues[0]
    if (issue) context.addIssue({ code: "custom", path: ["templateName"], message: issue.message })
  })

type ChecklistFormValues = z.input<typeof checklistSchema>

export function getNewChecklistValues(
  scheduledDate: string,
  premises?: SelectOption,
): ChecklistFormValues {
  return {
    premisesId: premises ?? null,
    partnerId: null,
    scheduledDate,
    points: createPointList([], 0),
    savesTemplate: false,
    templateName: "",
    version: 0,
  }
}

export function toChecklistFormValues(checklist: Checklist): ChecklistFormValues {
  const { premisesId, unitCode, partnerId, partnerName, version } = checklist
  return {
    ...getNewChecklistValues(checklist.scheduledDate, { id: premisesId, label: unitCode }),
    partnerId: toSelectOption(partnerId, partnerName),
    points: createPointList(checklist.points, version),
    version,
  }
}
