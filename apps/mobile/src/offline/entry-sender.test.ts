import { createApiClient } from "@/api/transport"
import { createEntrySender } from "./entry-sender"
import type { QueueEntry } from "./queue-entry"

const MESSAGE_ENTRY = {
  id: "entry-1",
  kind: "createMessage",
  recordId: "conversation-1",
  payload: { text: "Hello" },
} as QueueEntry

function createSender(sendOverSocket: jest.Mock) {
  const sendRequest = jest.fn(async () => Response.json({ id: "from-http" }))
  const sender = createEntrySender(createApiClient("https://api.invalid", sendRequest))
  sender.setSocketSender(sendOverSocket)
  return { sender, sendRequest }
}

test("a message goes over an open socket with the entry's id as its client id", async () => {
  const sendOverSocket = jest.fn().mockResolvedValue({ id: "from-socket" })
  const { sender, sendRequest } = createSender(sendOverSocket)

  await sender.sendEntry(MESSAGE_ENTRY, ["key-1"])

  expect(sendOverSocket).toHaveBeenCalledWith({
    clientId: "entry-1",
    conversationId: "conversation-1",
    text: "Hello",
    imageKey: "key-1",
  })
  expect(sendRequest).not.toHaveBeenCalled()
})

test("an unacknowledged message goes over HTTP with the same idempotency key", async () => {
  const { sender, sendRequest } = createSender(
    jest.fn().mockRejectedValue(new Error("socket closed")),
  )

  await sender.sendEntry(MESSAGE_ENTRY, [])

  expect(sendRequest.mock.calls).toMatchObject([
    [
      "https://api.invalid/conversations/conversation-1/messages",
      { headers: { "idempotency-key": "entry-1" } },
    ],
  ])
})
