import type { ReactNode } from "react"
import { View } from "react-native"
import { useCurrentCenter, useCurrentUser } from "@/api/session-context"
import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { RecordScreen } from "@/components/ui/record-screen"
import { ValueRow } from "@/components/ui/row"
import { Figure, RecordHeading } from "@/components/ui/section"
import { formatDate, formatDateTime } from "@/lib/dates"
import type { ScreenProps } from "@/lib/routes"
import { joinCaption } from "@/lib/text"
import { ChecklistAdminMenu } from "./checklist-admin-actions"
import { CHECKLIST_STATUSES } from "./checklist-labels"
import { canRunChecklist } from "./checklist-rules"
import type { ChecklistView } from "./checklist-view"
import { PointProgress } from "./point-progress"
import { PointSections } from "./point-sections"
import { useChecklist } from "./use-checklist"

type ChecklistProps = { checklist: ChecklistView }

function ResultFigures({
  checklist: { status, passedCount, failedCount, pointCount },
}: ChecklistProps): ReactNode {
  if (status !== "completed") {
    return (
      <Figure
        label="Points checked"
        value={String(passedCount + failedCount)}
        suffix={`of ${pointCount}`}
      />
    )
  }
  return (
    <View testID="result-counts" className="flex-row flex-wrap gap-x-12">
      <Figure label="Passed" value={String(passedCount)} tone="success" />
      <Figure
        label="Not passed"
        value={String(failedCount)}
        tone={failedCount > 0 ? "danger" : "muted"}
      />
    </View>
  )
}

function ChecklistDetails({ checklist }: ChecklistProps): ReactNode {
  const { timezone } = useCurrentCenter()
  const { status, syncStatus, completedAt } = checklist
  return (
    <>
      <RecordHeading
        overline={formatDate(checklist.scheduledDate, "full")}
        title={joinCaption(checklist.unitCode, checklist.partnerName)}
        statuses={
          syncStatus ? [CHECKLIST_STATUSES[status], syncStatus] : [CHECKLIST_STATUSES[status]]
        }
      />
      <ResultFigures checklist={checklist} />
      <View className="mb-3">
        <PointProgress points={checklist.points} />
      </View>
      <ValueRow label="Inspector" value={checklist.inspectorName ?? "Unassigned"} />
      {completedAt && <ValueRow label="Finished" value={formatDateTime(completedAt, timezone)} />}
      <PointSections checklist={checklist} />
      {status === "completed" && (
        <Banner
          icon="lock-closed-outline"
          tint="muted"
          title="This checklist is locked and cannot be changed."
          className="mt-6"
        />
      )}
    </>
  )
}

export function ChecklistScreen({ route, navigation }: ScreenProps<"Checklist">): ReactNode {
  const { checklistId } = route.params
  const user = useCurrentUser()
  return (
    <RecordScreen
      title="Handover"
      query={useChecklist(checklistId)}
      renderActions={(checklist) =>
        user.role === "admin" &&
        checklist.status !== "completed" && <ChecklistAdminMenu checklist={checklist} />
      }
      renderFooter={(checklist) =>
        canRunChecklist(checklist, user) && (
          <Button
            label={checklist.status === "draft" ? "Run checklist" : "Continue checklist"}
            onPress={() => navigation.navigate("ChecklistRun", { checklistId })}
          />
        )
      }
    >
      {(checklist) => <ChecklistDetails checklist={checklist} />}
    </RecordScreen>
  )
}
