import { homeQuery } from "@/api/home-query"
import type { Ticket, TicketSummary, User } from "@/api/schema"
import { useCurrentUser } from "@/api/session-context"
import { premisesOptions } from "@/features/partners/premises-options"
import type { CenterCache } from "@/offline/center-cache"
import { type Prefetcher, usePrefetch } from "@/offline/use-prefetch"
import { useQueueResponse } from "@/offline/use-queue"
import {
  defineTicketCountsQuery,
  defineTicketQuery,
  openTicketsQuery,
  TICKET_LIST_KEY,
  type TicketFilter,
} from "./ticket-queries"
import { matchesTicketFilter } from "./ticket-view"

const PREFETCHED_PAGE_COUNT = 3
/** Each timeline costs a request; any other ticket opens offline from its list item. */
const PREFETCHED_DETAIL_COUNT = 10

async function prefetchTickets(prefetcher: Prefetcher, user: User): Promise<void> {
  const [tickets] = await Promise.all([
    prefetcher.prefetchList(openTicketsQuery, PREFETCHED_PAGE_COUNT),
    prefetcher.prefetchList(premisesOptions.defineQuery(undefined), PREFETCHED_PAGE_COUNT),
    prefetcher.prefetchRecord(defineTicketCountsQuery({})),
  ])
  await Promise.all(
    tickets
      .filter(({ createdBy }) => user.role === "partner" || createdBy === user.id)
      .slice(0, PREFETCHED_DETAIL_COUNT)
      .map(({ id }) => prefetcher.prefetchRecord(defineTicketQuery(id))),
  )
}

function cacheCreatedTicket(cache: CenterCache, ticket: Ticket): void {
  const prependTicket = (tickets: TicketSummary[]): TicketSummary[] =>
    tickets.some(({ id }) => id === ticket.id) ? tickets : [ticket, ...tickets]

  cache.setRecord(defineTicketQuery(ticket.id), ticket)
  cache.updateRecord(homeQuery, (home) => ({ ...home, tickets: prependTicket(home.tickets) }))
  cache.updateLists<TicketSummary>(TICKET_LIST_KEY, (tickets, { key, pageIndex }) =>
    pageIndex === 0 && matchesTicketFilter(ticket, key.at(-1) as TicketFilter)
      ? prependTicket(tickets)
      : tickets,
  )
}

/** Prefetches premises and open tickets for offline use, and caches the responses of their queued writes. */
export function useTicketCache(): void {
  const user = useCurrentUser()
  usePrefetch((prefetcher) => prefetchTickets(prefetcher, user))
  useQueueResponse("createTicket", cacheCreatedTicket)
  useQueueResponse("createTicketComment", (cache, comment) =>
    cache.updateRecord(defineTicketQuery(comment.ticketId), (ticket) => ({
      ...ticket,
      comments: [...ticket.comments.filter(({ id }) => id !== comment.id), comment],
    })),
  )
}
