import type { ReactNode } from "react"
import { useCurrentCenter } from "@/api/session-context"
import { formatDateTime, formatTime, getCenterToday, toCenterDate } from "@/lib/dates"
import { joinCaption } from "@/lib/text"
import { useIsOnline } from "@/offline/connectivity"
import { Banner } from "./banner"

function formatDataAge(updatedAt: Date, timeZone: string): string {
  const isToday = toCenterDate(updatedAt, timeZone) === getCenterToday(timeZone)
  return `as of ${isToday ? formatTime(updatedAt, timeZone) : formatDateTime(updatedAt, timeZone)}`
}

/** Shown while the server is unreachable; `dataUpdatedAt` is 0 when nothing is cached. */
export function OfflineBanner({ dataUpdatedAt }: { dataUpdatedAt: number }): ReactNode {
  const { timezone } = useCurrentCenter()
  if (useIsOnline()) return null
  return (
    <Banner
      icon="cloud-offline-outline"
      tint="warning"
      title={joinCaption(
        "Offline",
        dataUpdatedAt > 0 && formatDataAge(new Date(dataUpdatedAt), timezone),
      )}
      className="mx-page mb-1"
    />
  )
}
