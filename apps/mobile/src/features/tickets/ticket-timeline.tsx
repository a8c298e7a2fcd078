import { cx } from "class-variance-authority"
import type { ReactNode } from "react"
import { View } from "react-native"
import { useCurrentCenter, useCurrentUser } from "@/api/session-context"
import { Icon, type IconName } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { useNow } from "@/lib/use-now"
import type { Tone } from "@/theme/use-palette"
import type { TicketView } from "./ticket-view"
import { buildTimelineSteps, type TimelineStep } from "./timeline-steps"

const MARKERS: Record<TimelineStep["state"], { name: IconName; tone: Tone }> = {
  done: { name: "checkmark-circle", tone: "primary" },
  reverted: { name: "arrow-undo-circle", tone: "warning" },
  rejected: { name: "close-circle", tone: "danger" },
  current: { name: "time-outline", tone: "primary" },
  upcoming: { name: "ellipse-outline", tone: "muted" },
}

function TimelineRow({ step, isLast }: { step: TimelineStep; isLast: boolean }): ReactNode {
  const isUpcoming = step.state === "upcoming"
  const isPast = !isUpcoming && step.state !== "current"
  return (
    <View
      accessible
      role="listitem"
      aria-label={isUpcoming ? `Still to come: ${step.title}` : undefined}
      className="flex-row gap-3"
    >
      <View className="items-center">
        <Icon {...MARKERS[step.state]} />
        {!isLast && (
          <View
            className={cx("my-0.5 w-0.5 flex-1 rounded-full", isPast ? "bg-primary" : "bg-border")}
          />
        )}
      </View>
      <View className={cx("flex-1 pt-px", isLast ? "pb-1" : "pb-5")}>
        <Text variant="bodyStrong" tone={isUpcoming ? "muted" : "default"}>
          {step.title}
        </Text>
        {step.caption ? (
          <Text variant="caption" tone="muted">
            {step.caption}
          </Text>
        ) : null}
        {step.reason ? (
          <Text selectable className="mt-1">
            {step.reason}
          </Text>
        ) : null}
      </View>
    </View>
  )
}

export function TicketTimeline({ ticket }: { ticket: TicketView }): ReactNode {
  const steps = buildTimelineSteps(ticket, {
    isPartner: useCurrentUser().role === "partner",
    timeZone: useCurrentCenter().timezone,
    now: useNow(),
  })
  return (
    <View role="list" className="pt-2">
      {steps.map((step, index) => (
        <TimelineRow key={step.key} step={step} isLast={index === steps.length - 1} />
      ))}
    </View>
  )
}
