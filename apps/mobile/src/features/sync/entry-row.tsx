import type { ReactNode } from "react"
import { View } from "react-native"
import { useCurrentCenter, useCurrentUser } from "@/api/session-context"
import { PhotoStrip } from "@/components/photos/photo-strip"
import type { IconName } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { IconTile } from "@/components/ui/tile"
import { formatDateTime } from "@/lib/dates"
import { joinCaption } from "@/lib/text"
import { hasFailed, type QueueEntry, type QueueKind } from "@/offline/queue-entry"
import { useIsCompact } from "@/theme/use-is-compact"
import { EntryActions } from "./entry-actions"

const KIND_APPEARANCES: Record<QueueKind, { label: string; icon: IconName }> = {
  createTicket: { label: "New ticket", icon: "construct-outline" },
  createTicketComment: { label: "Comment", icon: "chatbox-outline" },
  createTaskUpdate: { label: "Task update", icon: "checkbox-outline" },
  setPointResult: { label: "Checklist result", icon: "clipboard-outline" },
  finishChecklist: { label: "Finished checklist", icon: "checkmark-done-outline" },
  createMessage: { label: "Message", icon: "chatbubble-outline" },
}

type EntryRowProps = {
  entry: QueueEntry
  /** Whether an earlier entry for the same record has failed. */
  isBlocked?: boolean
}

/** An unsent change with all that the user entered, so that it can be copied before a discard. */
export function EntryRow({ entry, isBlocked = false }: EntryRowProps): ReactNode {
  const center = useCurrentCenter()
  const entryCenter = useCurrentUser().centers.find(({ id }) => id === entry.centerId)
  const isCompact = useIsCompact()
  const { label, icon } = KIND_APPEARANCES[entry.kind]
  return (
    <View className="border-b border-border pt-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tint={hasFailed(entry) ? "danger" : "primary"} />
        <View accessible className="flex-1">
          <Text variant="bodyStrong">{entry.title}</Text>
          <Text variant="caption" tone="muted">
            {joinCaption(
              label,
              entry.centerId !== center.id && entryCenter?.name,
              formatDateTime(entry.createdAt, center.timezone),
            )}
          </Text>
        </View>
      </View>
      <View className={isCompact ? "" : "pl-14"}>
        {entry.text ? (
          <Text selectable className="mt-2">
            {entry.text}
          </Text>
        ) : null}
        <PhotoStrip photos={entry.photos} className="mt-3" />
        {isBlocked && (
          <Text variant="caption" tone="warning" className="mt-2">
            Waits for an earlier change that was not sent.
          </Text>
        )}
        <EntryActions entry={entry} />
      </View>
    </View>
  )
}
