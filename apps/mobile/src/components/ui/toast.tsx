import * as Haptics from "expo-haptics"
import { type PropsWithChildren, type ReactNode, useEffect, useMemo, useState } from "react"
import { AccessibilityInfo, Pressable, View } from "react-native"
import Animated, { FadeInUp } from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { getErrorMessage } from "@/api/errors"
import { createRequiredContext } from "@/lib/required-context"
import { joinCaption } from "@/lib/text"
import type { IconName } from "./icon"
import { Text } from "./text"
import { IconTile, type Tint } from "./tile"

const CONFIRMATION_DURATION_MS = 2_500
const DEFAULT_DURATION_MS = 5_000

type ToastContent = {
  icon: IconName
  tint: Tint
  title: string
  message?: string
  durationMs?: number
  onPress?: () => void
}

export type Toaster = {
  showToast: (content: ToastContent) => void
  /** Confirms a finished action, with one haptic. */
  showConfirmation: (title: string) => void
  showError: (error: unknown) => void
}

const [ToasterContext, useToaster] = createRequiredContext<Toaster>("ToasterContext")

export { useToaster }

function Toast({
  content,
  onDismiss,
}: {
  content: ToastContent
  onDismiss: () => void
}): ReactNode {
  const { top } = useSafeAreaInsets()
  const { onPress } = content
  const body = (
    <View
      role="status"
      className="flex-row items-center gap-3 rounded-button border border-border-input bg-background p-2 pr-4"
    >
      <IconTile icon={content.icon} tint={content.tint} />
      <View className="flex-1">
        <Text variant="bodyStrong">{content.title}</Text>
        {content.message ? (
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {content.message}
          </Text>
        ) : null}
      </View>
    </View>
  )
  return (
    // A toast without an action lets touches through to the header under it.
    <View
      testID="toast"
      className="absolute inset-x-3"
      style={{ top: top + 4, pointerEvents: onPress ? "auto" : "none" }}
    >
      <Animated.View entering={FadeInUp.duration(180)}>
        {onPress ? (
          <Pressable
            role="button"
            onPress={() => {
              onDismiss()
              onPress()
            }}
          >
            {body}
          </Pressable>
        ) : (
          body
        )}
      </Animated.View>
    </View>
  )
}

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [content, setContent] = useState<ToastContent | null>(null)

  const toaster = useMemo<Toaster>(
    () => ({
      showToast: setContent,
      showConfirmation(title) {
        void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)
        setContent({
          icon: "checkmark",
          tint: "success",
          title,
          durationMs: CONFIRMATION_DURATION_MS,
        })
      },
      showError: (error) =>
        setContent({ icon: "alert", tint: "danger", title: getErrorMessage(error) }),
    }),
    [],
  )

  useEffect(() => {
    if (!content) return
    AccessibilityInfo.announceForAccessibility(joinCaption(content.title, content.message))
    const timer = setTimeout(() => setContent(null), content.durationMs ?? DEFAULT_DURATION_MS)
    return () => clearTimeout(timer)
  }, [content])

  return (
    <ToasterContext value={toaster}>
      {children}
      {content && (
        <Toast key={content.title} content={content} onDismiss={() => setContent(null)} />
      )}
    </ToasterContext>
  )
}
