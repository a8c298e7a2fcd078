import { ApiError, NetworkError } from "./errors"
import type { Message, MessageSend, MessageSendFrame, ServerFrame } from "./schema"

const RESPONSE_TIMEOUT_MS = 10_000
const BASE_RECONNECT_DELAY_MS = 500
const MAX_RECONNECT_DELAY_MS = 30_000

export type SocketClient = {
  /** Opens the socket and reopens it after each close, until `disconnect` is called. */
  connect: () => void
  disconnect: () => void
  isOpen: () => boolean
  /** Resolves on `message.ack`; rejects with ApiError when refused and NetworkError when unanswered. */
  sendMessage: (data: MessageSend) => Promise<Message>
  /** Each `on` method returns the function that removes its handler. */
  onOpen: (handler: () => void) => () => void
  onFrame: (handler: (frame: ServerFrame) => void) => () => void
}

type SocketClientOptions = {
  apiUrl: string
  /** Called before each connection attempt. */
  getAccessToken: () => Promise<string>
  /** The limit for the handshake and for each acknowledgement. */
  responseTimeoutMs?: number
  getReconnectDelayMs?: (failureCount: number) => number
}

type PendingSend = { resolve: (message: Message) => void; reject: (error: Error) => void }

/** One connection attempt. Its identity tells a late event from a current one. */
type Connection = { socket?: WebSocket; timer?: ReturnType<typeof setTimeout> }

function getBackoffDelayMs(failureCount: number): number {
  const limitMs = Math.min(BASE_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS)
  return (limitMs * (1 + Math.random())) / 2
}

export function createSocketClient({
  apiUrl,
  getAccessToken,
  responseTimeoutMs = RESPONSE_TIMEOUT_MS,
  getReconnectDelayMs = getBackoffDelayMs,
}: SocketClientOptions): SocketClient {
  const openHandlers = new Set<() => void>()
  const frameHandlers = new Set<(frame: ServerFrame) => void>()
  const pendingSends = new Map<string, PendingSend>()
  let current: Connection | undefined
  let failureCount = 0

  async function openConnection(): Promise<void> {
    const connection: Connection = {}
    current = connection
    const accessToken = await getAccessToken().catch(() => undefined)
    if (connection !== current) return
    if (accessToken === undefined) return scheduleReconnect(connection)

    const socket = new WebSocket(
      `${apiUrl.replace(/^http/, "ws")}/ws?token=${encodeURIComponent(accessToken)}`,
    )
    connection.socket = socket
    connection.timer = setTimeout(() => scheduleReconnect(connection), responseTimeoutMs)
    socket.onerror = () => scheduleReconnect(connection)
    socket.onclose = () => scheduleReconnect(connection)
    socket.onopen = () => {
      // React Native on Android cannot close a socket during its handshake.
      if (connection !== current) return socket.close()
      clearTimeout(connection.timer)
      failureCount = 0
      for (const handler of openHandlers) handler()
    }
    socket.onmessage = ({ data }) => {
      if (connection === current) dispatchFrame(JSON.parse(data))
    }
  }

  function closeConnection(): void {
    const connection = current
    current = undefined
    clearTimeout(connection?.timer)
    connection?.socket?.close()
    for (const [clientId, { reject }] of pendingSends) {
      reject(new NetworkError(`socket closed before message.ack for clientId ${clientId}`))
    }
  }

  function scheduleReconnect(failedConnection: Connection): void {
    if (failedConnection !== current) return
    closeConnection()
    failureCount += 1
    current = { timer: setTimeout(openConnection, getReconnectDelayMs(failureCount)) }
  }

  function dispatchFrame(frame: ServerFrame): void {
    if (frame.type === "message.ack") {
      pendingSends.get(frame.data.clientId)?.resolve(frame.data.message)
    }
    if (frame.type === "error" && frame.data.clientId) {
      pendingSends.get(frame.data.clientId)?.reject(new ApiError(frame.data.problem))
    }
    for (const handler of frameHandlers) handler(frame)
  }

  function isOpen(): boolean {
    return current?.socket?.readyState === WebSocket.OPEN
  }

  async function sendMessage(data: MessageSend): Promise<Message> {
    const connection = current
    if (!connection || !isOpen()) throw new NetworkError("socket is not open")
    // A missing acknowledgement is the only sign of a half-open connection.
    const ackTimer = setTimeout(() => scheduleReconnect(connection), responseTimeoutMs)
    const frame: MessageSendFrame = { type: "message.send", data }
    try {
      return await new Promise<Message>((resolve, reject) => {
        pendingSends.set(data.clientId, { resolve, reject })
        connection.socket?.send(JSON.stringify(frame))
      })
    } finally {
      clearTimeout(ackTimer)
      pendingSends.delete(data.clientId)
    }
  }

  return {
    connect() {
      if (current) return
      failureCount = 0
      void openConnection()
    },
    disconnect: closeConnection,
    isOpen,
    sendMessage,
    onOpen(handler) {
      openHandlers.add(handler)
      return () => void openHandlers.delete(handler)
    },
    onFrame(handler) {
      frameHandlers.add(handler)
      return () => void frameHandlers.delete(handler)
    },
  }
}
