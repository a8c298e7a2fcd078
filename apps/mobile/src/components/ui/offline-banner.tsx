import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useCurrentCenter } from "@/api/session-context"
import { formatDateTime, formatTime, getCenterToday, toCenterDate } from "@/lib/dates"
import { formatCount, joinCaption } from "@/lib/text"
import { useIsOnline } from "@/offline/connectivity"
import { hasFailed } from "@/offline/queue-entry"
import { useQueueContents } from "@/offline/use-queue"
import { Banner } from "./banner"

function formatDataAge(updatedAt: Date, timeZone: string): string {
  const isToday = toCenterDate(updatedAt, timeZone) === getCenterToday(timeZone)
  return `as of ${isToday ? formatTime(updatedAt, timeZone) : formatDateTime(updatedAt, timeZone)}`
}

type OfflineBannerProps = {
  /** 0 when nothing is cached. */
  dataUpdatedAt: number
  /** The record whose refused changes the screen shows itself. */
  inlineRecordId?: string
}

/** Shown while the server is unreachable, and while a refused change waits for the user. */
export function OfflineBanner({ dataUpdatedAt, inlineRecordId }: OfflineBannerProps): ReactNode {
  const { navigate } = useNavigation()
  const { timezone } = useCurrentCenter()
  const { entries } = useQueueContents()
  const isOnline = useIsOnline()
  const failedEntries = entries.filter(hasFailed)
  const failedCount = failedEntries.length
  const openSync = (): void => navigate("Sync")

  if (!isOnline) {
    const label = failedCount > 0 ? `${failedCount} not sent` : `${entries.length} waiting`
    return (
      <Banner
        icon="cloud-offline-outline"
        tint="warning"
        title={joinCaption(
          "Offline",
          dataUpdatedAt > 0 && formatDataAge(new Date(dataUpdatedAt), timezone),
        )}
        action={entries.length > 0 ? { label, onPress: openSync } : undefined}
        className="mx-page mb-1"
      />
    )
  }
  if (failedEntries.every(({ recordId }) => recordId === inlineRecordId)) return null
  return (
    <Banner
      icon="sync-outline"
      tint="warning"
      title={`${formatCount(failedCount, "change was", "changes were")} not sent`}
      action={{ label: "Review", onPress: openSync }}
      className="mx-page mb-1"
    />
  )
}
