// A conversation's sequences start at 1 and have no gaps, so they alone identify and order messages.
import type { Message } from "@/api/schema"

/** The known messages from `firstSequence` on, oldest first. A missed frame leaves a gap. */
export type MessageHistory = { firstSequence: number; messages: Message[] }

/** Adds `messages` in any order, ignoring duplicates and those before `history.firstSequence`. */
export function mergeMessages(history: MessageHistory, messages: Message[]): MessageHistory {
  const messagesBySequence = new Map(
    [...history.messages, ...messages].map((message) => [message.sequence, message]),
  )
  return {
    firstSequence: history.firstSequence,
    messages: [...messagesBySequence.values()]
      .filter(({ sequence }) => sequence >= history.firstSequence)
      .sort((first, second) => first.sequence - second.sequence),
  }
}

/** Returns the last sequence before the first gap: the `after` of a catch-up, and the limit for marking read. */
export function getContiguousSequence({ firstSequence, messages }: MessageHistory): number {
  const gapIndex = messages.findIndex(({ sequence }, index) => sequence !== firstSequence + index)
  return firstSequence - 1 + (gapIndex === -1 ? messages.length : gapIndex)
}

export function hasGap(history: MessageHistory): boolean {
  return getContiguousSequence(history) < (history.messages.at(-1)?.sequence ?? 0)
}

/** Drops all but the latest `messageCount` contiguous messages and those after a gap. */
export function truncateHistory(history: MessageHistory, messageCount: number): MessageHistory {
  const firstSequence = Math.max(
    history.firstSequence,
    getContiguousSequence(history) - messageCount + 1,
  )
  return mergeMessages({ ...history, firstSequence }, [])
}
