import type { ApiScope, PagedQueryDefinition, RecordQueryDefinition } from "@/api/queries"
import type { operations, Ticket, TicketCounts, TicketPatch, TicketSummary } from "@/api/schema"
import type { ApiCall } from "@/api/transport"

export type TicketFilter = NonNullable<operations["listTickets"]["parameters"]["query"]>
type TicketCountFilter = operations["countTickets"]["parameters"]["query"]
type TicketReason = { ticketId: string; reason: string }

export const TICKET_LIST_KEY = ["tickets", "list"]

export function defineTicketListQuery(filter: TicketFilter): PagedQueryDefinition<TicketSummary> {
  return {
    key: [...TICKET_LIST_KEY, filter],
    fetchPage: ({ api, centerId }, cursor) =>
      api.GET("/centers/{centerId}/tickets", {
        params: { path: { centerId }, query: { ...filter, cursor } },
      }),
  }
}

export const openTicketsQuery = defineTicketListQuery({ status: "open" })

export function defineTicketCountsQuery(
  filter: TicketCountFilter,
): RecordQueryDefinition<TicketCounts> {
  return {
    key: ["tickets", "counts", filter],
    fetchRecord: ({ api, centerId }) =>
      api.GET("/centers/{centerId}/ticket-counts", {
        params: { path: { centerId }, query: filter },
      }),
  }
}

export function defineTicketQuery(ticketId: string): RecordQueryDefinition<Ticket> {
  return {
    key: ["tickets", ticketId],
    fetchRecord: ({ api, centerId }) =>
      api.GET("/centers/{centerId}/tickets/{ticketId}", {
        params: { path: { centerId, ticketId } },
      }),
  }
}

export function updateTicket(
  { api, centerId }: ApiScope,
  { ticketId, ...body }: TicketPatch & { ticketId: string },
): ApiCall<Ticket> {
  return api.PATCH("/centers/{centerId}/tickets/{ticketId}", {
    params: { path: { centerId, ticketId } },
    body,
  })
}

export function rejectTicket(
  { api, centerId }: ApiScope,
  { ticketId, ...body }: TicketReason,
): ApiCall<Ticket> {
  return api.POST("/centers/{centerId}/tickets/{ticketId}/reject", {
    params: { path: { centerId, ticketId } },
    body,
  })
}

export function reopenTicket(
  { api, centerId }: ApiScope,
  { ticketId, ...body }: TicketReason,
): ApiCall<Ticket> {
  return api.POST("/centers/{centerId}/tickets/{ticketId}/reopen", {
    params: { path: { centerId, ticketId } },
    body,
  })
}

export function closeTicket({ api, centerId }: ApiScope, ticketId: string): ApiCall<Ticket> {
  return api.POST("/centers/{centerId}/tickets/{ticketId}/close", {
    params: { path: { centerId, ticketId } },
  })
}
