import type { TaskStatus, TaskStatusFilter } from "@/api/schema"
import { formatDueDate, matchesTaskFilter } from "./task-status"

const TODAY = "2027-03-10"

test.each<[TaskStatus, string, string]>([
  ["pending", "2027-03-08", "2 days overdue"],
  ["pending", "2027-03-10", "Due today"],
  ["pending", "2027-03-11", "Due tomorrow"],
  ["pending", "2027-03-20", "Due in 10 days"],
  ["done", "2027-03-08", "Due 8 Mar"],
])("a %s task due %s reads %s", (status, dueDate, expected) => {
  expect(formatDueDate({ status, dueDate }, TODAY)).toBe(expected)
})

test.each<[TaskStatusFilter, TaskStatus, string, boolean]>([
  ["today", "pending", "2027-03-09", true],
  ["today", "pending", "2027-03-11", false],
  ["today", "in_progress", "2027-03-11", true],
  ["overdue", "pending", "2027-03-10", false],
  ["unassigned", "cancelled", "2027-03-10", false],
])("filter %s on a %s task due %s returns %s", (filter, status, dueDate, expected) => {
  const task = { status, dueDate, assigneeEmployeeId: null }

  expect(matchesTaskFilter(task, filter, TODAY)).toBe(expected)
})
