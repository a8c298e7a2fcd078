import type { Notification } from "@/api/schema"
import type { SocketClient } from "@/api/socket-client"

/** Delivers a user's notifications between `register` and `unregister`. */
export type PushGateway = {
  register: (userId: string) => void
  unregister: () => void
  /** Returns the function that removes `handler`. */
  onNotification: (handler: (notification: Notification) => void) => () => void
}

export type PushGatewayFactory = (socket: SocketClient) => PushGateway
