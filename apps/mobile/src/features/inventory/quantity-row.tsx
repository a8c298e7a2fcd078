import type { ComponentProps, ReactNode } from "react"
import { View } from "react-native"
import { Row } from "@/components/ui/row"
import { type Status, Text } from "@/components/ui/text"
import { joinCaption } from "@/lib/text"
import { useIsCompact } from "@/theme/use-is-compact"

type QuantityRowProps = Omit<ComponentProps<typeof Row>, "status" | "trailing"> & {
  quantity: string
  note?: Status
}

/** A row with a quantity over its note at the right, or under the caption in the compact layout. */
export function QuantityRow({ quantity, note, ...rowProps }: QuantityRowProps): ReactNode {
  const isCompact = useIsCompact()
  if (isCompact) {
    return (
      <Row
        {...rowProps}
        status={{ label: joinCaption(quantity, note?.label), tone: note?.tone ?? "default" }}
      />
    )
  }
  return (
    <Row
      {...rowProps}
      trailing={
        <View className="max-w-[45%]">
          <Text variant="bodyStrong" className="text-right">
            {quantity}
          </Text>
          {note && (
            <Text variant="captionStrong" tone={note.tone} className="text-right">
              {note.label}
            </Text>
          )}
        </View>
      }
    />
  )
}
