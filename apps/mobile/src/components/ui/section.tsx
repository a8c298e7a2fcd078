import { Fragment, type PropsWithChildren, type ReactNode } from "react"
import { View } from "react-native"
import type { Tone } from "@/theme/use-palette"
import { TextButton } from "./button"
import { type Status, Text } from "./text"

type SectionProps = PropsWithChildren<{
  title: string
  action?: { label: string; accessibilityLabel?: string; onPress: () => void }
}>

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <View className="mt-3">
      <View className="min-h-12 flex-row items-center justify-between gap-4">
        <Text role="heading" variant="heading" className="flex-1">
          {title}
        </Text>
        {action && <TextButton {...action} />}
      </View>
      {children}
    </View>
  )
}

type RecordHeadingProps = { overline?: string; title: string; statuses?: Status[] }

/** The top of a detail screen: context, the record's name, and its state. */
export function RecordHeading({ overline, title, statuses = [] }: RecordHeadingProps): ReactNode {
  return (
    <View className="pb-3 pt-2">
      {overline ? (
        <Text variant="caption" tone="muted">
          {overline}
        </Text>
      ) : null}
      <Text role="heading" variant="title">
        {title}
      </Text>
      {statuses.length > 0 && (
        <Text variant="bodyStrong" tone="muted">
          {statuses.map((status, index) => (
            <Fragment key={status.label}>
              {index > 0 && " · "}
              <Text variant="bodyStrong" tone={status.tone}>
                {status.label}
              </Text>
            </Fragment>
          ))}
        </Text>
      )}
    </View>
  )
}

type FigureProps = { label: string; value: string; suffix?: string; tone?: Tone }

const MAX_DISPLAY_LENGTH = 10

/** The one prominent number of a screen. */
export function Figure({ label, value, suffix, tone }: FigureProps): ReactNode {
  return (
    <View accessible className="py-3">
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Text
          variant={value.length > MAX_DISPLAY_LENGTH ? "title" : "display"}
          tone={tone}
          className="shrink"
        >
          {value}
        </Text>
        {suffix ? (
          <Text variant="heading" tone="muted" className="shrink">
            {suffix}
          </Text>
        ) : null}
      </View>
    </View>
  )
}
