import { useNavigation } from "@react-navigation/native"
import type { PropsWithChildren, ReactNode } from "react"
import { View } from "react-native"
import type { PointResult } from "@/api/schema"
import { useCurrentUser } from "@/api/session-context"
import { PhotoStrip } from "@/components/photos/photo-strip"
import { TextButton } from "@/components/ui/button"
import { Icon } from "@/components/ui/icon"
import { Section } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { POINT_RESULTS } from "./checklist-labels"
import { toTaskDraft } from "./checklist-rules"
import type { ChecklistView, PointView } from "./checklist-view"

const SECTION_ORDER: PointResult[] = ["not_passed", "pending", "passed"]

function PointRow({ point, children }: PropsWithChildren<{ point: PointView }>): ReactNode {
  const { icon, tone } = POINT_RESULTS[point.result]
  return (
    <View className="flex-row gap-3">
      <View className="pt-3">
        <Icon name={icon} tone={tone} />
      </View>
      <View className="flex-1 border-b border-border py-3.5">
        <Text variant="bodyStrong">{point.label}</Text>
        {point.observation ? <Text tone="muted">{point.observation}</Text> : null}
        <PhotoStrip photos={point.photos} className="mt-3" />
        {children}
      </View>
    </View>
  )
}

/** The points grouped by result, with the not-passed ones first. */
export function PointSections({ checklist }: { checklist: ChecklistView }): ReactNode {
  const { navigate } = useNavigation()
  const isAdmin = useCurrentUser().role === "admin"
  return SECTION_ORDER.map((result) => {
    const points = checklist.points.filter((point) => point.result === result)
    if (points.length === 0) return null
    return (
      <Section key={result} title={POINT_RESULTS[result].label}>
        {points.map((point) => (
          <PointRow key={point.id} point={point}>
            {isAdmin && result === "not_passed" && (
              <View className="-mb-3 self-start">
                <TextButton
                  label="Create task"
                  accessibilityLabel={`Create task: ${point.label}`}
                  onPress={() => navigate("TaskForm", toTaskDraft(checklist.unitCode, point))}
                />
              </View>
            )}
          </PointRow>
        ))}
      </Section>
    )
  })
}
