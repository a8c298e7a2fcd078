import type { SocketClient } from "@/api/socket-client"
import type { PushGateway } from "./push-gateway"

/** The production gateway. The socket's token already identifies the user. */
export function createSocketPushGateway(socket: SocketClient): PushGateway {
  let isRegistered = false
  return {
    register() {
      isRegistered = true
    },
    unregister() {
      isRegistered = false
    },
    onNotification: (handler) =>
      socket.onFrame((frame) => {
        if (isRegistered && frame.type === "notification.new") handler(frame.data)
      }),
  }
}
