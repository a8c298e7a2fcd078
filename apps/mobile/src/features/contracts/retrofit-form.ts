import { z } from "zod"
import { INPUT_LIMITS } from "@/api/input-limits.gen"
import type { Retrofit, RetrofitStatus } from "@/api/schema"
import { createTextSchema } from "@/lib/field-schemas"
import { createDocumentsSchema, toFormDocument } from "./document-form"

const LIMITS = INPUT_LIMITS.RetrofitInput

export const retrofitSchema = z.object({
  description: createTextSchema(LIMITS.description, "Describe the work."),
  contractor: createTextSchema(LIMITS.contractor),
  status: z.custom<RetrofitStatus>(),
  startDate: z.string(),
  endDate: z.string().transform((date) => date || null),
  fileKeys: createDocumentsSchema(LIMITS.fileKeys),
  version: z.number(),
})

type RetrofitFormValues = z.input<typeof retrofitSchema>

export function getNewRetrofitValues(today: string): RetrofitFormValues {
  return {
    description: "",
    contractor: "",
    status: "planned",
    startDate: today,
    endDate: "",
    fileKeys: [],
    version: 0,
  }
}

export function toRetrofitFormValues(retrofit: Retrofit): RetrofitFormValues {
  const { description, contractor, status, startDate, endDate, files, version } = retrofit
  return {
    description,
    contractor,
    status,
    startDate,
    endDate: endDate ?? "",
    fileKeys: files.map(toFormDocument),
    version,
  }
}
