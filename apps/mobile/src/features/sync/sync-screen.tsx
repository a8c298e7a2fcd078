import type { ReactNode } from "react"
import { ScrollView } from "react-native"
import { Banner } from "@/components/ui/banner"
import { EmptyState } from "@/components/ui/empty-state"
import { Screen, useContentEndPadding } from "@/components/ui/screen"
import { Section } from "@/components/ui/section"
import { useToaster } from "@/components/ui/toast"
import { formatCount } from "@/lib/text"
import { useIsOnline } from "@/offline/connectivity"
import { hasFailed } from "@/offline/queue-entry"
import { useMutationQueue, useQueueContents } from "@/offline/use-queue"
import { PAGE_MARGIN } from "@/theme/tokens"
import { EntryRow } from "./entry-row"

export function SyncScreen(): ReactNode {
  const queue = useMutationQueue()
  const { entries, unreadableCount } = useQueueContents()
  const { showToast } = useToaster()
  const isOnline = useIsOnline()
  const paddingBottom = useContentEndPadding()
  const failedEntries = entries.filter(hasFailed)
  const waitingEntries = entries.filter((entry) => !hasFailed(entry))

  function retryWaitingEntries(): void {
    queue.skipRetryDelays()
    showToast({ icon: "sync-outline", tint: "primary", title: "Trying again" })
  }

  return (
    <Screen title="Sync">
      <ScrollView
        tabIndex={0}
        contentContainerStyle={{ paddingHorizontal: PAGE_MARGIN, paddingBottom }}
      >
        {!isOnline && (
          <Banner
            icon="cloud-offline-outline"
            tint="warning"
            title="Offline"
            message="Keep working. Your changes are sent as soon as you are back online."
            className="mb-2"
          />
        )}
        {unreadableCount > 0 && (
          <Banner
            icon="alert-circle-outline"
            tint="warning"
            title={`${formatCount(unreadableCount, "saved change")} cannot be opened`}
            message="Nothing was deleted. Updating Loggia may fix this."
          />
        )}
        {entries.length === 0 && unreadableCount === 0 && (
          <EmptyState
            icon="cloud-done-outline"
            tint="success"
            title="Everything is synced"
            message="What you do without a connection waits here until it can be sent."
          />
        )}
        {failedEntries.length > 0 && (
          <Section title="Not sent">
            {failedEntries.map((entry) => (
              <EntryRow key={entry.id} entry={entry} />
            ))}
          </Section>
        )}
        {waitingEntries.length > 0 && (
          <Section
            title="Waiting to sync"
            action={{ label: "Try now", onPress: retryWaitingEntries }}
          >
            {waitingEntries.map((entry) => (
              <EntryRow
                key={entry.id}
                entry={entry}
                isBlocked={failedEntries.some(({ recordId }) => recordId === entry.recordId)}
              />
            ))}
          </Section>
        )}
      </ScrollView>
    </Screen>
  )
}
