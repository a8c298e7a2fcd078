import { ApiError, hasCode } from "@/api/errors"

const FIRST_RETRY_DELAY_MS = 2_000
const MAX_RETRY_DELAY_MS = 60_000
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429]

/** Reports whether the server refused the write itself, so that sending it again would not help. */
export function isRefusal(error: unknown): boolean {
  if (!(error instanceof ApiError) || hasCode(error, "account_deactivated")) return false
  const { status } = error.problem
  return status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status)
}

/** Returns an exponential backoff with jitter after `attemptCount` failed attempts. */
export function getRetryDelayMs(attemptCount: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1), MAX_RETRY_DELAY_MS)
  return delayMs * (0.5 + Math.random() / 2)
}
