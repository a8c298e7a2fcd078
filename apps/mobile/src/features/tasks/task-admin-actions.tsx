import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import type { Task } from "@/api/schema"
import { ActionMenu } from "@/components/ui/action-sheet"
import { Button } from "@/components/ui/button"
import { ConfirmSheet } from "@/components/ui/confirm-sheet"
import { HeaderTextButton } from "@/components/ui/screen"
import { SelectSheet } from "@/components/ui/select-sheet"
import { useApiAction } from "@/components/ui/use-api-action"
import { assigneeOptions } from "@/features/employees/employee-options"
import { formatTicketNumber } from "@/lib/text"
import { useDisclosure } from "@/lib/use-disclosure"
import { cancelTask, updateTask } from "./task-queries"

type Assignment = { openSheet: () => void; isPending: boolean; sheet: ReactNode }

/** Assigns `task` to the employee chosen in `sheet`, which the caller renders. */
function useAssignment({ id, version, assigneeEmployeeId }: Task): Assignment {
  const disclosure = useDisclosure()
  const { runAction, isPending } = useApiAction(updateTask, "Task assigned")
  const sheet = (
    <SelectSheet
      disclosure={disclosure}
      title="Assign to"
      source={assigneeOptions}
      selectedId={assigneeEmployeeId ?? undefined}
      onSelect={(option) => runAction({ taskId: id, version, assigneeEmployeeId: option?.id })}
    />
  )
  return { openSheet: disclosure.open, isPending, sheet }
}

export function AssignTaskButton({ task }: { task: Task }): ReactNode {
  const { openSheet, isPending, sheet } = useAssignment(task)
  return (
    <>
      <Button label="Assign" isBusy={isPending} onPress={openSheet} />
      {sheet}
    </>
  )
}

function describeCancellation({ ticket }: Task): string {
  const notice = ticket ? `Ticket ${formatTicketNumber(ticket)} goes back to triage. ` : ""
  return `${notice}A cancelled task cannot be restored.`
}

export function TaskAdminMenu({ task }: { task: Task }): ReactNode {
  const { navigate } = useNavigation()
  const assignment = useAssignment(task)
  const cancellationSheet = useDisclosure()
  const cancellation = useApiAction(cancelTask, "Task cancelled")
  return (
    <>
      <HeaderTextButton label="Edit" onPress={() => navigate("TaskForm", { taskId: task.id })} />
      <ActionMenu
        title={task.title}
        actions={[
          task.assigneeEmployeeId !== null && {
            icon: "swap-horizontal-outline",
            label: "Reassign",
            caption: "Pass it to someone else",
            onPress: assignment.openSheet,
          },
          {
            icon: "close-circle-outline",
            label: "Cancel task",
            caption: "The work is no longer needed",
            isDestructive: true,
            onPress: cancellationSheet.open,
          },
        ]}
      />
      {assignment.sheet}
      <ConfirmSheet
        disclosure={cancellationSheet}
        title="Cancel this task?"
        message={describeCancellation(task)}
        confirmLabel="Yes, cancel it"
        cancelLabel="Keep the task"
        onConfirm={() => cancellation.runAction(task.id)}
      />
    </>
  )
}
