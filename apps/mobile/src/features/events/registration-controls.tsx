import { type ReactNode, useState } from "react"
import type { Event } from "@/api/schema"
import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { ConfirmSheet } from "@/components/ui/confirm-sheet"
import { useApiAction } from "@/components/ui/use-api-action"
import { useDisclosure } from "@/lib/use-disclosure"
import { useIsOnline } from "@/offline/connectivity"
import { cancelRegistration, createRegistration } from "./event-queries"

/** Register or Cancel. Both stay tappable on a full event and offline, because the server decides. */
export function RegistrationControls({ event }: { event: Event }): ReactNode {
  const [initialStatus] = useState(event.status)
  const isOnline = useIsOnline()
  const cancellationSheet = useDisclosure()
  const registration = useApiAction(createRegistration, "Your store is registered")
  const cancellation = useApiAction(cancelRegistration, "Registration cancelled")
  const isFull = event.status === "full"

  return (
    <>
      {isFull && !event.registration && (
        <Banner
          icon="people-outline"
          tint="warning"
          title={
            initialStatus === "open"
              ? "Another store just took the last place"
              : "Every place is taken"
          }
          message="If a store cancels, you can register here."
        />
      )}
      {!isOnline && (
        <Banner icon="cloud-offline-outline" tint="muted" title="Registration needs connection" />
      )}
      {event.registration ? (
        <Button
          label="Cancel registration"
          variant="secondary"
          isBusy={cancellation.isPending}
          onPress={cancellationSheet.open}
        />
      ) : (
        <Button
          label="Register"
          variant={isFull ? "secondary" : "primary"}
          isBusy={registration.isPending}
          onPress={() => registration.runAction(event.id)}
        />
      )}
      <ConfirmSheet
        disclosure={cancellationSheet}
        title="Cancel your registration?"
        message={
          event.capacity === null
            ? "You can register again until the event starts."
            : "Another store can take your place. You can register again while places are left."
        }
        confirmLabel="Give up our place"
        cancelLabel="Stay registered"
        onConfirm={() => cancellation.runAction(event.id)}
      />
    </>
  )
}
