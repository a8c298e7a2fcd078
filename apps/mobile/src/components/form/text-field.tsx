import { cx } from "class-variance-authority"
import { type ReactNode, useEffect, useRef, useState } from "react"
import { type FieldValues, useController } from "react-hook-form"
import { TextInput, type TextInputProps, View } from "react-native"
import { IconButton } from "@/components/ui/button"
import { Text } from "@/components/ui/text"
import { usePalette } from "@/theme/use-palette"
import { FieldFrame, type FieldProps, Underline } from "./field-frame"
import { focusNextInput, useFieldRegistry } from "./field-registry"

const VERBATIM = { autoCapitalize: "none", autoCorrect: false } as const

/** The keyboard and autofill settings for each kind of text. */
const INPUT_KINDS = {
  text: {},
  multiline: {
    multiline: true,
    enterKeyHint: "enter",
    submitBehavior: "newline",
    scrollEnabled: false,
    textAlignVertical: "top",
  },
  name: { autoCapitalize: "words", autoCorrect: false },
  code: { autoCapitalize: "characters", autoCorrect: false },
  email: { ...VERBATIM, inputMode: "email", autoComplete: "email" },
  phone: { inputMode: "tel", autoComplete: "tel" },
  integer: { inputMode: "numeric" },
  decimal: { inputMode: "decimal" },
  password: { ...VERBATIM, autoComplete: "current-password" },
  newPassword: { ...VERBATIM, autoComplete: "new-password" },
} satisfies Record<string, TextInputProps>

type TextFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output, string> & {
  kind?: keyof typeof INPUT_KINDS
  placeholder?: string
  /** A unit shown after the text. */
  suffix?: string
  autoFocus?: boolean
  /** Makes the return key submit, instead of moving to the next field. */
  onSubmit?: () => void
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  kind = "text",
  placeholder,
  suffix,
  autoFocus,
  onSubmit,
}: TextFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name })
  const registry = useFieldRegistry()
  const inputRef = useRef<TextInput>(null)
  const [isFocused, setIsFocused] = useState(false)
  const [isRevealed, setIsRevealed] = useState(false)
  const palette = usePalette()
  const isPassword = kind === "password" || kind === "newPassword"
  const isMultiline = kind === "multiline"

  useEffect(() => {
    registry.textInputs.add(inputRef)
    return () => void registry.textInputs.delete(inputRef)
  }, [registry])

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <Underline isActive={isFocused} isInvalid={fieldState.invalid}>
        <TextInput
          ref={inputRef}
          aria-label={label}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false)
            field.onBlur()
          }}
          onSubmitEditing={
            isMultiline ? undefined : (onSubmit ?? (() => focusNextInput(registry, inputRef)))
          }
          enterKeyHint={onSubmit ? "done" : "next"}
          submitBehavior={onSubmit ? "blurAndSubmit" : "submit"}
          secureTextEntry={isPassword && !isRevealed}
          placeholder={placeholder}
          placeholderTextColor={palette.foregroundMuted}
          cursorColor={palette.primary}
          autoFocus={autoFocus}
          // A line height shifts single-line text off center on iOS.
          className={cx(
            "min-w-0 flex-1 px-0 py-3 font-medium text-foreground",
            isMultiline ? "min-h-[68px] text-body" : "min-h-12 text-[16px]",
          )}
          {...INPUT_KINDS[kind]}
        />
        {suffix ? <Text tone="muted">{suffix}</Text> : null}
        {isPassword && (
          <View className="-mr-3">
            <IconButton
              icon={isRevealed ? "eye-off-outline" : "eye-outline"}
              label={isRevealed ? "Hide characters" : "Show characters"}
              tone="muted"
              onPress={() => setIsRevealed(!isRevealed)}
            />
          </View>
        )}
      </Underline>
    </FieldFrame>
  )
}
