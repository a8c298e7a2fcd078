import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs"
import { useNavigation } from "@react-navigation/native"
import { cx } from "class-variance-authority"
import { type PropsWithChildren, type ReactNode, useContext } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { IconButton, TextButton } from "./button"
import { Text } from "./text"

/** Above this scale a title and a text button do not fit in one row. */
const MAX_HEADER_FONT_SCALE = 1.4
const CONTENT_END_PADDING = 24
const FOOTER_PADDING = 12

function useIsTabScreen(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined
}

/** Returns the padding that keeps the end of scrolling content clear of the home indicator. */
export function useContentEndPadding(): number {
  const { bottom } = useSafeAreaInsets()
  return CONTENT_END_PADDING + (useIsTabScreen() ? 0 : bottom)
}

type ScreenProps = PropsWithChildren<{
  title: string
  /** Shows Close instead of Back. */
  isModal?: boolean
  /** IconButtons or a HeaderTextButton. */
  actions?: ReactNode
  footer?: ReactNode
}>

/** A page with its header: a large title in a tab, and a way back anywhere else. */
export function Screen({
  title,
  isModal = false,
  actions,
  footer,
  children,
}: ScreenProps): ReactNode {
  const navigation = useNavigation()
  const { top } = useSafeAreaInsets()
  const isTabScreen = useIsTabScreen()
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: top }}>
      <View
        className={cx("min-h-14 flex-row items-center pr-2.5", isTabScreen ? "pl-page" : "pl-2.5")}
      >
        {!isTabScreen && (
          <IconButton
            icon={isModal ? "close" : "arrow-back"}
            label={isModal ? "Close" : "Back"}
            onPress={navigation.goBack}
          />
        )}
        <Text
          role="heading"
          variant={isTabScreen ? "title" : "heading"}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          className="flex-1"
        >
          {title}
        </Text>
        {actions}
      </View>
      <View className="flex-1">{children}</View>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </View>
  )
}

/** Pins the screen's main action above the home indicator. */
export function ScreenFooter({ children }: PropsWithChildren): ReactNode {
  const { bottom } = useSafeAreaInsets()
  return (
    <View
      className="gap-2 border-t border-border bg-background px-page"
      style={{ paddingTop: FOOTER_PADDING, paddingBottom: bottom + FOOTER_PADDING }}
    >
      {children}
    </View>
  )
}

export function HeaderTextButton(props: { label: string; onPress: () => void }): ReactNode {
  return (
    <View className="px-3">
      <TextButton {...props} maxFontScale={MAX_HEADER_FONT_SCALE} />
    </View>
  )
}
