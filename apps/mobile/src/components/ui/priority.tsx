import type { ReactNode } from "react"
import type { Priority } from "@/api/schema"
import { toChoiceOptions } from "@/lib/options"
import { type Status, Text } from "./text"

export const PRIORITIES: Record<Priority, Status> = {
  low: { label: "Low", tone: "muted" },
  normal: { label: "Normal", tone: "muted" },
  high: { label: "High", tone: "warning" },
  urgent: { label: "Urgent", tone: "danger" },
}

export const PRIORITY_OPTIONS = toChoiceOptions(PRIORITIES)

/** Returns the priority as a record's heading shows it. */
export function getPriorityStatus(priority: Priority): Status {
  const { label, tone } = PRIORITIES[priority]
  return { label: priority === "urgent" ? label : `${label} priority`, tone }
}

/** Ends a row's caption with its priority, if that is above normal. */
export function PrioritySuffix({ priority }: { priority: Priority }): ReactNode {
  const { label, tone } = PRIORITIES[priority]
  if (priority === "low" || priority === "normal") return null
  return (
    <>
      {" · "}
      <Text variant="caption" tone={tone}>
        {label}
      </Text>
    </>
  )
}
