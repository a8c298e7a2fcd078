import { cx } from "class-variance-authority"
import { type PropsWithChildren, type ReactNode, useEffect, useRef } from "react"
import type { Control, FieldPathByValue, FieldValues } from "react-hook-form"
import { Pressable, View } from "react-native"
import { Icon, type IconName } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { useIsCompact } from "@/theme/use-is-compact"
import { useFieldRegistry } from "./field-registry"

/** The props of every field: `name` is a path of the form whose value has type `Value`. */
export type FieldProps<Values extends FieldValues, Output, Value> = {
  control: Control<Values, unknown, Output>
  name: FieldPathByValue<Values, Value>
  label: string
  hint?: string
}

type FieldFrameProps = PropsWithChildren<{ label: string; hint?: string; error?: string }>

/** A field's label above it, and its error or hint under it. */
export function FieldFrame({ label, hint, error, children }: FieldFrameProps): ReactNode {
  const { invalidFields } = useFieldRegistry()
  const frameRef = useRef<View>(null)
  const message = error ?? hint

  useEffect(() => {
    if (!error) return
    invalidFields.set(frameRef, `${label}: ${error}`)
    return () => void invalidFields.delete(frameRef)
  }, [label, error, invalidFields])

  return (
    <View ref={frameRef} collapsable={false} className="py-[9px]">
      <Text variant="caption" tone={error ? "danger" : "muted"}>
        {label}
      </Text>
      {children}
      {message ? (
        <Text
          role={error ? "alert" : undefined}
          variant="caption"
          tone={error ? "danger" : "muted"}
          className="mt-1.5"
        >
          {message}
        </Text>
      ) : null}
    </View>
  )
}

type UnderlineProps = PropsWithChildren<{ isActive: boolean; isInvalid: boolean }>

export function Underline({ isActive, isInvalid, children }: UnderlineProps): ReactNode {
  const restingClasses = isActive ? "h-0.5 bg-primary" : "h-px bg-border-input"
  return (
    <View className="min-h-12 flex-row items-center gap-2">
      {children}
      <View
        className={cx(
          "absolute inset-x-0 bottom-0",
          isInvalid ? "h-0.5 bg-danger" : restingClasses,
        )}
      />
    </View>
  )
}

type PickerTriggerProps = {
  label: string
  text: string
  isPlaceholder: boolean
  icon: IconName
  isActive: boolean
  isInvalid: boolean
  onPress: () => void
}

/** An underlined value that opens a picker. */
export function PickerTrigger({
  label,
  text,
  isPlaceholder,
  icon,
  onPress,
  ...underline
}: PickerTriggerProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${text}`}
      onPress={onPress}
      className="active:opacity-60"
    >
      <Underline {...underline}>
        <Text tone={isPlaceholder ? "muted" : "default"} className="flex-1 py-2">
          {text}
        </Text>
        <Icon name={icon} size={20} tone="muted" />
      </Underline>
    </Pressable>
  )
}

/** Two fields side by side, the first one wider; stacked where there is no room. */
export function FieldPair({
  children: [first, second],
}: {
  children: [ReactNode, ReactNode]
}): ReactNode {
  const isCompact = useIsCompact()
  return (
    <View className={isCompact ? "" : "flex-row gap-4"}>
      <View className={isCompact ? "" : "flex-[3]"}>{first}</View>
      <View className={isCompact ? "" : "flex-[2]"}>{second}</View>
    </View>
  )
}
