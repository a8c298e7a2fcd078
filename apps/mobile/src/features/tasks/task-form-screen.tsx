import { StackActions, useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useApiMutation, useRecordCache } from "@/api/queries"
import type { Task } from "@/api/schema"
import { useCurrentCenter } from "@/api/session-context"
import { ChipField } from "@/components/form/chip-field"
import { DateTimeField } from "@/components/form/date-time-field"
import { FormRecordLoader, FormScreen } from "@/components/form/form-screen"
import { SelectField } from "@/components/form/select-field"
import { TextField } from "@/components/form/text-field"
import { useAppForm } from "@/components/form/use-app-form"
import { PRIORITY_OPTIONS } from "@/components/ui/priority"
import { assigneeOptions } from "@/features/employees/employee-options"
import { getCenterToday } from "@/lib/dates"
import { toChoiceOptions } from "@/lib/options"
import type { ScreenProps } from "@/lib/routes"
import { useIdempotencyKey } from "@/lib/use-idempotency-key"
import { getNewTaskValues, type TaskFormValues, taskSchema, toTaskFormValues } from "./task-form"
import { createTask, defineTaskQuery, updateTask } from "./task-queries"
import { TASK_TYPES } from "./task-status"

const TYPE_OPTIONS = toChoiceOptions(TASK_TYPES)

export function TaskFormScreen({ route }: ScreenProps<"TaskForm">): ReactNode {
  const { taskId, ...source } = route.params ?? {}
  const today = getCenterToday(useCurrentCenter().timezone)
  if (taskId) {
    return (
      <FormRecordLoader title="Edit task" definition={defineTaskQuery(taskId)}>
        {(task) => <TaskForm taskId={taskId} defaultValues={toTaskFormValues(task)} />}
      </FormRecordLoader>
    )
  }
  return <TaskForm defaultValues={getNewTaskValues(source, today)} />
}

type TaskFormProps = {
  defaultValues: TaskFormValues
  /** The task to edit. */
  taskId?: string
  /** The ticket to convert, which `subject` names above the fields. */
  ticketId?: string
  subject?: ReactNode
}

function describeCreation({ assigneeName }: Task): string {
  return assigneeName ? `Task sent to ${assigneeName}` : "Task created"
}

export function TaskForm({ defaultValues, taskId, ticketId, subject }: TaskFormProps): ReactNode {
  const navigation = useNavigation()
  const cacheRecord = useRecordCache()
  const creation = useApiMutation(createTask)
  const update = useApiMutation(updateTask)
  const idempotencyKey = useIdempotencyKey()
  const form = useAppForm({
    schema: taskSchema,
    defaultValues,
    saveValues: ({ version, ...body }) =>
      taskId
        ? update.mutateAsync({ ...body, taskId, version })
        : creation.mutateAsync({ ...body, ticketId, idempotencyKey }),
    confirmation: taskId ? "Task saved" : describeCreation,
    onSaved(task) {
      cacheRecord(defineTaskQuery(task.id), task)
      if (taskId || ticketId) navigation.goBack()
      else navigation.dispatch(StackActions.replace("Task", { taskId: task.id }))
    },
  })
  const { control } = form
  return (
    <FormScreen
      title={taskId ? "Edit task" : "New task"}
      form={form}
      submitLabel={taskId ? "Save" : "Create task"}
    >
      {subject}
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder="What needs to be done?"
      />
      <SelectField
        control={control}
        name="assigneeEmployeeId"
        label="Assignee"
        source={assigneeOptions}
        placeholder="Nobody yet"
        isOptional
      />
      <DateTimeField control={control} name="dueDate" label="Due date" />
      <ChipField control={control} name="priority" label="Priority" options={PRIORITY_OPTIONS} />
      <ChipField control={control} name="type" label="Type" options={TYPE_OPTIONS} />
      <TextField
        control={control}
        name="description"
        label="Description"
        kind="multiline"
        placeholder="What should the assignee know?"
      />
    </FormScreen>
  )
}
