import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { View } from "react-native"
import { useCurrentUser } from "@/api/session-context"
import { ActionMenu } from "@/components/ui/action-sheet"
import { Button, IconButton } from "@/components/ui/button"
import { ConfirmSheet } from "@/components/ui/confirm-sheet"
import { useApiAction } from "@/components/ui/use-api-action"
import { useDisclosure } from "@/lib/use-disclosure"
import { closeTicket } from "./ticket-queries"
import { isTicketOpen, type TicketView } from "./ticket-view"

/** The header's menu for an administrator of an open ticket, and a comment button otherwise. */
export function TicketHeaderActions({ ticket }: { ticket: TicketView }): ReactNode {
  const { navigate } = useNavigation()
  const { role } = useCurrentUser()
  const ticketId = ticket.id
  const commentAction = {
    icon: "chatbubble-outline",
    label: "Write a comment",
    onPress: () => navigate("TicketComment", { ticketId }),
  } as const

  if (role !== "admin" || ticket.entry || !isTicketOpen(ticket))
    return <IconButton {...commentAction} />
  return (
    <ActionMenu
      title={ticket.title}
      actions={[
        commentAction,
        {
          icon: "flag-outline",
          label: "Change category or priority",
          onPress: () => navigate("TicketEdit", { ticketId }),
        },
        {
          icon: "close-circle-outline",
          label: "Reject",
          caption: "Turn it down with a reason",
          isDestructive: true,
          onPress: () => navigate("TicketReason", { ticketId, action: "reject" }),
        },
      ]}
    />
  )
}

export function ResolvedTicketButtons({ ticketId }: { ticketId: string }): ReactNode {
  const { navigate } = useNavigation()
  const closeSheet = useDisclosure()
  const { runAction, isPending } = useApiAction(closeTicket, "Ticket closed")
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label="Reopen"
        variant="secondary"
        className="grow"
        isDisabled={isPending}
        onPress={() => navigate("TicketReason", { ticketId, action: "reopen" })}
      />
      <Button label="Close ticket" className="grow" isBusy={isPending} onPress={closeSheet.open} />
      <ConfirmSheet
        disclosure={closeSheet}
        title="Is everything sorted?"
        message="A closed ticket cannot be reopened."
        confirmLabel="Yes, close it"
        isDestructive={false}
        onConfirm={() => runAction(ticketId)}
      />
    </View>
  )
}
