import { QueryObserver } from "@tanstack/react-query"
import { buildMessage } from "@test/message-fixtures"
import fc from "fast-check"
import { toRecordQueryOptions } from "@/api/queries"
import { createKeyFilter, refreshQueries } from "@/api/query-refresh"
import { createQueryClient } from "@/offline/query-client"
import {
  cacheMessage,
  defineHistoryQuery,
  evictOlderMessages,
  loadOlderMessages,
} from "./message-cache"
import { getContiguousSequence } from "./message-history"

function createRange(first: number, last: number) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index)
}

function flushPromises() {
  return new Promise((resolve) => require("node:timers").setImmediate(resolve))
}

/** An open conversation on a model server, whose responses are computed at once and delivered on demand. */
function openConversation(initialCount: number) {
  const messages = createRange(1, initialCount).map((sequence) => buildMessage({ sequence }))
  const pendingResponses = []
  const requestQueries = []

  function listMessages(_path, { params: { query } }) {
    requestQueries.push(query)
    const matches =
      query.after === undefined ? [...messages].reverse() : messages.slice(query.after)
    const nextCursor = matches.length > query.limit ? "cursor" : null
    const data = { items: matches.slice(0, query.limit), nextCursor }
    return new Promise((resolve) => pendingResponses.push(() => resolve({ data })))
  }

  const queryClient = createQueryClient()
  const { conversationId } = buildMessage()
  const scope = { api: { GET: listMessages }, centerId: "center-1", queryClient, conversationId }
  const options = toRecordQueryOptions(scope, defineHistoryQuery(queryClient, conversationId))
  new QueryObserver(queryClient, options).subscribe(() => undefined)
  const getHistory = () => queryClient.getQueryData(options.queryKey)

  return {
    requestQueries,
    getHistory,
    getSequences: () => getHistory()?.messages.map(({ sequence }) => sequence) ?? [],
    getServerCount: () => messages.length,
    appendMessages(count: number) {
      for (const sequence of createRange(messages.length + 1, messages.length + count)) {
        messages.push(buildMessage({ sequence }))
      }
    },
    deliverFrame(offsetFromEnd: number) {
      const message = messages.at(-1 - offsetFromEnd)
      if (message) cacheMessage(queryClient, message)
    },
    deliverResponse: (index: number) => pendingResponses.splice(index % 3, 1)[0]?.(),
    reconnectSocket: () => void refreshQueries(queryClient, createKeyFilter("messages")),
    invalidateQueries: () => void queryClient.invalidateQueries(),
    requestOlderPage: () => void loadOlderMessages(scope),
    evictMessages: () => evictOlderMessages(scope),
    async deliverAllResponses() {
      await flushPromises()
      while (pendingResponses.length > 0) {
        pendingResponses.shift()()
        await flushPromises()
      }
    },
  }
}

async function openLoadedConversation(initialCount: number) {
  const conversation = openConversation(initialCount)
  await conversation.deliverAllResponses()
  return conversation
}

const stepArbitrary = fc.tuple(
  fc.constantFrom(
    "appendMessages",
    "deliverFrame",
    "deliverResponse",
    "deliverAllResponses",
    "reconnectSocket",
    "invalidateQueries",
    "requestOlderPage",
    "evictMessages",
  ),
  fc.oneof({ arbitrary: fc.nat(3), weight: 4 }, { arbitrary: fc.nat(130), weight: 1 }),
)

test("every message appears once and in order however frames, pages and refetches interleave", async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 50, size: "max" })
  await fc.assert(
    fc.asyncProperty(fc.nat(160), stepsArbitrary, async (initialCount, steps) => {
      const conversation = openConversation(initialCount)

      for (const [action, argument] of steps) {
        await conversation[action](argument)
        const sequences = conversation.getSequences()
        expect(sequences).toEqual([...new Set(sequences)].sort((first, second) => first - second))
      }
      conversation.reconnectSocket()
      do {
        conversation.requestOlderPage()
        await conversation.deliverAllResponses()
      } while (conversation.getHistory().firstSequence > 1)

      expect(conversation.getSequences()).toEqual(createRange(1, conversation.getServerCount()))
    }),
    { seed: 20270109, numRuns: 300 },
  )
})

test("a frame that follows a gap fetches the messages after the last contiguous one", async () => {
  const conversation = await openLoadedConversation(2)
  conversation.appendMessages(3)

  conversation.deliverFrame(0)
  await conversation.deliverAllResponses()

  expect(conversation.requestQueries.at(-1).after).toBe(2)
  expect(conversation.getSequences()).toEqual([1, 2, 3, 4, 5])
})

test("the contiguous sequence stops before a gap", async () => {
  const conversation = await openLoadedConversation(2)
  conversation.appendMessages(2)

  conversation.deliverFrame(0)

  expect(getContiguousSequence(conversation.getHistory())).toBe(2)
})

test("a frame that arrives during the first request is not lost", async () => {
  const conversation = openConversation(1)
  conversation.appendMessages(1)

  conversation.deliverFrame(0)
  await conversation.deliverAllResponses()

  expect(conversation.getSequences()).toEqual([1, 2])
})

test("a history that is far behind restarts at the latest page", async () => {
  const conversation = await openLoadedConversation(2)
  conversation.appendMessages(998)

  conversation.reconnectSocket()
  await conversation.deliverAllResponses()

  expect(conversation.getSequences()).toEqual(createRange(951, 1000))
})

test("eviction keeps the latest 100 messages", async () => {
  const conversation = await openLoadedConversation(50)
  conversation.appendMessages(70)
  conversation.reconnectSocket()
  await conversation.deliverAllResponses()

  conversation.evictMessages()

  expect(conversation.getSequences()).toEqual(createRange(21, 120))
})
