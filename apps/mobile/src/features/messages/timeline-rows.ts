import type { Conversation, Message, User } from "@/api/schema"
import { toCenterDate } from "@/lib/dates"
import type { Photo } from "@/offline/photo"
import { hasFailed, type QueueEntry } from "@/offline/queue-entry"

const MAX_GROUP_INTERVAL_MS = 5 * 60_000

export type DeliveryState = "sending" | "waiting" | "failed" | "sent" | "read"

/** A stored or queued message. A colleague is another user on the viewer's side. */
type TimelineMessage = Pick<Message, "senderId" | "senderName" | "text" | "sentAt"> & {
  /** Stays the same when a queued message becomes a stored one. */
  key: string
  author: "viewer" | "colleague" | "otherSide"
  /** The center's date of `sentAt`. */
  date: string
  photo?: Photo
  /** Set on queued messages, and on the last read and the last sent one of the viewer's side. */
  deliveryState?: DeliveryState
  entry?: QueueEntry
  isFirstUnread?: boolean
}

export type TimelineRow = TimelineMessage & {
  isDayStart: boolean
  isGroupStart: boolean
  isGroupEnd: boolean
}

type TimelineInput = {
  conversation: Conversation
  messages: Message[]
  entries: QueueEntry<"createMessage">[]
  user: User
  timeZone: string
  isOnline: boolean
  /** The viewer's read position and the time, in milliseconds, when the screen opened. */
  opening: { readSequence: number; time: number }
}

type ReadState = { readSequence: number; unreadCount: number }

export function getReadState(conversation: Conversation, isStaff: boolean): ReadState {
  return isStaff
    ? { readSequence: conversation.staffReadSequence, unreadCount: conversation.unreadForStaff }
    : { readSequence: conversation.partnerReadSequence, unreadCount: conversation.unreadForPartner }
}

function getAuthor(message: Message, user: User): TimelineMessage["author"] {
  if (message.senderId === user.id) return "viewer"
  return message.fromStaff === (user.role !== "partner") ? "colleague" : "otherSide"
}

function listStoredMessages({
  conversation,
  messages,
  user,
  timeZone,
  opening,
}: TimelineInput): TimelineMessage[] {
  const isStaff = user.role !== "partner"
  const otherReadSequence = getReadState(conversation, !isStaff).readSequence
  const outgoingMessages = messages.filter(({ fromStaff }) => fromStaff === isStaff)
  const lastRead = outgoingMessages.filter(({ sequence }) => sequence <= otherReadSequence).at(-1)
  const firstUnread = messages.find(
    ({ fromStaff, sequence }) => fromStaff !== isStaff && sequence > opening.readSequence,
  )

  function getDeliveryState(message: Message): DeliveryState | undefined {
    if (message === lastRead) return "read"
    return message === outgoingMessages.at(-1) ? "sent" : undefined
  }

  return messages.map((message) => ({
    ...message,
    // A clientId is unique per sender only.
    key: (message.senderId === user.id && message.clientId) || message.id,
    author: getAuthor(message, user),
    date: toCenterDate(message.sentAt, timeZone),
    photo: message.imageKey ? { key: message.imageKey } : undefined,
    deliveryState: getDeliveryState(message),
    isFirstUnread: message === firstUnread && Date.parse(message.sentAt) < opening.time,
  }))
}

function listQueuedMessages({
  entries,
  user,
  timeZone,
  isOnline,
}: TimelineInput): TimelineMessage[] {
  // A failed entry blocks the later ones.
  const pendingState = isOnline && !entries.some(hasFailed) ? "sending" : "waiting"
  return entries.map((entry) => ({
    key: entry.id,
    author: "viewer",
    senderId: user.id,
    senderName: user.displayName,
    text: entry.payload.text,
    sentAt: entry.createdAt,
    date: toCenterDate(entry.createdAt, timeZone),
    photo: entry.photos[0],
    deliveryState: hasFailed(entry) ? "failed" : pendingState,
    entry,
  }))
}

/** A group has one caption, so it ends where the delivery state changes. */
function isSameGroup(earlier?: TimelineMessage, later?: TimelineMessage): boolean {
  if (!earlier || !later || later.isFirstUnread) return false
  if (earlier.deliveryState && earlier.deliveryState !== later.deliveryState) return false
  return (
    earlier.senderId === later.senderId &&
    earlier.date === later.date &&
    Date.parse(later.sentAt) - Date.parse(earlier.sentAt) <= MAX_GROUP_INTERVAL_MS
  )
}

/** Returns the stored messages, oldest first, followed by the queued ones that are not among them. */
export function buildTimelineRows(input: TimelineInput): TimelineRow[] {
  const storedMessages = listStoredMessages(input)
  const storedKeys = new Set(storedMessages.map(({ key }) => key))
  const messages = [
    ...storedMessages,
    ...listQueuedMessages(input).filter(({ key }) => !storedKeys.has(key)),
  ]
  return messages.map((message, index) => ({
    ...message,
    // A message that was queued on an earlier day does not repeat that day's separator.
    isDayStart: message.date > (messages[index - 1]?.date ?? ""),
    isGroupStart: !isSameGroup(messages[index - 1], message),
    isGroupEnd: !isSameGroup(message, messages[index + 1]),
  }))
}
