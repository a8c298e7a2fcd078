import { type PropsWithChildren, type ReactNode, useState } from "react"
import { Pressable, View } from "react-native"
import { useAdapters } from "@/adapters/adapters"
import type { MediaFile } from "@/api/schema"
import { useSession } from "@/api/session-context"
import { Icon } from "@/components/ui/icon"
import { Spinner } from "@/components/ui/spinner"
import { Text } from "@/components/ui/text"
import { useToaster } from "@/components/ui/toast"
import { formatFileSize } from "./contract-format"
import { downloadDocument } from "./document-download"

type DocumentLayoutProps = PropsWithChildren<{ name: string; caption: string; hasFailed?: boolean }>

/** A document's name over its caption, followed by `children`. */
export function DocumentLayout({
  name,
  caption,
  hasFailed = false,
  children,
}: DocumentLayoutProps): ReactNode {
  return (
    <View className="min-h-14 flex-row items-center border-b border-border">
      <Icon
        name={hasFailed ? "alert-circle-outline" : "document-text-outline"}
        size={22}
        tone={hasFailed ? "danger" : "primary"}
      />
      <View className="flex-1 px-3 py-2">
        <Text variant="captionStrong">{name}</Text>
        <Text variant="caption" tone={hasFailed ? "danger" : "muted"} aria-live="polite">
          {caption}
        </Text>
      </View>
      {children}
    </View>
  )
}

/** A stored document, which opens in the phone's share sheet. */
export function DocumentRow({ file }: { file: MediaFile }): ReactNode {
  const session = useSession()
  const { documentGateway } = useAdapters()
  const { showError } = useToaster()
  const [isOpening, setIsOpening] = useState(false)

  async function openDocument(): Promise<void> {
    setIsOpening(true)
    await documentGateway
      .openDocument(file, () => downloadDocument(session, file.key))
      .catch(showError)
    setIsOpening(false)
  }

  return (
    <Pressable
      role="button"
      aria-busy={isOpening}
      disabled={isOpening}
      onPress={openDocument}
      className="active:opacity-60"
    >
      <DocumentLayout name={file.name} caption={formatFileSize(file.size)}>
        {isOpening ? <Spinner /> : <Icon name="open-outline" size={20} tone="muted" />}
      </DocumentLayout>
    </Pressable>
  )
}
