import { cx } from "class-variance-authority"
import type { ReactNode } from "react"
import { View } from "react-native"
import { isPending } from "./checklist-rules"
import type { PointView } from "./checklist-view"

const SEGMENT_CLASSES = { pending: "bg-border", passed: "bg-success", not_passed: "bg-danger" }

/** More segments than this leave no room for gaps and form one continuous bar. */
const MAX_SEPARATED_COUNT = 24

type PointProgressProps = { points: PointView[]; currentPointId?: string }

/** One segment per point, colored by its result. */
export function PointProgress({ points, currentPointId }: PointProgressProps): ReactNode {
  const isSeparated = points.length <= MAX_SEPARATED_COUNT
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Points checked"
      aria-valuemin={0}
      aria-valuemax={points.length}
      aria-valuenow={points.filter((point) => !isPending(point)).length}
      className={cx("flex-row overflow-hidden rounded-full", isSeparated && "gap-1")}
    >
      {points.map((point) => (
        <View
          key={point.id}
          className={cx(
            "h-1.5 flex-1",
            isSeparated && "rounded-full",
            point.id === currentPointId && isPending(point)
              ? "bg-primary"
              : SEGMENT_CLASSES[point.result],
          )}
        />
      ))}
    </View>
  )
}
