import type { ReactNode } from "react"
import { Pressable, View } from "react-native"
import { Icon } from "@/components/ui/icon"
import { Sheet, type SheetDisclosure } from "@/components/ui/sheet"
import { Text } from "@/components/ui/text"
import { formatCount, joinCaption } from "@/lib/text"
import { POINT_RESULTS } from "./checklist-labels"
import { lacksObservation } from "./checklist-rules"
import type { PointView } from "./checklist-view"

type OverviewRowProps = { point: PointView; isCurrent: boolean; onPress: () => void }

function OverviewRow({ point, isCurrent, onPress }: OverviewRowProps): ReactNode {
  const { label, icon, tone } = POINT_RESULTS[point.result]
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="flex-row items-center gap-3 active:opacity-60"
    >
      <Icon name={icon} tone={tone} />
      <View className="flex-1 border-b border-border py-2.5">
        <Text variant="bodyStrong" tone={isCurrent ? "primary" : "default"}>
          {`${point.order}. ${point.label}`}
        </Text>
        <Text variant="caption" tone={lacksObservation(point) ? "danger" : "muted"}>
          {joinCaption(
            label,
            lacksObservation(point) && "Needs an observation",
            point.photos.length > 0 && formatCount(point.photos.length, "photo"),
          )}
        </Text>
      </View>
    </Pressable>
  )
}

type PointOverviewSheetProps = {
  disclosure: SheetDisclosure
  points: PointView[]
  currentPointId: string
  onSelect: (pointId: string) => void
}

/** Lists every point with its result, to jump between them. */
export function PointOverviewSheet({
  disclosure,
  points,
  currentPointId,
  onSelect,
}: PointOverviewSheetProps): ReactNode {
  return (
    <Sheet disclosure={disclosure} title="All points">
      {points.map((point) => (
        <OverviewRow
          key={point.id}
          point={point}
          isCurrent={point.id === currentPointId}
          onPress={() => {
            disclosure.close()
            onSelect(point.id)
          }}
        />
      ))}
    </Sheet>
  )
}
