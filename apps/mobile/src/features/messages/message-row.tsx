import { cx } from "class-variance-authority"
import { memo, type ReactNode } from "react"
import { Pressable, View } from "react-native"
import { useCurrentCenter } from "@/api/session-context"
import { PhotoThumbnail } from "@/components/photos/photo-thumbnail"
import { type Status, Text } from "@/components/ui/text"
import { EntryActions } from "@/features/sync/entry-actions"
import { countDaysBetween, formatLongDate, formatRelativeDate, formatTime } from "@/lib/dates"
import { joinCaption } from "@/lib/text"
import type { Photo } from "@/offline/photo"
import type { DeliveryState, TimelineRow } from "./timeline-rows"

const DELIVERY_STATUSES: Record<DeliveryState, Status> = {
  sending: { label: "Sending", tone: "muted" },
  waiting: { label: "Waiting to sync", tone: "warning" },
  failed: { label: "Not sent", tone: "danger" },
  sent: { label: "Sent", tone: "muted" },
  read: { label: "Read", tone: "muted" },
}

const BUBBLE_CLASSES = {
  viewer: "bg-primary",
  colleague: "bg-primary-surface",
  otherSide: "bg-surface",
}

function formatDay(date: string, today: string): string {
  if (countDaysBetween(date, today) <= 1) return formatRelativeDate(date, today)
  return formatLongDate(date, today)
}

function UnreadSeparator(): ReactNode {
  return (
    <View className="flex-row items-center gap-3 pt-3">
      <View className="h-px flex-1 bg-border" />
      <Text variant="captionStrong" tone="primary">
        New messages
      </Text>
      <View className="h-px flex-1 bg-border" />
    </View>
  )
}

type BubbleProps = { row: TimelineRow; onOpenPhoto: (photo: Photo) => void }

function Bubble({ row, onOpenPhoto }: BubbleProps): ReactNode {
  const { author, photo, text, isGroupStart } = row
  const senderLabel = author === "viewer" ? "You" : row.senderName
  return (
    <View
      className={cx(
        "max-w-[82%] rounded-button",
        BUBBLE_CLASSES[author],
        author === "otherSide"
          ? ["rounded-bl-md", !isGroupStart && "rounded-tl-md"]
          : ["rounded-br-md", !isGroupStart && "rounded-tr-md"],
        photo && "w-[248px]",
      )}
    >
      {photo && (
        <Pressable
          role="button"
          aria-label={`${senderLabel}: Photo`}
          onPress={() => onOpenPhoto(photo)}
          className="p-1 active:opacity-80"
        >
          <PhotoThumbnail photo={photo} className="h-[180px] w-full" />
        </Pressable>
      )}
      {text ? (
        <Text
          selectable
          tone={author === "viewer" ? "onPrimary" : "default"}
          className={cx("mx-3.5 mb-2.5", photo ? "mt-1" : "mt-2.5")}
        >
          {text}
        </Text>
      ) : null}
    </View>
  )
}

function Caption({ row }: { row: TimelineRow }): ReactNode {
  const { timezone } = useCurrentCenter()
  const status = row.deliveryState && DELIVERY_STATUSES[row.deliveryState]
  return (
    <Text
      variant="caption"
      tone={status?.tone ?? "muted"}
      className={cx("mt-0.5", row.author !== "otherSide" && "text-right")}
    >
      {joinCaption(
        row.author !== "viewer" && row.senderName,
        formatTime(row.sentAt, timezone),
        status?.label,
      )}
    </Text>
  )
}

export const MessageRow = memo(function MessageRow({
  row,
  today,
  onOpenPhoto,
}: BubbleProps & { today: string }): ReactNode {
  return (
    <View>
      {row.isDayStart && (
        <Text role="heading" variant="caption" tone="muted" className="pt-4 text-center">
          {formatDay(row.date, today)}
        </Text>
      )}
      {row.isFirstUnread && <UnreadSeparator />}
      <View
        className={cx(
          row.author === "otherSide" ? "items-start" : "items-end",
          row.isGroupStart ? "pt-3" : "pt-[3px]",
        )}
      >
        <Bubble row={row} onOpenPhoto={onOpenPhoto} />
        {row.isGroupEnd && <Caption row={row} />}
        {row.entry && row.deliveryState === "failed" && (
          <View className="-mt-2 w-[82%]">
            <EntryActions entry={row.entry} />
          </View>
        )}
      </View>
    </View>
  )
})
