import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet"
import { Portal } from "@rn-primitives/portal"
import { type PropsWithChildren, type ReactNode, useEffect, useId, useRef, useState } from "react"
import { BackHandler, Keyboard, Platform, View } from "react-native"
import { useKeyboardState } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import type { Disclosure } from "@/lib/use-disclosure"
import { RADII } from "@/theme/tokens"
import { usePalette } from "@/theme/use-palette"
import { IconButton } from "./button"
import { useSheetRegistration } from "./sheet-host"
import { Text } from "./text"
import { useCloseOnBlur } from "./use-close-on-blur"

const ANIMATION = { duration: 220 }
const FULL_HEIGHT = ["94%"]

export type SheetDisclosure = Pick<Disclosure, "isOpen" | "close">

type SheetProps = PropsWithChildren<{ disclosure: SheetDisclosure; title: string }>

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.55}
      accessibilityLabel="Dismiss"
    />
  )
}

function Handle(): ReactNode {
  return <View className="my-2.5 h-1 w-10 self-center rounded-full bg-border-input" />
}

/** Ends the list of a full-height sheet above the keyboard. */
function KeyboardSpacer(): ReactNode {
  const height = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0))
  return <View style={{ height }} />
}

export function SheetHeader({ disclosure, title }: Omit<SheetProps, "children">): ReactNode {
  return (
    <View className="flex-row items-center pl-page pr-2.5">
      <Text role="heading" variant="heading" className="flex-1 py-2">
        {title}
      </Text>
      <IconButton icon="close" label="Close" tone="muted" onPress={disclosure.close} />
    </View>
  )
}

/**
 * The animated surface of a sheet. Children render in the SheetHost, outside the screen's
 * navigation context, so the sheet's owner calls the query hooks.
 */
export function SheetSurface({
  disclosure: { isOpen, close },
  title,
  isFullHeight = false,
  children,
}: SheetProps & { isFullHeight?: boolean }): ReactNode {
  const portalName = useId()
  const sheetRef = useRef<BottomSheet>(null)
  const [isMounted, setIsMounted] = useState(false)
  const { top } = useSafeAreaInsets()
  const palette = usePalette()
  useCloseOnBlur(isOpen, close)
  useSheetRegistration(isOpen)

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss()
      sheetRef.current?.expand()
      setIsMounted(true)
      return
    }
    if (!sheetRef.current) return setIsMounted(false)
    sheetRef.current.close()
    const timer = setTimeout(() => setIsMounted(false), ANIMATION.duration)
    return () => clearTimeout(timer)
  }, [isOpen])

  useEffect(() => {
    if (!isOpen || Platform.OS !== "android") return
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      close()
      return true
    })
    return () => subscription.remove()
  }, [isOpen, close])

  if (!isMounted) return null
  return (
    <Portal name={portalName}>
      <View
        // PortalHost renders an array. Without a key, a sheet opened from another inherits its closed state.
        key={portalName}
        role="dialog"
        aria-label={title}
        aria-modal={isOpen}
        // A native View ignores aria-modal.
        accessibilityViewIsModal={isOpen}
        aria-hidden={!isOpen}
        onAccessibilityEscape={close}
        className="absolute inset-0 overflow-hidden"
      >
        <BottomSheet
          ref={sheetRef}
          onClose={close}
          snapPoints={isFullHeight ? FULL_HEIGHT : undefined}
          enableDynamicSizing={!isFullHeight}
          enablePanDownToClose
          topInset={top}
          animationConfigs={ANIMATION}
          backdropComponent={Backdrop}
          handleComponent={Handle}
          backgroundComponent={null}
          style={{
            backgroundColor: palette.background,
            borderTopLeftRadius: RADII.sheet,
            borderTopRightRadius: RADII.sheet,
          }}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
        >
          {children}
          {isFullHeight && <KeyboardSpacer />}
        </BottomSheet>
      </View>
    </Portal>
  )
}

/** A bottom sheet as tall as its content. */
export function Sheet({ disclosure, title, children }: SheetProps): ReactNode {
  const { bottom } = useSafeAreaInsets()
  return (
    <SheetSurface disclosure={disclosure} title={title}>
      <BottomSheetScrollView>
        <SheetHeader disclosure={disclosure} title={title} />
        <View className="px-page pb-4" style={{ marginBottom: bottom }}>
          {children}
        </View>
      </BottomSheetScrollView>
    </SheetSurface>
  )
}
