import { once } from "node:events"
import { focusManager, onlineManager } from "@tanstack/react-query"
import { WebSocketServer } from "ws"
import { NetworkError } from "./errors"
import { createSocketClient, type SocketClient } from "./socket-client"
import { maintainConnection } from "./socket-session"

const MESSAGE_SEND = { clientId: "client-1", conversationId: "conversation-1", text: "Hello" }

let server: WebSocketServer
let client: SocketClient
let stopMaintaining: (() => void) | undefined

beforeEach(async () => {
  server = new WebSocketServer({ host: "127.0.0.1", port: 0 })
  await once(server, "listening")
})

afterEach(async () => {
  jest.useRealTimers()
  stopMaintaining?.()
  client.disconnect()
  focusManager.setFocused(true)
  onlineManager.setOnline(true)
  for (const peer of server.clients) peer.terminate()
  await new Promise((resolve) => server.close(resolve))
})

function createTestClient(overrides = {}) {
  let tokenCount = 0
  client = createSocketClient({
    apiUrl: `http://127.0.0.1:${server.address().port}`,
    getAccessToken: async () => `token-${++tokenCount}`,
    getReconnectDelayMs: () => 0,
    ...overrides,
  })
}

/** Runs `trigger`, and returns the server's end of the connection that opens next. */
async function waitForConnection(trigger: () => void) {
  const events = Promise.all([
    once(server, "connection"),
    new Promise<void>((resolve) => client.onOpen(resolve)),
  ])
  trigger()
  const [[peer, request]] = await events
  return { peer, url: request.url }
}

function connectClient(overrides = {}) {
  createTestClient(overrides)
  return waitForConnection(client.connect)
}

function connectMaintainedClient() {
  createTestClient()
  return waitForConnection(() => {
    stopMaintaining = maintainConnection(client)
  })
}

function replyWithFrames(peer, ...frames) {
  peer.on("message", () => {
    for (const frame of frames) peer.send(JSON.stringify(frame))
  })
}

/** Sends a message and lets its acknowledgement timeout elapse. */
function sendUnacknowledgedMessage() {
  jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate", "queueMicrotask"] })
  const result = client.sendMessage(MESSAGE_SEND).catch((error) => error)
  jest.runOnlyPendingTimers()
  jest.advanceTimersByTime(1)
  jest.useRealTimers()
  return result
}

test("a frame reaches its handlers", async () => {
  const { peer } = await connectClient()
  const expectedFrame = { type: "unread.count", data: { count: 2 } }
  const actualFrame = new Promise((resolve) => client.onFrame(resolve))

  peer.send(JSON.stringify(expectedFrame))

  expect(await actualFrame).toEqual(expectedFrame)
})

test("sendMessage resolves with the acknowledgement of its own clientId", async () => {
  const { peer } = await connectClient()
  replyWithFrames(
    peer,
    { type: "message.ack", data: { clientId: "client-2", message: { sequence: 1 } } },
    { type: "message.ack", data: { clientId: "client-1", message: { sequence: 2 } } },
  )

  expect(await client.sendMessage(MESSAGE_SEND)).toEqual({ sequence: 2 })
})

test("sendMessage rejects with the problem of an error frame", async () => {
  const { peer } = await connectClient()
  const problem = { status: 409, code: "partner_archived", title: "Archived" }
  replyWithFrames(peer, { type: "error", data: { clientId: "client-1", problem } })

  await expect(client.sendMessage(MESSAGE_SEND)).rejects.toMatchObject({ problem })
})

test("sendMessage rejects with NetworkError when the socket closes first", async () => {
  const { peer } = await connectClient()
  peer.on("message", () => peer.terminate())

  await expect(client.sendMessage(MESSAGE_SEND)).rejects.toBeInstanceOf(NetworkError)
})

test("sendMessage rejects with NetworkError after the acknowledgement timeout", async () => {
  await connectClient()

  expect(await sendUnacknowledgedMessage()).toBeInstanceOf(NetworkError)
})

test("an acknowledgement timeout replaces the connection", async () => {
  await connectClient()

  const { url } = await waitForConnection(sendUnacknowledgedMessage)

  expect(url).toBe("/ws?token=token-2")
})

test("a close for token expiry reconnects with a new token", async () => {
  const { peer } = await connectClient()

  const { url } = await waitForConnection(() => peer.close(4401))

  expect(url).toBe("/ws?token=token-2")
})

test("the failure count grows with each failed attempt and resets once connected", async () => {
  const getReconnectDelayMs = jest.fn(() => 0)
  const getAccessToken = jest
    .fn(async () => "token")
    .mockRejectedValueOnce(new NetworkError())
    .mockRejectedValueOnce(new NetworkError())
  const { peer } = await connectClient({ getAccessToken, getReconnectDelayMs })

  await waitForConnection(() => peer.close(1001))

  expect(getReconnectDelayMs.mock.calls.flat()).toEqual([1, 2, 1])
})

test("an attempt that was disconnected while it awaited its token opens no socket", async () => {
  createTestClient()
  client.connect()
  client.disconnect()

  const { url } = await waitForConnection(client.connect)

  expect(url).toBe("/ws?token=token-2")
})

test("the socket closes in the background", async () => {
  await connectMaintainedClient()

  focusManager.setFocused(false)

  expect(client.isOpen()).toBe(false)
})

test("the socket reconnects on return to the foreground", async () => {
  await connectMaintainedClient()
  focusManager.setFocused(false)

  await waitForConnection(() => focusManager.setFocused(true))

  expect(client.isOpen()).toBe(true)
})

test("the socket reconnects when the app is back online", async () => {
  await connectMaintainedClient()
  onlineManager.setOnline(false)

  await waitForConnection(() => onlineManager.setOnline(true))

  expect(client.isOpen()).toBe(true)
})
