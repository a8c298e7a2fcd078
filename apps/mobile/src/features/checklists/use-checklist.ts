import { useMemo } from "react"
import { type QueryState, useRecordQuery } from "@/api/queries"
import { useCurrentUser } from "@/api/session-context"
import { useQueueEntries } from "@/offline/use-queue"
import { defineChecklistQuery } from "./checklist-queries"
import { type ChecklistEntry, type ChecklistView, toChecklistView } from "./checklist-view"

export function useChecklistEntries(checklistId: string): ChecklistEntry[] {
  const resultEntries = useQueueEntries("setPointResult", checklistId)
  const finishEntries = useQueueEntries("finishChecklist", checklistId)
  return useMemo(() => [...resultEntries, ...finishEntries], [resultEntries, finishEntries])
}

/** Loads a checklist and applies the user's queued writes to it. */
export function useChecklist(checklistId: string): QueryState<ChecklistView> {
  const user = useCurrentUser()
  const query = useRecordQuery(defineChecklistQuery(checklistId))
  const entries = useChecklistEntries(checklistId)
  const data = useMemo(
    () => query.data && toChecklistView(query.data, entries, user),
    [query.data, entries, user],
  )
  return { ...query, data }
}
