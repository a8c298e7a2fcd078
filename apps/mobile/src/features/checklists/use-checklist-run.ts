import { useFocusEffect, useNavigation } from "@react-navigation/native"
import { useCallback, useState } from "react"
import type { FormSubmission } from "@/components/form/use-app-form"
import { useToaster } from "@/components/ui/toast"
import { type Disclosure, useDisclosure } from "@/lib/use-disclosure"
import { hasFailed } from "@/offline/queue-entry"
import { useQueueEntries } from "@/offline/use-queue"
import { findBlockingPoint, findResumePoint } from "./checklist-rules"
import type { ChecklistView, PointView } from "./checklist-view"
import { useChecklistWriter } from "./use-checklist-writer"

const STORAGE_ERROR_MESSAGE =
  "Your last change is not saved. Free some space on this phone, then carry on."

export type PointChange = Partial<Pick<PointView, "result" | "observation" | "photos">>

export type ChecklistRun = {
  points: PointView[]
  point: PointView
  /** True when the current point is the one that prevented Finish. */
  isHighlighted: boolean
  selectPoint: (pointId: string) => void
  changePoint: (change: PointChange) => void
  /** Submitting jumps to the point that prevents Finish, or else opens `confirmation`. */
  submission: FormSubmission
  confirmation: Disclosure
  finishChecklist: () => Promise<void>
}

/** Holds the current point of a run, and saves each change as it is made. */
export function useChecklistRun(checklist: ChecklistView): ChecklistRun {
  const writer = useChecklistWriter(checklist)
  const confirmation = useDisclosure()
  const { navigate } = useNavigation()
  const { showConfirmation, showToast } = useToaster()
  const hasRefusedResult = useQueueEntries("setPointResult", checklist.id).some(hasFailed)
  // A change shows from here at once, before the queue has stored it.
  const [editedPoints, setEditedPoints] = useState<Record<string, PointView>>({})
  const [pointId, setPointId] = useState(() => findResumePoint(checklist.points)?.id)
  const [refusal, setRefusal] = useState({ count: 0, pointId: "" })
  const [isSubmitting, setIsSubmitting] = useState(false)
  const points = checklist.points.map((storedPoint) => editedPoints[storedPoint.id] ?? storedPoint)
  // An edit of the draft can remove the current point; a checklist always has at least one.
  const point = points.find(({ id }) => id === pointId) ?? (points[0] as PointView)

  // The user may return from the Sync screen after discarding a result.
  useFocusEffect(useCallback(() => setEditedPoints({}), []))

  function changePoint(change: PointChange): void {
    const changedPoint = { ...point, ...change }
    setEditedPoints((current) => ({ ...current, [point.id]: changedPoint }))
    if ("observation" in change) writer.schedulePointSave(changedPoint)
    else writer.savePoint(changedPoint)
  }

  function requestFinish(): void {
    const blockingPoint = findBlockingPoint(points)
    if (blockingPoint) {
      setPointId(blockingPoint.id)
      setRefusal({ count: refusal.count + 1, pointId: blockingPoint.id })
    } else if (hasRefusedResult) {
      showToast({
        icon: "alert",
        tint: "danger",
        title: "A result was not sent",
        message: "Retry or discard it in Sync before you finish.",
        onPress: () => navigate("Sync"),
      })
    } else {
      confirmation.open()
    }
  }

  async function finishChecklist(): Promise<void> {
    setIsSubmitting(true)
    if (await writer.enqueueFinish()) showConfirmation("Checklist finished")
    setIsSubmitting(false)
  }

  return {
    points,
    point,
    isHighlighted: refusal.pointId === point.id,
    selectPoint: setPointId,
    changePoint,
    submission: {
      submitForm: requestFinish,
      isSubmitting,
      hasUnsavedChanges: writer.hasStorageError,
      errorMessage: writer.hasStorageError ? STORAGE_ERROR_MESSAGE : undefined,
      failureCount: refusal.count,
    },
    confirmation,
    finishChecklist,
  }
}
