import { type ReactNode, useEffect, useMemo, useRef, useState } from "react"
import { FlatList, ScrollView, View } from "react-native"
import { useReducedMotion } from "react-native-reanimated"
import type { Conversation } from "@/api/schema"
import { useCurrentCenter, useCurrentUser } from "@/api/session-context"
import { PhotoViewer } from "@/components/photos/photo-viewer"
import { IconButton, TextButton } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { QueryFallback } from "@/components/ui/query-states"
import { Spinner } from "@/components/ui/spinner"
import { toCenterDate } from "@/lib/dates"
import { useNow } from "@/lib/use-now"
import { useIsOnline } from "@/offline/connectivity"
import type { Photo } from "@/offline/photo"
import { useQueueEntries } from "@/offline/use-queue"
import { PAGE_MARGIN } from "@/theme/tokens"
import { getContiguousSequence } from "./message-history"
import { MessageRow } from "./message-row"
import { MessageSkeleton } from "./message-skeleton"
import { buildTimelineRows, getReadState, type TimelineRow } from "./timeline-rows"
import type { HistoryState } from "./use-message-history"
import { useReadReceipt } from "./use-read-receipt"

/** Within this scroll offset the latest message is in view, and the list follows new ones. */
const LATEST_MESSAGE_OFFSET = 60
const SCROLL_ANCHOR = { minIndexForVisible: 0 }

function OlderPageIndicator({ history }: { history: HistoryState }): ReactNode {
  if (!history.data && history.error) return <QueryFallback query={history} />
  if (!history.hasOlderPage) return null
  return (
    <View className="min-h-16 items-center justify-center">
      {history.isLoadingOlderPage ? (
        <Spinner />
      ) : (
        <TextButton label="Load earlier messages" onPress={history.loadOlderPage} />
      )}
    </View>
  )
}

function EmptyHistory({ conversation, history }: MessageListProps): ReactNode {
  const isPartner = useCurrentUser().role === "partner"
  if (!history.data && !history.error) return <MessageSkeleton />
  return (
    <ScrollView contentContainerClassName="grow justify-center px-page">
      {history.data ? (
        <EmptyState
          icon="chatbubbles-outline"
          title="Start the conversation"
          message={
            isPartner
              ? "Ask about deliveries, access, invoices or anything else. Center management answers here."
              : `Everyone at ${conversation.partnerName} who uses Loggia sees what you write here.`
          }
        />
      ) : (
        <QueryFallback query={history} />
      )}
    </ScrollView>
  )
}

type MessageListProps = { conversation: Conversation; history: HistoryState }

/** Returns the rows newest first, as an inverted list takes them. */
function useTimelineRows({ conversation, history }: MessageListProps): TimelineRow[] {
  const user = useCurrentUser()
  const timeZone = useCurrentCenter().timezone
  const isOnline = useIsOnline()
  const entries = useQueueEntries("createMessage", conversation.id)
  const [opening] = useState(() => ({
    readSequence: getReadState(conversation, user.role !== "partner").readSequence,
    time: Date.now(),
  }))
  return useMemo(() => {
    const messages = history.data?.messages ?? []
    const input = { conversation, messages, entries, user, timeZone, isOnline, opening }
    return buildTimelineRows(input).reverse()
  }, [conversation, history.data, entries, user, timeZone, isOnline, opening])
}

/** The messages of a conversation, anchored at the latest. It marks them read while that one is in view. */
export function MessageList({ conversation, history }: MessageListProps): ReactNode {
  const rows = useTimelineRows({ conversation, history })
  const listRef = useRef<FlatList<TimelineRow>>(null)
  const [isAtLatest, setIsAtLatest] = useState(true)
  const [openPhoto, setOpenPhoto] = useState<Photo>()
  const animated = !useReducedMotion()
  const today = toCenterDate(useNow(), useCurrentCenter().timezone)
  const { readSequence, unreadCount } = getReadState(
    conversation,
    useCurrentUser().role !== "partner",
  )
  const shownSequence =
    isAtLatest && !openPhoto && history.data ? getContiguousSequence(history.data) : 0
  const lastEntryId = rows[0]?.entry?.id

  useReadReceipt(
    conversation.id,
    unreadCount > 0 && shownSequence > readSequence ? shownSequence : undefined,
  )
  useEffect(() => {
    if (lastEntryId) listRef.current?.scrollToOffset({ offset: 0, animated })
  }, [lastEntryId, animated])

  if (rows.length === 0) return <EmptyHistory conversation={conversation} history={history} />
  return (
    <View className="flex-1">
      <FlatList
        ref={listRef}
        testID="message-list"
        inverted
        data={rows}
        renderItem={({ item }) => (
          <MessageRow row={item} today={today} onOpenPhoto={setOpenPhoto} />
        )}
        ListFooterComponent={<OlderPageIndicator history={history} />}
        onEndReached={history.loadOlderPage}
        onEndReachedThreshold={1}
        onScroll={({ nativeEvent }) =>
          setIsAtLatest(nativeEvent.contentOffset.y <= LATEST_MESSAGE_OFFSET)
        }
        maintainVisibleContentPosition={isAtLatest ? undefined : SCROLL_ANCHOR}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        tabIndex={0}
        contentContainerStyle={{ paddingHorizontal: PAGE_MARGIN, paddingVertical: 16 }}
      />
      {!isAtLatest && (
        <View className="absolute bottom-3 right-page rounded-full border border-border-input bg-background">
          <IconButton
            icon="arrow-down"
            label="Go to the latest message"
            badgeCount={unreadCount}
            onPress={() => listRef.current?.scrollToOffset({ offset: 0, animated })}
          />
        </View>
      )}
      {openPhoto && <PhotoViewer photos={[openPhoto]} onClose={() => setOpenPhoto(undefined)} />}
    </View>
  )
}
