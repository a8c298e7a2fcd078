import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import type { ChecklistSummary } from "@/api/schema"
import { Row } from "@/components/ui/row"
import type { Status } from "@/components/ui/text"
import { DateTile } from "@/components/ui/tile"
import { joinCaption } from "@/lib/text"
import { getSyncStatus } from "@/offline/queue-entry"
import { CHECKLIST_STATUSES, formatProgress } from "./checklist-labels"
import { useChecklist, useChecklistEntries } from "./use-checklist"

type SummaryRowProps = { checklist: ChecklistSummary; syncStatus?: Status }

function SummaryRow({ checklist, syncStatus }: SummaryRowProps): ReactNode {
  const { navigate } = useNavigation()
  const status = CHECKLIST_STATUSES[checklist.status]
  return (
    <Row
      leading={<DateTile date={checklist.scheduledDate} tint={status.tone} />}
      title={joinCaption(checklist.unitCode, checklist.partnerName)}
      caption={formatProgress(checklist)}
      status={syncStatus ?? status}
      onPress={() => navigate("Checklist", { checklistId: checklist.id })}
    />
  )
}

/** Counting queued results takes the checklist's points, which a list item lacks. */
function QueuedRow({ checklist, syncStatus }: SummaryRowProps): ReactNode {
  const { data } = useChecklist(checklist.id)
  return <SummaryRow checklist={data ?? checklist} syncStatus={syncStatus} />
}

export function ChecklistRow({ checklist }: { checklist: ChecklistSummary }): ReactNode {
  const syncStatus = getSyncStatus(useChecklistEntries(checklist.id))
  if (syncStatus) return <QueuedRow checklist={checklist} syncStatus={syncStatus} />
  return <SummaryRow checklist={checklist} />
}
