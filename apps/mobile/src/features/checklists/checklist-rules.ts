import { INPUT_LIMITS } from "@/api/input-limits.gen"
import type { ChecklistPoint, ChecklistSummary, User } from "@/api/schema"
import { countCharacters } from "@/lib/text"

export const MIN_OBSERVATION_LENGTH = 5

type CheckedPoint = Pick<ChecklistPoint, "result" | "observation">

export function lacksObservation({ result, observation }: CheckedPoint): boolean {
  return result === "not_passed" && countCharacters(observation.trim()) < MIN_OBSERVATION_LENGTH
}

export function isPending({ result }: CheckedPoint): boolean {
  return result === "pending"
}

/** Returns the point that prevents Finish: a missing observation comes before a pending point. */
export function findBlockingPoint<Point extends CheckedPoint>(points: Point[]): Point | undefined {
  return points.find(lacksObservation) ?? points.find(isPending)
}

/** Returns the point at which a run opens. */
export function findResumePoint<Point extends CheckedPoint>(points: Point[]): Point | undefined {
  return points.find(isPending) ?? points.find(lacksObservation) ?? points.at(-1)
}

export function countResults(
  points: CheckedPoint[],
): Pick<ChecklistSummary, "passedCount" | "failedCount"> {
  return {
    passedCount: points.filter(({ result }) => result === "passed").length,
    failedCount: points.filter(({ result }) => result === "not_passed").length,
  }
}

export function canRunChecklist({ status, inspectorId }: ChecklistSummary, user: User): boolean {
  if (status === "completed" || user.role === "partner") return false
  return user.role === "admin" || inspectorId === null || inspectorId === user.id
}

/** Returns the prefilled fields of a task that fixes a not-passed point. */
export function toTaskDraft(
  unitCode: string,
  { label, observation }: Pick<ChecklistPoint, "label" | "observation">,
): { title: string; description: string } {
  const titleCharacters = Array.from(`${unitCode}: ${label}`)
  return {
    title: titleCharacters.slice(0, INPUT_LIMITS.TaskInput.title.maxLength).join(""),
    description: observation,
  }
}
