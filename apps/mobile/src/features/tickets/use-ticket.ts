import { type InfiniteData, useQueryClient } from "@tanstack/react-query"
import { type Page, type QueryState, useRecordQuery } from "@/api/queries"
import type { TicketSummary } from "@/api/schema"
import { useCurrentCenter, useCurrentUser } from "@/api/session-context"
import { useQueueEntries } from "@/offline/use-queue"
import { defineTicketQuery, TICKET_LIST_KEY } from "./ticket-queries"
import { type TicketView, toQueuedTicket } from "./ticket-view"

/** Keeps the status and the comments current while the screen is open. */
const REFETCH_INTERVAL_MS = 15_000

/** Returns the tickets in the mutation queue, newest first. */
export function useQueuedTickets(): TicketView[] {
  const user = useCurrentUser()
  return useQueueEntries("createTicket")
    .map((entry) => toQueuedTicket(entry, user))
    .reverse()
}

/** Returns a queued or stored ticket. Until a stored one has loaded, `data` is its item in a cached list. */
export function useTicket(ticketId: string): QueryState<TicketView> {
  const queryClient = useQueryClient()
  const centerId = useCurrentCenter().id
  const queuedTicket = useQueuedTickets().find(({ id }) => id === ticketId)
  const query = useRecordQuery(defineTicketQuery(ticketId), {
    enabled: !queuedTicket,
    refetchInterval: REFETCH_INTERVAL_MS,
  })

  if (queuedTicket)
    return { data: queuedTicket, error: null, dataUpdatedAt: 0, refetch: async () => undefined }
  if (query.data) return query
  const listItem = queryClient
    .getQueriesData<InfiniteData<Page<TicketSummary>>>({ queryKey: [centerId, ...TICKET_LIST_KEY] })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap(({ items }) => items)
    .find(({ id }) => id === ticketId)
  return { ...query, data: listItem }
}
