import type { Checklist, PointResult, User } from "@/api/schema"
import { type ChecklistEntry, findSupersededEntries, toChecklistView } from "./checklist-view"

const user = { id: "user", displayName: "Diego" } as User
const draft = {
  status: "draft",
  inspectorId: null,
  inspectorName: null,
  points: [{ id: "door", result: "pending", observation: "", photoKeys: [] as string[] }],
} as Checklist

let lastSequence = 0

function createEntry(fields: object): ChecklistEntry {
  lastSequence += 1
  return {
    recordId: "checklist",
    sequence: lastSequence,
    failureReason: null,
    ...fields,
  } as ChecklistEntry
}

function createResultEntry(pointId: string, result: PointResult = "passed") {
  return createEntry({ kind: "setPointResult", payload: { pointId, result }, photos: [] })
}

function createFinishEntry(failureReason: string | null = null) {
  return createEntry({ kind: "finishChecklist", failureReason })
}

test("the latest queued result of a point is counted", () => {
  const entries = [createResultEntry("door"), createResultEntry("door", "not_passed")]

  expect(toChecklistView(draft, entries, user)).toMatchObject({
    status: "in_progress",
    passedCount: 0,
    failedCount: 1,
  })
})

test("a refused Finish leaves the checklist open", () => {
  expect(toChecklistView(draft, [createFinishEntry("Refused")], user).status).toBe("draft")
})

test("queued results do not alter a checklist that the server has completed", () => {
  const completed: Checklist = { ...draft, status: "completed" }

  expect(toChecklistView(completed, [createResultEntry("door")], user)).toEqual(
    toChecklistView(completed, [], user),
  )
})

test("a result supersedes the earlier ones of its point, except the oldest entry", () => {
  const entries = ["door", "floor", "door"].map((pointId) => createResultEntry(pointId))

  expect(findSupersededEntries(entries, createResultEntry("door"))).toEqual([entries[2]])
})

test("a result supersedes a refused Finish, which would block it", () => {
  const entries = [createFinishEntry("Refused")]

  expect(findSupersededEntries(entries, createResultEntry("door"))).toEqual(entries)
})
