import type { ChecklistStatus, ChecklistSummary, PointResult } from "@/api/schema"
import type { IconName } from "@/components/ui/icon"
import type { Tint } from "@/components/ui/tile"
import { formatCount, joinCaption } from "@/lib/text"

export const CHECKLIST_STATUSES: Record<ChecklistStatus, { label: string; tone: Tint }> = {
  draft: { label: "Draft", tone: "muted" },
  in_progress: { label: "In progress", tone: "warning" },
  completed: { label: "Completed", tone: "success" },
}

export const POINT_RESULTS: Record<PointResult, { label: string; tone: Tint; icon: IconName }> = {
  pending: { label: "To check", tone: "muted", icon: "ellipse-outline" },
  passed: { label: "Passed", tone: "success", icon: "checkmark-circle" },
  not_passed: { label: "Not passed", tone: "danger", icon: "close-circle" },
}

export function formatChecklistTitle({ unitCode }: ChecklistSummary): string {
  return joinCaption("Handover", unitCode)
}

export function formatResultCounts({
  passedCount,
  failedCount,
}: Pick<ChecklistSummary, "passedCount" | "failedCount">): string {
  return failedCount === 0
    ? `${passedCount} passed`
    : `${passedCount} passed, ${failedCount} not passed`
}

export function formatProgress(checklist: ChecklistSummary): string {
  const { status, pointCount, passedCount, failedCount } = checklist
  if (status === "draft") return formatCount(pointCount, "point")
  if (status === "completed") return formatResultCounts(checklist)
  return `${passedCount + failedCount} of ${pointCount} checked`
}
