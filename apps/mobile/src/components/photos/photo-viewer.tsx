import { StatusBar } from "expo-status-bar"
import { type ReactNode, useEffect, useState } from "react"
import { Keyboard, Modal, View } from "react-native"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { IconButton } from "@/components/ui/button"
import { Icon } from "@/components/ui/icon"
import { Spinner } from "@/components/ui/spinner"
import { Text } from "@/components/ui/text"
import { useCloseOnBlur } from "@/components/ui/use-close-on-blur"
import type { Photo } from "@/offline/photo"
import { PALETTES } from "@/theme/tokens"
import { ThemeNameContext } from "@/theme/use-palette"
import { PhotoImage } from "./photo-image"
import { ZoomPager } from "./zoom-pager"

// The viewer is dark in both themes.
const TEXT_STYLE = { color: PALETTES.dark.foreground }

type PhotoViewerProps = { photos: Photo[]; initialIndex?: number; onClose: () => void }

function PhotoPage({ photo }: { photo: Photo }): ReactNode {
  const unavailableNotice = (
    <View className="items-center gap-3 px-page">
      <Icon name="cloud-offline-outline" size={32} tone="muted" />
      <Text className="text-center" style={TEXT_STYLE}>
        This photo is not on this phone yet.
      </Text>
    </View>
  )
  return (
    <View className="flex-1 items-center justify-center" style={{ pointerEvents: "none" }}>
      <PhotoImage
        photo={photo}
        size="original"
        contentFit="contain"
        placeholder={<Spinner tone="muted" />}
        fallback={<PhotoImage photo={photo} contentFit="contain" fallback={unavailableNotice} />}
      />
    </View>
  )
}

/** Shows photos full screen for as long as it is mounted, with swipe, pinch and double tap. */
export function PhotoViewer({ photos, initialIndex = 0, onClose }: PhotoViewerProps): ReactNode {
  const [index, setIndex] = useState(initialIndex)
  const { top, bottom } = useSafeAreaInsets()
  useCloseOnBlur(true, onClose)
  useEffect(() => Keyboard.dismiss(), [])
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label="Photos"
      onRequestClose={onClose}
    >
      <ThemeNameContext value="dark">
        <StatusBar style="light" />
        <GestureHandlerRootView>
          <View
            className="flex-1 bg-black"
            style={{ paddingTop: top, paddingBottom: bottom }}
            onAccessibilityEscape={onClose}
          >
            <View className="min-h-14 flex-row items-center px-2.5">
              <IconButton icon="close" label="Close photo" onPress={onClose} />
            </View>
            <ZoomPager
              items={photos}
              index={index}
              onIndexChange={setIndex}
              renderItem={(photo) => <PhotoPage photo={photo} />}
            />
            <View className="min-h-14 flex-row items-center justify-center gap-4">
              <View className="w-12">
                {index > 0 && (
                  <IconButton
                    icon="chevron-back"
                    label="Previous photo"
                    onPress={() => setIndex(index - 1)}
                  />
                )}
              </View>
              <Text
                variant="bodyStrong"
                aria-live="polite"
                style={TEXT_STYLE}
              >{`${index + 1} of ${photos.length}`}</Text>
              <View className="w-12">
                {index < photos.length - 1 && (
                  <IconButton
                    icon="chevron-forward"
                    label="Next photo"
                    onPress={() => setIndex(index + 1)}
                  />
                )}
              </View>
            </View>
          </View>
        </GestureHandlerRootView>
      </ThemeNameContext>
    </Modal>
  )
}
