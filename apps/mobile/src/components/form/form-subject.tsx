import type { ReactNode } from "react"
import { View } from "react-native"
import type { IconName } from "@/components/ui/icon"
import { Row } from "@/components/ui/row"
import { IconTile } from "@/components/ui/tile"

type FormSubjectProps = { icon: IconName; title: string; caption?: string }

/** Names the record that a form acts on. */
export function FormSubject({ icon, title, caption }: FormSubjectProps): ReactNode {
  return (
    <View className="mb-2">
      <Row leading={<IconTile icon={icon} />} title={title} caption={caption} />
    </View>
  )
}
