import { isBefore } from "date-fns"
import type { ReactNode } from "react"
import { View } from "react-native"
import type { Event, EventStatus } from "@/api/schema"
import { ProgressBar } from "@/components/ui/progress-bar"
import { Figure } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { formatDuration } from "@/lib/dates"
import { formatCount } from "@/lib/text"
import { useNow } from "@/lib/use-now"
import { getRemainingCapacity, isBeforeCutoff } from "./event-status"

const STATUS_NOTES: Partial<Record<EventStatus, string>> = {
  draft: "Stores cannot see this event until you publish it",
  closed: "Registration closed when the event started",
  ended: "This event is over",
  cancelled: "The center cancelled this event, and registration is closed",
}

function describeCutoff(event: Event, now: Date): string {
  const countdown = isBefore(now, event.startAt) ? `, in ${formatDuration(now, event.startAt)}` : ""
  return STATUS_NOTES[event.status] ?? `Registration closes when the event starts${countdown}`
}

/** The remaining capacity while stores can register; the number registered otherwise. */
export function EventAvailability({ event }: { event: Event }): ReactNode {
  const now = useNow()
  const { capacity, registeredCount } = event
  const isUpcoming = isBeforeCutoff(event) || event.status === "draft"
  const suffix = capacity === null ? "with no limit" : `of ${formatCount(capacity, "store")}`
  return (
    <View className="pb-3">
      {isUpcoming && capacity !== null ? (
        <Figure label="Places left" value={String(getRemainingCapacity(event))} suffix={suffix} />
      ) : (
        <Figure label="Stores registered" value={String(registeredCount)} suffix={suffix} />
      )}
      {capacity !== null && (
        <View className="pb-2 pt-1">
          <ProgressBar
            label="Places taken"
            fraction={registeredCount / capacity}
            tone={isUpcoming ? "primary" : "muted"}
          />
        </View>
      )}
      <Text variant="caption" tone="muted">
        {describeCutoff(event, now)}
      </Text>
    </View>
  )
}
