import { cx } from "class-variance-authority"
import { type ReactNode, useState } from "react"
import { Pressable, TextInput, View } from "react-native"
import { DiscardGuard } from "@/components/form/form-screen"
import { PhotoStrip } from "@/components/photos/photo-strip"
import { usePhotoPicker } from "@/components/photos/use-photo-picker"
import { IconButton } from "@/components/ui/button"
import { Icon } from "@/components/ui/icon"
import { ScreenFooter } from "@/components/ui/screen"
import { Spinner } from "@/components/ui/spinner"
import { Text } from "@/components/ui/text"
import { useToaster } from "@/components/ui/toast"
import type { Photo } from "@/offline/photo"
import { useEnqueue } from "@/offline/use-queue"
import { usePalette } from "@/theme/use-palette"
import { getLengthError } from "./message-text"
import { useMessageDraft } from "./use-message-draft"

type MessageComposerProps = { conversationId: string; title: string }

export function MessageComposer({ conversationId, title }: MessageComposerProps): ReactNode {
  const draft = useMessageDraft(conversationId)
  const [photos, setPhotos] = useState<Photo[]>([])
  const picker = usePhotoPicker(1, setPhotos)
  const enqueueWrite = useEnqueue()
  const { showError } = useToaster()
  const palette = usePalette()
  const text = draft.text.trim()
  const lengthError = getLengthError(text)
  const canSend = (text !== "" || photos.length > 0) && !lengthError && !picker.isImporting

  async function sendMessage(): Promise<void> {
    // Clearing first keeps what is typed during the write, and makes a second tap send nothing.
    draft.setText("")
    setPhotos([])
    try {
      await enqueueWrite({
        kind: "createMessage",
        recordId: conversationId,
        title,
        text,
        payload: { text },
        photos,
      })
    } catch (error) {
      draft.setText((typedText) => draft.text + typedText)
      setPhotos(photos)
      showError(error)
    }
  }

  return (
    <ScreenFooter>
      <PhotoStrip photos={photos} onRemove={() => setPhotos([])} />
      {lengthError && (
        <Text role="alert" variant="caption" tone="danger">
          {lengthError}
        </Text>
      )}
      <View className="flex-row items-end">
        {photos.length === 0 && (
          <View className="-ml-3 h-12 w-12 justify-center">
            {picker.isImporting ? (
              <Spinner />
            ) : (
              <IconButton
                icon="image-outline"
                tone="primary"
                label="Add photo"
                onPress={picker.openPicker}
              />
            )}
          </View>
        )}
        <TextInput
          aria-label="Message"
          placeholder="Message"
          multiline
          value={draft.text}
          onChangeText={draft.setText}
          placeholderTextColor={palette.foregroundMuted}
          cursorColor={palette.primary}
          className="max-h-[136px] min-h-12 min-w-0 flex-1 rounded-[24px] bg-surface px-4 py-[13px] font-medium text-[16px] text-foreground"
        />
        <Pressable
          role="button"
          aria-label="Send"
          disabled={!canSend}
          onPress={sendMessage}
          className={cx(
            "ml-3 h-12 w-12 items-center justify-center rounded-full active:opacity-80",
            canSend ? "bg-primary" : "bg-primary-surface",
          )}
        >
          <Icon name="arrow-up" tone={canSend ? "onPrimary" : "muted"} />
        </Pressable>
      </View>
      {picker.sheet}
      <DiscardGuard hasUnsavedChanges={photos.length > 0 || draft.isUnsaved} />
    </ScreenFooter>
  )
}
