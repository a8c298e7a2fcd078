import { zodResolver } from "@hookform/resolvers/zod"
import { useEffect, useEffectEvent, useRef, useState } from "react"
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
  useForm,
} from "react-hook-form"
import type { z } from "zod"
import { ApiError, getErrorMessage, hasCode } from "@/api/errors"
import { useToaster } from "@/components/ui/toast"

const VERSION_CONFLICT_MESSAGE =
  "Someone else changed this meanwhile. The form now shows their changes with yours. Check it and save again."

type AppFormOptions<Input extends FieldValues, Output, Result> = {
  schema: z.ZodType<Output, Input>
  /** An edit form includes the record's `version`, so that it sends the version that it showed. */
  defaultValues: NoInfer<Input>
  saveValues: (values: Output) => Promise<Result>
  confirmation?: string | ((result: Result) => string)
  /** Runs once the form may be left without a question. */
  onSaved?: (result: Result) => void
  /** Maps a server field name or problem code to the form field that shows its message. */
  errorFields?: Record<string, Path<NoInfer<Input>>>
}

export type FormSubmission = {
  submitForm: () => void
  isSubmitting: boolean
  hasUnsavedChanges: boolean
  /** A failure that belongs to no field. */
  errorMessage: string | undefined
  /** Increases with every refused attempt. */
  failureCount: number
}

export type AppForm<Input extends FieldValues, Output = Input> = UseFormReturn<
  Input,
  unknown,
  Output
> &
  FormSubmission

/** Form state with validation, single submission, and server errors at their fields. */
export function useAppForm<Input extends FieldValues, Output, Result>({
  schema,
  defaultValues,
  saveValues,
  confirmation,
  onSaved,
  errorFields = {},
}: AppFormOptions<Input, Output, Result>): AppForm<Input, Output> {
  const [formError, setFormError] = useState<unknown>()
  const [failureCount, setFailureCount] = useState(0)
  const [saved, setSaved] = useState<{ result: Result }>()
  const isLocked = useRef(false)
  const { showConfirmation } = useToaster()
  const hasVersionConflict = hasCode(formError, "version_conflict")

  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: defaultValues as DefaultValues<Input>,
    // After a conflict the refetched record fills every field that the user has not changed.
    values: hasVersionConflict ? defaultValues : undefined,
    resetOptions: { keepDirtyValues: true },
    shouldFocusError: false,
  })
  const { dirtyFields, isDirty, isSubmitting } = form.formState

  const completeSave = useEffectEvent((result: Result) => {
    if (confirmation)
      showConfirmation(typeof confirmation === "string" ? confirmation : confirmation(result))
    onSaved?.(result)
  })
  useEffect(() => {
    if (saved) completeSave(saved.result)
  }, [saved])

  function recordFailure(): void {
    isLocked.current = false
    setFailureCount((count) => count + 1)
  }

  /** Shows each message at its field, and reports whether every message has one. */
  function showFieldErrors({ problem }: ApiError): boolean {
    const errors = problem.errors?.length
      ? problem.errors
      : [{ field: problem.code, message: problem.title }]
    const matches = errors
      .map(({ field, message }) => ({
        name: errorFields[field] ?? (field.split(".")[0] as Path<Input>),
        message,
      }))
      .filter(({ name }) => name in defaultValues)
    for (const { name, message } of matches) form.setError(name, { message })
    return matches.length === errors.length
  }

  async function submitValues(values: Output): Promise<void> {
    setFormError(undefined)
    try {
      setSaved({ result: await saveValues(values) })
    } catch (error) {
      if (!(error instanceof ApiError && showFieldErrors(error))) setFormError(error)
      recordFailure()
    }
  }

  function submitForm(): void {
    if (isLocked.current) return
    isLocked.current = true
    void form.handleSubmit(submitValues, recordFailure)()
  }

  const errorMessage = formError ? getErrorMessage(formError) : undefined
  return {
    ...form,
    submitForm,
    isSubmitting,
    // Reading dirtyFields subscribes to it, which keepDirtyValues requires.
    hasUnsavedChanges: !saved && (isDirty || Object.keys(dirtyFields).length > 0),
    errorMessage: hasVersionConflict ? VERSION_CONFLICT_MESSAGE : errorMessage,
    failureCount,
  }
}
