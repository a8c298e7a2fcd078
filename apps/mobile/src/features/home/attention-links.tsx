import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import type { HomeCounts, TaskStatusFilter } from "@/api/schema"
import { useCurrentUser } from "@/api/session-context"
import { LinkRow } from "@/components/ui/row"
import { formatCount } from "@/lib/text"

function AdminLinks({ counts }: { counts: HomeCounts }): ReactNode {
  const { navigate } = useNavigation()
  const openTasks = (status: TaskStatusFilter): void =>
    navigate("Tabs", { screen: "TasksTab", params: { status, mine: false } })
  return (
    <>
      <LinkRow
        icon="alarm-outline"
        iconTone={counts.overdueTasks > 0 ? "danger" : "muted"}
        label={formatCount(counts.overdueTasks, "overdue task")}
        onPress={() => openTasks("overdue")}
      />
      {counts.unassignedTasks > 0 && (
        <LinkRow
          icon="person-add-outline"
          label={formatCount(counts.unassignedTasks, "unassigned task")}
          onPress={() => openTasks("unassigned")}
        />
      )}
      <LinkRow
        icon="document-text-outline"
        iconTone={counts.expiringContracts > 0 ? "warning" : "muted"}
        label={`${formatCount(counts.expiringContracts, "contract expires", "contracts expire")} within 60 days`}
        onPress={() => navigate("Contracts", { status: "expiring" })}
      />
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
export function AttentionLinks({ counts }: { counts: HomeCounts }): ReactNode {
  const { navigate } = useNavigation()
  const { role } = useCurrentUser()
  return (
    <>
      {role === "admin" && <AdminLinks counts={counts} />}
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
