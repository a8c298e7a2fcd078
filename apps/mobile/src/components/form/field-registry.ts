import type { RefObject } from "react"
import type { TextInput, View } from "react-native"
import { createRequiredContext } from "@/lib/required-context"

/** The mounted fields of a form, in mount order. */
export type FieldRegistry = {
  /** The label and error of each invalid field, as a screen reader announces them. */
  invalidFields: Map<RefObject<View | null>, string>
  textInputs: Set<RefObject<TextInput | null>>
}

export const [FieldRegistryContext, useFieldRegistry] =
  createRequiredContext<FieldRegistry>("FieldRegistryContext")

export function createFieldRegistry(): FieldRegistry {
  return { invalidFields: new Map(), textInputs: new Set() }
}

/** Moves focus to the text input after `inputRef`, or closes the keyboard after the last one. */
export function focusNextInput(
  { textInputs }: FieldRegistry,
  inputRef: RefObject<TextInput | null>,
): void {
  const inputRefs = [...textInputs]
  const nextInput = inputRefs[inputRefs.indexOf(inputRef) + 1]?.current
  if (nextInput) nextInput.focus()
  else inputRef.current?.blur()
}

/** Measures the offset of the topmost invalid field inside `content`. */
export async function measureFirstError(
  { invalidFields }: FieldRegistry,
  content: View,
): Promise<number | undefined> {
  const offsets = await Promise.all(
    [...invalidFields.keys()].map(
      (fieldRef) =>
        new Promise<number>((resolve) =>
          fieldRef.current?.measureLayout(content, (_x, y) => resolve(y)),
        ),
    ),
  )
  return offsets.length > 0 ? Math.min(...offsets) : undefined
}
