import { useNavigation } from "@react-navigation/native"
import { type ReactNode, useState } from "react"
import { z } from "zod"
import { INPUT_LIMITS } from "@/api/input-limits.gen"
import { FormRecordLoader, FormScreen } from "@/components/form/form-screen"
import { FormSubject } from "@/components/form/form-subject"
import { SwitchField } from "@/components/form/switch-field"
import { TextField } from "@/components/form/text-field"
import { useAppForm } from "@/components/form/use-app-form"
import { useQueueConfirmation } from "@/components/form/use-queue-confirmation"
import { PhotoField } from "@/components/photos/photo-field"
import { Text } from "@/components/ui/text"
import { createTextSchema } from "@/lib/field-schemas"
import type { ScreenProps } from "@/lib/routes"
import { joinCaption } from "@/lib/text"
import { photoListSchema } from "@/offline/photo"
import { useQueueEntries } from "@/offline/use-queue"
import { defineTaskQuery } from "./task-queries"
import { isTaskOpen, TASK_TYPES } from "./task-status"
import { applyQueuedUpdates, type TaskView } from "./task-view"
import { useTaskUpdate } from "./use-task-update"

const TITLE = "Add note or photos"
const LIMITS = INPUT_LIMITS.TaskUpdateInput

const updateSchema = z
  .object({ notes: createTextSchema(LIMITS.notes), photos: photoListSchema, isDone: z.boolean() })
  .refine(({ notes, photos, isDone }) => notes !== "" || photos.length > 0 || isDone, {
    path: ["notes"],
    message: "Add a note or a photo.",
  })

export function TaskUpdateScreen({ route }: ScreenProps<"TaskUpdate">): ReactNode {
  const { taskId } = route.params
  const entries = useQueueEntries("createTaskUpdate", taskId)
  return (
    <FormRecordLoader title={TITLE} definition={defineTaskQuery(taskId)}>
      {(task) => <TaskUpdateForm initialTask={applyQueuedUpdates(task, entries)} />}
    </FormRecordLoader>
  )
}

function TaskUpdateForm({ initialTask }: { initialTask: TaskView }): ReactNode {
  const navigation = useNavigation()
  // The fields must not change when the form's own update is applied, while the screen closes.
  const [task] = useState(initialTask)
  const enqueueUpdate = useTaskUpdate(task)
  const form = useAppForm({
    schema: updateSchema,
    defaultValues: { notes: "", photos: [], isDone: false },
    saveValues: ({ isDone, ...update }) =>
      enqueueUpdate({ ...update, status: isDone ? "done" : undefined }),
    confirmation: useQueueConfirmation("Task updated"),
    onSaved: () => navigation.goBack(),
  })
  const { control } = form
  const remainingPhotoCount = LIMITS.photoKeys.maxItems - task.photos.length
  return (
    <FormScreen
      title={TITLE}
      form={form}
      submitLabel={form.watch("isDone") ? "Save and mark done" : "Save"}
    >
      <FormSubject
        icon={TASK_TYPES[task.type].icon}
        title={task.title}
        caption={joinCaption(task.ticket?.unitCode, task.ticket?.partnerName)}
      />
      <TextField
        control={control}
        name="notes"
        label="Note"
        kind="multiline"
        placeholder="What did you find, and what did you do?"
        hint="Only staff see notes and photos."
      />
      {remainingPhotoCount > 0 ? (
        <PhotoField control={control} name="photos" label="Photos" maxCount={remainingPhotoCount} />
      ) : (
        <Text variant="caption" tone="muted" className="py-2">
          This task already has its {LIMITS.photoKeys.maxItems} photos.
        </Text>
      )}
      {isTaskOpen(task) && task.assigneeEmployeeId !== null && (
        <SwitchField
          control={control}
          name="isDone"
          label="The work is finished"
          hint={task.ticket ? "Marks the task done and resolves its ticket" : "Marks the task done"}
        />
      )}
    </FormScreen>
  )
}
