import { type ReactNode, useRef } from "react"
import { View } from "react-native"
import type { Task, TaskProgress } from "@/api/schema"
import { Button } from "@/components/ui/button"
import { ConfirmSheet } from "@/components/ui/confirm-sheet"
import { useToaster } from "@/components/ui/toast"
import { formatTicketNumber } from "@/lib/text"
import { useDisclosure } from "@/lib/use-disclosure"
import { useTaskUpdate } from "./use-task-update"

const CONFIRMATIONS: Record<TaskProgress, string> = {
  in_progress: "Task started",
  done: "Task done",
}

function describeCompletion({ ticket }: Task): string {
  const reminder = "You can still add notes and photos afterwards."
  if (!ticket) return reminder
  const notice = ticket.partnerName ? `, and ${ticket.partnerName} is told` : ""
  return `Ticket ${formatTicketNumber(ticket)} becomes resolved${notice}. ${reminder}`
}

/** Moves an open task forward through the mutation queue. */
export function TaskProgressButtons({ task }: { task: Task }): ReactNode {
  const enqueueUpdate = useTaskUpdate(task)
  const { showConfirmation, showError } = useToaster()
  const completionSheet = useDisclosure()
  // Holds the rendered task that an update was queued for, so that a double tap queues it once.
  const updatedTask = useRef<Task>(null)
  const isPending = task.status === "pending"

  async function changeStatus(status: TaskProgress): Promise<void> {
    if (updatedTask.current === task) return
    updatedTask.current = task
    try {
      await enqueueUpdate({ status })
      showConfirmation(CONFIRMATIONS[status])
    } catch (error) {
      updatedTask.current = null
      showError(error)
    }
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label="Mark done"
        variant={isPending ? "secondary" : "primary"}
        className="grow"
        onPress={completionSheet.open}
      />
      {isPending && (
        <Button label="Start" className="grow-[3]" onPress={() => changeStatus("in_progress")} />
      )}
      <ConfirmSheet
        disclosure={completionSheet}
        title="Is the work finished?"
        message={describeCompletion(task)}
        confirmLabel="Yes, it is done"
        cancelLabel="Not yet"
        isDestructive={false}
        onConfirm={() => changeStatus("done")}
      />
    </View>
  )
}
