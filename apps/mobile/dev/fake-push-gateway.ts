import type { PushGateway } from "@/adapters/push-gateway"
import type { Notification } from "@/api/schema"

type Registration = { userId: string; isActive: boolean }

export type FakePushGateway = PushGateway & {
  registrations: Registration[]
  /** Delivers `notification` if a registration is active. */
  fireNotification: (notification: Notification) => void
}

export function createFakePushGateway(): FakePushGateway {
  const registrations: Registration[] = []
  const handlers = new Set<(notification: Notification) => void>()
  return {
    registrations,
    register(userId) {
      registrations.push({ userId, isActive: true })
    },
    unregister() {
      for (const registration of registrations) registration.isActive = false
    },
    onNotification(handler) {
      handlers.add(handler)
      return () => void handlers.delete(handler)
    },
    fireNotification(notification) {
      if (!registrations.some(({ isActive }) => isActive)) return
      for (const handler of handlers) handler(notification)
    },
  }
}
