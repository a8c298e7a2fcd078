import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { View } from "react-native"
import { useSession } from "@/api/session-context"
import { Banner } from "@/components/ui/banner"
import { TextButton } from "@/components/ui/button"
import { ConfirmSheet } from "@/components/ui/confirm-sheet"
import { useToaster } from "@/components/ui/toast"
import { formatCount } from "@/lib/text"
import { useDisclosure } from "@/lib/use-disclosure"
import { getDiscardedEntries, hasFailed, type QueueEntry } from "@/offline/queue-entry"
import { useMutationQueue, useQueueContents } from "@/offline/use-queue"

function describeDiscard(entries: QueueEntry[], entry: QueueEntry): string {
  const commentCount = getDiscardedEntries(entries, entry).length - 1
  const attachments = [
    entry.photos.length > 0 && formatCount(entry.photos.length, "photo"),
    commentCount > 0 && formatCount(commentCount, "comment"),
  ].filter(Boolean)
  const suffix = attachments.length > 0 ? `, along with ${attachments.join(" and ")}` : ""
  return `It will be deleted from this phone${suffix}. You cannot undo this.`
}

/** Discard for any entry; for a failed one also its reason, Retry and, for a new ticket, Edit. */
export function EntryActions({ entry }: { entry: QueueEntry }): ReactNode {
  const { navigate } = useNavigation()
  const { selectCenter } = useSession()
  const queue = useMutationQueue()
  const { entries } = useQueueContents()
  const { showError } = useToaster()
  const discardDisclosure = useDisclosure()

  function editTicket(): void {
    selectCenter(entry.centerId)
    navigate("TicketForm", { queueEntryId: entry.id })
  }

  return (
    <View>
      {entry.failureReason !== null && (
        <Banner
          icon="alert-circle-outline"
          tint="danger"
          title={entry.failureReason}
          className="mt-3"
        />
      )}
      <View className="flex-row flex-wrap gap-x-8">
        {hasFailed(entry) && (
          <TextButton label="Retry" onPress={() => queue.retryEntry(entry.id).catch(showError)} />
        )}
        {hasFailed(entry) && entry.kind === "createTicket" && (
          <TextButton label="Edit" onPress={editTicket} />
        )}
        <TextButton
          label="Discard"
          tone={hasFailed(entry) ? "danger" : "muted"}
          onPress={discardDisclosure.open}
        />
      </View>
      <ConfirmSheet
        disclosure={discardDisclosure}
        title="Discard this change?"
        message={describeDiscard(entries, entry)}
        confirmLabel="Discard change"
        cancelLabel="Keep it"
        onConfirm={() => queue.discardEntry(entry.id).catch(showError)}
      />
    </View>
  )
}
