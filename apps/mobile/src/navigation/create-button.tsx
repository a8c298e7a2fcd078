import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { Pressable } from "react-native"
import type { Role } from "@/api/schema"
import { useCurrentUser } from "@/api/session-context"
import { ActionSheet, type SheetAction } from "@/components/ui/action-sheet"
import { Icon } from "@/components/ui/icon"
import { useDisclosure } from "@/lib/use-disclosure"

function useCreateActions(): SheetAction[] {
  const { navigate } = useNavigation()
  const { role } = useCurrentUser()
  const ticket: SheetAction = {
    icon: "construct-outline",
    label: "New ticket",
    caption:
      role === "partner"
        ? "Report a problem or ask for something"
        : "Report a problem in the center",
    onPress: () => navigate("TicketForm"),
  }
  const actionsByRole: Record<Role, SheetAction[]> = {
    admin: [
      ticket,
      {
        icon: "checkbox-outline",
        label: "New task",
        caption: "Assign work to the team",
        onPress: () => navigate("TaskForm"),
      },
      {
        icon: "clipboard-outline",
        label: "New checklist",
        caption: "Plan a handover",
        onPress: () => navigate("ChecklistForm"),
      },
      {
        icon: "calendar-outline",
        label: "New event",
        caption: "Invite the stores",
        onPress: () => navigate("EventForm"),
      },
    ],
    employee: [
      ticket,
      {
        icon: "cube-outline",
        label: "Stock movement",
        caption: "Receive, issue or count an item",
        onPress: () => navigate("StockMovementForm"),
      },
    ],
    partner: [
      ticket,
      {
        icon: "chatbubble-outline",
        label: "New message",
        caption: "Write to center management",
        onPress: () => navigate("Messages"),
      },
    ],
  }
  return actionsByRole[role]
}

export function CreateButton(): ReactNode {
  const disclosure = useDisclosure()
  const actions = useCreateActions()
  return (
    <>
      <Pressable
        role="button"
        aria-label="Create"
        onPress={disclosure.open}
        className="h-[52px] w-[52px] items-center justify-center rounded-full bg-primary active:opacity-80"
      >
        <Icon name="add" size={28} tone="onPrimary" />
      </Pressable>
      <ActionSheet disclosure={disclosure} title="Create" actions={actions} />
    </>
  )
}
