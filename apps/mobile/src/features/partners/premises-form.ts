import { z } from "zod"
import { INPUT_LIMITS } from "@/api/input-limits.gen"
import type { Premises } from "@/api/schema"
import { toDecimalInput } from "@/lib/decimal"
import { createDecimalSchema, createTextSchema, optionalSelectionSchema } from "@/lib/field-schemas"
import { toSelectOption } from "@/lib/options"

const LIMITS = INPUT_LIMITS.PremisesInput
const AREA_DECIMAL_PLACES = 2

export const premisesSchema = z.object({
  unitCode: createTextSchema(LIMITS.unitCode, "Enter the unit’s code."),
  floor: createTextSchema(LIMITS.floor, "Enter the floor."),
  areaM2: createDecimalSchema(AREA_DECIMAL_PLACES)
    .transform(Number)
    .pipe(
      z
        .number()
        .min(LIMITS.areaM2.minimum, "Enter an area above 0.")
        .max(LIMITS.areaM2.maximum, `Enter at most ${LIMITS.areaM2.maximum}.`),
    ),
  partnerId: optionalSelectionSchema,
  version: z.number(),
})

export function toPremisesFormValues(premises: Premises): z.input<typeof premisesSchema> {
  const { unitCode, floor, partnerId, partnerName, version } = premises
  return {
    unitCode,
    floor,
    version,
    areaM2: toDecimalInput(premises.areaM2),
    partnerId: toSelectOption(partnerId, partnerName),
  }
}
