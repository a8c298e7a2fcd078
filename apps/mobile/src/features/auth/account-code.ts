import { hasCode, hasStatus } from "@/api/errors"
import type { AccountCode } from "@/api/schema"
import { type ApiClient, readData } from "@/api/transport"

const CODE_REFUSALS = ["code_invalid", "code_expired", "code_used"] as const

export type CodeRefusal = (typeof CODE_REFUSALS)[number]

/** Returns the problem code when `error` says that an invite or reset code cannot be used. */
export function getCodeRefusal(error: unknown): CodeRefusal | undefined {
  return CODE_REFUSALS.find((code) => hasCode(error, code))
}

/** Like getCodeRefusal; status 400 also counts, because `code` is an inspection's only field. */
export function getInspectionRefusal(error: unknown): CodeRefusal | undefined {
  return hasStatus(error, 400) ? "code_invalid" : getCodeRefusal(error)
}

export function inspectCode(publicApi: ApiClient, code: string): Promise<AccountCode> {
  return readData(publicApi.POST("/auth/codes/inspect", { body: { code } }))
}
