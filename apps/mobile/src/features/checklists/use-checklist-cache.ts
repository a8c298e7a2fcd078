import type { Checklist, ChecklistPoint, ChecklistSummary, User } from "@/api/schema"
import { useCurrentUser } from "@/api/session-context"
import type { CenterCache } from "@/offline/center-cache"
import { type Prefetcher, usePrefetch } from "@/offline/use-prefetch"
import { useQueueResponse } from "@/offline/use-queue"
import {
  CHECKLIST_LIST_KEY,
  defineChecklistListQuery,
  defineChecklistQuery,
} from "./checklist-queries"
import { canRunChecklist } from "./checklist-rules"
import { getProgressFields } from "./checklist-view"

const PREFETCHED_PAGE_COUNT = 3

async function prefetchOpenChecklists(prefetcher: Prefetcher, user: User): Promise<void> {
  if (user.role === "partner") return
  const checklists = await prefetcher.prefetchList(
    defineChecklistListQuery({ status: "open" }),
    PREFETCHED_PAGE_COUNT,
  )
  await Promise.all(
    checklists
      .filter((checklist) => canRunChecklist(checklist, user))
      .map(({ id }) => prefetcher.prefetchRecord(defineChecklistQuery(id))),
  )
}

function cacheSummary(cache: CenterCache, { points: _points, ...summary }: Checklist): void {
  cache.updateLists<ChecklistSummary>(CHECKLIST_LIST_KEY, (items) =>
    items.map((item) => (item.id === summary.id ? summary : item)),
  )
}

function cachePoint(cache: CenterCache, savedPoint: ChecklistPoint, user: User): void {
  cache.updateRecord(defineChecklistQuery(savedPoint.checklistId), (checklist) => {
    const points = checklist.points.map((point) =>
      point.id === savedPoint.id ? savedPoint : point,
    )
    const updatedChecklist = { ...checklist, ...getProgressFields(checklist, points, user), points }
    cacheSummary(cache, updatedChecklist)
    return updatedChecklist
  })
}

/** Prefetches the checklists that the user may run, with their points, and caches the responses of queued writes. */
export function useChecklistCache(): void {
  const user = useCurrentUser()
  usePrefetch((prefetcher) => prefetchOpenChecklists(prefetcher, user))
  useQueueResponse("setPointResult", (cache, point) => cachePoint(cache, point, user))
  useQueueResponse("finishChecklist", (cache, checklist) => {
    cache.setRecord(defineChecklistQuery(checklist.id), checklist)
    cacheSummary(cache, checklist)
  })
}
