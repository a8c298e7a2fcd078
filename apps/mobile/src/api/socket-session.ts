import { focusManager, onlineManager } from "@tanstack/react-query"
import type { Session } from "./session"
import { createSocketClient, type SocketClient } from "./socket-client"

export function createSessionSocket(session: Session): SocketClient {
  return createSocketClient({
    apiUrl: session.apiUrl,
    // A refused handshake exposes no status, so a request comes first: it refreshes an expired
    // token, signs a deactivated user out, and picks up changed permissions.
    async getAccessToken() {
      await session.reloadUser()
      return session.runAuthorized(async (accessToken) => accessToken)
    },
  })
}

/** Keeps `socket` connected while the app is online and in the foreground; returns the function that stops it. */
export function maintainConnection(socket: SocketClient): () => void {
  function updateConnection(): void {
    if (focusManager.isFocused() && onlineManager.isOnline()) socket.connect()
    else socket.disconnect()
  }

  const unsubscribeFocus = focusManager.subscribe(updateConnection)
  const unsubscribeOnline = onlineManager.subscribe(updateConnection)
  updateConnection()
  return () => {
    unsubscribeFocus()
    unsubscribeOnline()
    socket.disconnect()
  }
}
