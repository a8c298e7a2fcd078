import type {
  Checklist,
  ChecklistPoint,
  Message,
  PointResultInput,
  Task,
  TaskUpdateInput,
  Ticket,
  TicketComment,
  TicketInput,
} from "@/api/schema"
import type { Photo } from "./photo"

export const QUEUE_KINDS = [
  "createTicket",
  "createTicketComment",
  "createTaskUpdate",
  "setPointResult",
  "finishChecklist",
  "createMessage",
] as const

/** The operationId of a write that goes through the mutation queue. */
export type QueueKind = (typeof QUEUE_KINDS)[number]

/** The payload and the response of each kind. The sender adds ids and media keys to the payload. */
type QueueOperations = {
  /** `recordId` is a new UUID, which becomes the ticket's id. `premisesLabel` is not sent. */
  createTicket: {
    payload: Omit<TicketInput, "id" | "photoKeys"> & { premisesLabel?: string }
    response: Ticket
  }
  /** `recordId` is the ticket's id. The entry's id becomes the comment's id. */
  createTicketComment: { payload: { text: string }; response: TicketComment }
  /** `recordId` is the task's id. `photos` are added to the task. */
  createTaskUpdate: { payload: Omit<TaskUpdateInput, "photoKeys">; response: Task }
  /** `recordId` is the checklist's id. `photos` replace the point's photos. */
  setPointResult: {
    payload: Omit<PointResultInput, "photoKeys"> & { pointId: string }
    response: ChecklistPoint
  }
  /** `recordId` is the checklist's id. */
  finishChecklist: { payload: Record<string, never>; response: Checklist }
  /** `recordId` is the conversation's id. The entry's id becomes `clientId`. At most one photo. */
  createMessage: { payload: { text: string }; response: Message }
}

type QueuePayload<Kind extends QueueKind> = QueueOperations[Kind]["payload"]
export type QueueResponse<Kind extends QueueKind = QueueKind> = QueueOperations[Kind]["response"]

/** A write as a feature describes it. */
export type QueueWrite<Kind extends QueueKind = QueueKind> = {
  [EachKind in Kind]: WriteFields<EachKind>
}[Kind]

/** A stored write. */
export type QueueEntry<Kind extends QueueKind = QueueKind> = {
  [EachKind in Kind]: Required<WriteFields<EachKind>> & EntryFields
}[Kind]

type WriteFields<Kind extends QueueKind> = {
  kind: Kind
  /** Entries with the same `recordId` are sent in order, and a failed one blocks the later ones. */
  recordId: string
  /** Names the record on the Sync screen, which adds the kind: "Water leak above till". */
  title: string
  /** What the user wrote or chose, for the Sync screen. */
  text?: string
  payload: QueuePayload<Kind>
  photos?: Photo[]
}

type EntryFields = {
  /** Also the Idempotency-Key. */
  id: string
  centerId: string
  sequence: number
  createdAt: string
  /** The media key of each uploaded photo, by file name. */
  uploadedKeys: Record<string, string>
  /** Why the write was refused, in the user's words; null while the entry waits. */
  failureReason: string | null
}

export function hasFailed(entry: Pick<QueueEntry, "failureReason">): boolean {
  return entry.failureReason !== null
}

/** Returns the media keys of the entry's stored and uploaded photos, in order. */
export function getPhotoKeys({ photos, uploadedKeys }: QueueEntry): string[] {
  return photos.flatMap((photo) =>
    "key" in photo ? photo.key : (uploadedKeys[photo.fileName] ?? []),
  )
}

/** Returns the entries that discarding `entry` removes: a new ticket takes its comments with it. */
export function getDiscardedEntries(entries: QueueEntry[], entry: QueueEntry): QueueEntry[] {
  if (entry.kind !== "createTicket") return [entry]
  return entries.filter(({ recordId }) => recordId === entry.recordId)
}

/** Returns the status that a row shows for its queued entries, or undefined when it has none. */
export function getSyncStatus(
  entries: Pick<QueueEntry, "failureReason">[],
): { label: string; tone: "warning" | "danger" } | undefined {
  if (entries.some(hasFailed)) return { label: "Not sent", tone: "danger" }
  return entries.length > 0 ? { label: "Waiting to sync", tone: "warning" } : undefined
}
