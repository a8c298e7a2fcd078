import type { Task } from "@/api/schema"
import { applyQueuedUpdates, type TaskUpdateEntry } from "./task-view"

const task = { status: "pending", notes: "First visit.", photoKeys: ["stored"] } as Task

function createEntry(overrides: Partial<TaskUpdateEntry>) {
  return {
    payload: {},
    photos: [],
    uploadedKeys: {},
    failureReason: null,
    ...overrides,
  } as TaskUpdateEntry
}

test("waiting updates apply in order", () => {
  const entries = [
    createEntry({ payload: { status: "in_progress" }, photos: [{ fileName: "new.jpg" }] }),
    createEntry({ payload: { status: "done", notes: "Fixed." } }),
  ]

  expect(applyQueuedUpdates(task, entries)).toMatchObject({
    status: "done",
    notes: "First visit.\n\nFixed.",
    photos: [{ key: "stored" }, { fileName: "new.jpg" }],
  })
})

test("an update that the server already applied is not repeated", () => {
  const entry = createEntry({
    payload: { notes: "First visit." },
    photos: [{ fileName: "new.jpg" }],
    uploadedKeys: { "new.jpg": "stored" },
  })

  expect(applyQueuedUpdates(task, [entry])).toMatchObject({
    notes: "First visit.",
    photos: [{ key: "stored" }],
  })
})

test("a failed update and those behind it are not applied", () => {
  const entries = [
    createEntry({ payload: { status: "in_progress" }, failureReason: "Reassigned" }),
    createEntry({ payload: { status: "done" } }),
  ]

  expect(applyQueuedUpdates(task, entries)).toMatchObject({
    status: "pending",
    blockedEntries: entries,
  })
})

test("a waiting update does not change the status of a cancelled task", () => {
  const entry = createEntry({ payload: { status: "done" } })

  expect(applyQueuedUpdates({ ...task, status: "cancelled" }, [entry]).status).toBe("cancelled")
})
