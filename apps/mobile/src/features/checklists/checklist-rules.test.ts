import type { ChecklistSummary, User } from "@/api/schema"
import {
  canRunChecklist,
  findBlockingPoint,
  findResumePoint,
  lacksObservation,
  toTaskDraft,
} from "./checklist-rules"

const pending = { result: "pending", observation: "" } as const
const passed = { result: "passed", observation: "" } as const
const unexplained = { result: "not_passed", observation: "" } as const

test.each([
  ["  bent  ", true],
  ["💧💧💧", true],
  ["Stuck", false],
])("lacksObservation of %j is %s", (observation, expected) => {
  expect(lacksObservation({ result: "not_passed", observation })).toBe(expected)
})

test("a missing observation blocks Finish before an earlier pending point", () => {
  expect(findBlockingPoint([pending, unexplained])).toBe(unexplained)
})

test("a run resumes at the first pending point", () => {
  expect(findResumePoint([unexplained, pending, passed])).toBe(pending)
})

test.each([
  ["employee", "draft", null, true],
  ["employee", "in_progress", "user", true],
  ["employee", "in_progress", "colleague", false],
  ["admin", "in_progress", "colleague", true],
  ["admin", "completed", "user", false],
])(
  "canRunChecklist for an %s, status %s and inspector %s is %s",
  (role, status, inspectorId, expected) => {
    expect(
      canRunChecklist({ status, inspectorId } as ChecklistSummary, { id: "user", role } as User),
    ).toBe(expected)
  },
)

test("a task title is truncated to its limit", () => {
  expect(toTaskDraft("A-1", { label: "x".repeat(200), observation: "" }).title).toHaveLength(120)
})
