import { useContext, useEffect, useEffectEvent } from "react"
import {
  type ApiScope,
  type PagedQueryDefinition,
  type RecordQueryDefinition,
  toPagedQueryOptions,
  toRecordQueryOptions,
} from "@/api/queries"
import type { Center } from "@/api/schema"
import { CurrentCenterContext, useSession } from "@/api/session-context"
import { type CenterCache, createCenterCache } from "./center-cache"
import { subscribeToResume } from "./connectivity"
import { type OfflineServices, useOfflineServices } from "./offline-services"

export type Prefetcher = {
  prefetchRecord: <Data>(definition: RecordQueryDefinition<Data>) => Promise<Data>
  /** Fetches up to `pageCount` pages, 1 by default, and resolves to their items. */
  prefetchList: <Item>(
    definition: PagedQueryDefinition<Item>,
    pageCount?: number,
  ) => Promise<Item[]>
  /** Caches a list's item for its detail screen without a request. */
  setRecord: CenterCache["setRecord"]
}

function createPrefetcher({ queryClient, pinQuery }: OfflineServices, scope: ApiScope): Prefetcher {
  return {
    prefetchRecord(definition) {
      const options = toRecordQueryOptions(scope, definition)
      pinQuery(options.queryKey)
      return queryClient.fetchQuery(options)
    },

    async prefetchList(definition, pageCount = 1) {
      const options = toPagedQueryOptions(scope, definition)
      pinQuery(options.queryKey)
      // Fetching fewer pages than are cached would shorten a list that the user has scrolled.
      const cachedPageCount = queryClient.getQueryData(options.queryKey)?.pages.length ?? 0
      const { pages } = await queryClient.fetchInfiniteQuery({
        ...options,
        pages: Math.max(pageCount, cachedPageCount),
      })
      return pages.flatMap((page) => page.items)
    },

    setRecord(definition, record) {
      pinQuery(toRecordQueryOptions(scope, definition).queryKey)
      createCenterCache(queryClient, scope.centerId).setRecord(definition, record)
    },
  }
}

/** Resolves once the requests of the screen that is mounting have ended, so that they go first. */
async function waitForScreenQueries({ queryClient }: OfflineServices): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve))
  const queries = queryClient.getQueryCache().findAll({ type: "active", fetchStatus: "fetching" })
  await Promise.allSettled(queries.map((query) => query.promise))
}

/**
 * Runs `prefetchQueries` on sign-in, start, center change, reconnect and return to the foreground,
 * so that a feature's data is there offline. Call it in a component that SignedInProviders mounts.
 * It does not run for a user without a center, and a failed run waits for the next occasion.
 */
export function usePrefetch(
  prefetchQueries: (prefetcher: Prefetcher, center: Center) => Promise<unknown>,
): void {
  const services = useOfflineServices()
  const { api } = useSession()
  const center = useContext(CurrentCenterContext)
  const centerId = center?.id

  const runPrefetch = useEffectEvent(() => {
    if (!center) return
    prefetchQueries(createPrefetcher(services, { api, centerId: center.id }), center).catch(
      () => undefined,
    )
  })

  useEffect(() => {
    if (!centerId) return
    let isCurrent = true
    void waitForScreenQueries(services).then(() => isCurrent && runPrefetch())
    const unsubscribe = subscribeToResume(() => runPrefetch())
    return () => {
      isCurrent = false
      unsubscribe()
    }
  }, [centerId, services])
}
