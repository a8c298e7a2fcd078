import type { ReactNode } from "react"
import { useSession } from "@/api/session-context"
import { Button } from "@/components/ui/button"
import { ConfirmSheet } from "@/components/ui/confirm-sheet"
import { useToaster } from "@/components/ui/toast"
import { formatCount } from "@/lib/text"
import { useDisclosure } from "@/lib/use-disclosure"
import { useQueueContents } from "@/offline/use-queue"

/** Signs out at once, or after a confirmation when changes are unsent. */
export function SignOutButton(): ReactNode {
  const session = useSession()
  const { showError } = useToaster()
  const unsentCount = useQueueContents().entries.length
  const disclosure = useDisclosure()
  const signOut = (): void => void session.signOut().catch(showError)
  return (
    <>
      <Button
        label="Sign out"
        icon="log-out-outline"
        variant="secondary"
        onPress={unsentCount > 0 ? disclosure.open : signOut}
      />
      <ConfirmSheet
        disclosure={disclosure}
        title={
          unsentCount > 0
            ? `${formatCount(unsentCount, "change has", "changes have")} not been sent`
            : "Sign out?"
        }
        message="Unsent changes stay on this phone. Nobody else sees them until you sign in here again."
        confirmLabel="Sign out anyway"
        cancelLabel="Stay signed in"
        onConfirm={signOut}
      />
    </>
  )
}
