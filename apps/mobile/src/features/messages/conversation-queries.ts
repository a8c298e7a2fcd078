import type { ApiScope, PagedQueryDefinition, RecordQueryDefinition } from "@/api/queries"
import type { Conversation } from "@/api/schema"
import { type ApiCall, readData } from "@/api/transport"

export function defineInboxQuery(q?: string): PagedQueryDefinition<Conversation> {
  return {
    key: ["conversations", "list", { q }],
    fetchPage: ({ api, centerId }, cursor) =>
      api.GET("/centers/{centerId}/conversations", {
        params: { path: { centerId }, query: { q, cursor } },
      }),
  }
}

export function defineConversationQuery(
  conversationId: string,
): RecordQueryDefinition<Conversation> {
  return {
    key: ["conversations", conversationId],
    fetchRecord: ({ api, centerId }) =>
      api.GET("/centers/{centerId}/conversations/{conversationId}", {
        params: { path: { centerId, conversationId } },
      }),
  }
}

/** A partner's list holds exactly one conversation. */
export const ownConversationQuery: RecordQueryDefinition<Conversation> = {
  key: ["conversations", "own"],
  async fetchRecord(scope) {
    const { items } = await readData(defineInboxQuery().fetchPage(scope, undefined))
    return { data: items[0] }
  },
}

export function openConversation(
  { api, centerId }: ApiScope,
  partnerId: string,
): ApiCall<Conversation> {
  return api.POST("/centers/{centerId}/conversations", {
    params: { path: { centerId } },
    body: { partnerId },
  })
}

export function markConversationRead(
  { api }: ApiScope,
  conversationId: string,
  sequence: number,
): ApiCall<Conversation> {
  return api.POST("/conversations/{conversationId}/read", {
    params: { path: { conversationId } },
    body: { sequence },
  })
}
