import type { Problem } from "./schema"

/** The server answered with an error status. */
export class ApiError extends Error {
  readonly problem: Problem

  constructor(problem: Problem) {
    super(`request failed with status ${problem.status} and code ${problem.code}`)
    this.problem = problem
  }
}

/** The request got no answer from the server: no connection, a timeout or a gateway error. */
export class NetworkError extends Error {}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.problem.status === status
}

export function hasCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.problem.code === code
}

/** Returns the text that users see for an error. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) return error.problem.errors?.[0]?.message ?? error.problem.title
  if (error instanceof NetworkError)
    return "This needs connection. Try again when you are back online."
  return "Something went wrong. Please try again."
}
