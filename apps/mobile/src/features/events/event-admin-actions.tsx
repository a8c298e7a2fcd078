import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import type { Event } from "@/api/schema"
import { ActionMenu } from "@/components/ui/action-sheet"
import { Button } from "@/components/ui/button"
import { ConfirmSheet } from "@/components/ui/confirm-sheet"
import { HeaderTextButton } from "@/components/ui/screen"
import { useApiAction } from "@/components/ui/use-api-action"
import { formatCount } from "@/lib/text"
import { useDisclosure } from "@/lib/use-disclosure"
import { cancelEvent, updateEvent } from "./event-queries"
import { isEventOver } from "./event-status"

export function PublishEventButton({ event: { id, version } }: { event: Event }): ReactNode {
  const { runAction, isPending } = useApiAction(updateEvent, "Event published")
  return (
    <Button
      label="Publish"
      isBusy={isPending}
      onPress={() => runAction({ eventId: id, version, published: true })}
    />
  )
}

function describeCancellation({ registeredCount }: Event): string {
  const notice =
    registeredCount > 0
      ? `, and ${formatCount(registeredCount, "registered store is", "registered stores are")} told`
      : ""
  return `Registration closes${notice}. This cannot be undone.`
}

export function EventAdminMenu({ event }: { event: Event }): ReactNode {
  const { navigate } = useNavigation()
  const cancellationSheet = useDisclosure()
  const unpublishing = useApiAction(updateEvent, "Event is a draft again")
  const cancellation = useApiAction(cancelEvent, "Event cancelled")
  const isActive = !isEventOver(event)

  return (
    <>
      {event.status !== "cancelled" && (
        <HeaderTextButton
          label="Edit"
          onPress={() => navigate("EventForm", { eventId: event.id })}
        />
      )}
      <ActionMenu
        title={event.title}
        actions={[
          isActive &&
            event.published &&
            event.registeredCount === 0 && {
              icon: "eye-off-outline",
              label: "Unpublish",
              caption: "Hide it from the stores",
              onPress: () =>
                unpublishing.runAction({
                  eventId: event.id,
                  version: event.version,
                  published: false,
                }),
            },
          isActive && {
            icon: "close-circle-outline",
            label: "Cancel event",
            caption: "Close registration for good",
            isDestructive: true,
            onPress: cancellationSheet.open,
          },
        ]}
      />
      <ConfirmSheet
        disclosure={cancellationSheet}
        title="Cancel this event?"
        message={describeCancellation(event)}
        confirmLabel="Yes, cancel it"
        cancelLabel="Keep the event"
        onConfirm={() => cancellation.runAction(event.id)}
      />
    </>
  )
}
