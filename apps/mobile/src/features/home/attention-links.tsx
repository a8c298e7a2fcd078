import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import type { Home, TaskStatusFilter } from "@/api/schema"
import { useCurrentUser } from "@/api/session-context"
import { LinkRow } from "@/components/ui/row"
import { formatCount } from "@/lib/text"

/** Overdue tasks and expiring contracts show at 0 too, unless the center still has `setup` steps. */
function AdminLinks({ home: { counts, setup } }: { home: Home }): ReactNode {
  const { navigate } = useNavigation()
  const openTasks = (status: TaskStatusFilter): void =>
    navigate("Tabs", { screen: "TasksTab", params: { status, mine: false } })
  return (
    <>
      {(!setup || counts.overdueTasks > 0) && (
        <LinkRow
          icon="alarm-outline"
          iconTone={counts.overdueTasks > 0 ? "danger" : "muted"}
          label={formatCount(counts.overdueTasks, "overdue task")}
          onPress={() => openTasks("overdue")}
        />
      )}
      {counts.unassignedTasks > 0 && (
        <LinkRow
          icon="person-add-outline"
          label={formatCount(counts.unassignedTasks, "unassigned task")}
          onPress={() => openTasks("unassigned")}
        />
      )}
      {(!setup || counts.expiringContracts > 0) && (
        <LinkRow
          icon="document-text-outline"
          iconTone={counts.expiringContracts > 0 ? "warning" : "muted"}
          label={`${formatCount(counts.expiringContracts, "contract expires", "contracts expire")} within 60 days`}
          onPress={() => navigate("Contracts", { status: "expiring" })}
        />
      )}
      {counts.deletionRequests > 0 && (
        <LinkRow
          icon="person-remove-outline"
          label={formatCount(counts.deletionRequests, "account deletion request")}
          onPress={() => navigate("DeletionRequests")}
        />
      )}
    </>
  )
}

/** The counts that ask for action, each opening the list that it counts. */
export function AttentionLinks({ home }: { home: Home }): ReactNode {
  const { counts } = home
  const { navigate } = useNavigation()
  const { role } = useCurrentUser()
  return (
    <>
      {role === "admin" && <AdminLinks home={home} />}
      {counts.lowStockItems > 0 && (
        <LinkRow
          icon="cube-outline"
          label={`${formatCount(counts.lowStockItems, "item")} low on stock`}
          onPress={() => navigate("Inventory", { lowStock: true })}
        />
      )}
      {role === "partner" && counts.unreadMessages > 0 && (
        <LinkRow
          icon="chatbubble-outline"
          label={formatCount(counts.unreadMessages, "unread message")}
          onPress={() => navigate("Messages")}
        />
      )}
    </>
  )
}
