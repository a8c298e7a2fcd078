import type { Conversation, Message } from "@/api/schema"
import type { TestClient } from "./api-server"

export function buildMessage(overrides: Partial<Message> = {}): Message {
  return {
    id: `message-${overrides.sequence ?? 1}`,
    conversationId: "conversation-1",
    sequence: 1,
    clientId: null,
    senderId: "partner-user",
    senderName: "Ana Torres",
    fromStaff: false,
    text: "Hello",
    imageKey: null,
    sentAt: "2027-03-10T18:00:00Z",
    ...overrides,
  }
}

/** Returns the conversation of a partner's client. */
export async function getOwnConversation({ api, path }: TestClient): Promise<Conversation> {
  return (await api.GET("/centers/{centerId}/conversations", { params: { path } })).data.items[0]
}

export async function sendMessage(
  { api }: TestClient,
  conversationId: string,
  text: string,
): Promise<void> {
  await api.POST("/conversations/{conversationId}/messages", {
    params: { path: { conversationId } },
    body: { text },
  })
}

/** Returns the first page of messages, oldest first. */
export async function listMessages(
  { api }: TestClient,
  conversationId: string,
): Promise<Message[]> {
  const { data } = await api.GET("/conversations/{conversationId}/messages", {
    params: { path: { conversationId }, query: { after: 0 } },
  })
  return data.items
}

export async function markRead(
  { api }: TestClient,
  conversationId: string,
  sequence: number,
): Promise<void> {
  await api.POST("/conversations/{conversationId}/read", {
    params: { path: { conversationId } },
    body: { sequence },
  })
}

/** An archived partner's conversation refuses new messages. */
export async function setPartnerArchived(
  { api, centerId }: TestClient,
  partnerId: string,
  archived: boolean,
): Promise<void> {
  const params = { path: { centerId, partnerId } }
  const { data } = await api.GET("/centers/{centerId}/partners/{partnerId}", { params })
  await api.PATCH("/centers/{centerId}/partners/{partnerId}", {
    params,
    body: { version: data.version, archived },
  })
}
