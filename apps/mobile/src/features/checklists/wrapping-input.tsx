import { cx } from "class-variance-authority"
import { type ReactNode, useState } from "react"
import { TextInput, type TextInputProps } from "react-native"
import { Underline } from "@/components/form/field-frame"
import { usePalette } from "@/theme/use-palette"

type WrappingInputProps = TextInputProps & { isInvalid?: boolean; trailing?: ReactNode }

/** An underlined input that grows with its text, for values that are not form fields of their own. */
export function WrappingInput({
  isInvalid = false,
  trailing,
  className,
  ...inputProps
}: WrappingInputProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false)
  const palette = usePalette()
  return (
    <Underline isActive={isFocused} isInvalid={isInvalid}>
      <TextInput
        multiline
        scrollEnabled={false}
        textAlignVertical="top"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        placeholderTextColor={palette.foregroundMuted}
        cursorColor={palette.primary}
        className={cx("min-w-0 flex-1 px-0 py-3 font-medium text-body text-foreground", className)}
        {...inputProps}
      />
      {trailing}
    </Underline>
  )
}
