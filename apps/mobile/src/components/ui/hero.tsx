import { Image } from "expo-image"
import { type PropsWithChildren, type ReactNode, useState } from "react"
import { type ScrollViewProps, useWindowDimensions, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { useThemeName } from "@/theme/use-palette"
import heroDark from "../../../assets/hero-dark.png"
import heroLight from "../../../assets/hero-light.png"

const ARTWORK = { light: heroLight, dark: heroDark }
const ARTWORK_ASPECT_RATIO = 390 / 330
const MAX_ARTWORK_HEIGHT = 420
const SCROLL_THRESHOLD = 16
/** The share of the artwork's height that shows buildings, which content stays above. */
const SKYLINE_FRACTION = 0.3

/** The artwork at the top of Home and sign-in. It grows upwards when its content needs room. */
export function Hero({ children }: PropsWithChildren): ReactNode {
  const { top } = useSafeAreaInsets()
  const height = Math.min(useWindowDimensions().width / ARTWORK_ASPECT_RATIO, MAX_ARTWORK_HEIGHT)
  const source = ARTWORK[useThemeName()]
  return (
    <View
      className="bg-hero-background"
      style={{ minHeight: height, paddingTop: top, paddingBottom: height * SKYLINE_FRACTION }}
    >
      <View aria-hidden className="absolute inset-x-0 bottom-0">
        <Image source={source} contentPosition="bottom" accessibilityLabel="" style={{ height }} />
      </View>
      {children}
    </View>
  )
}

type HeroScreenProps = { children: (onScroll: ScrollViewProps["onScroll"]) => ReactNode }

/** A page whose artwork reaches under the status bar; the bar gets a background once the page scrolls. */
export function HeroScreen({ children }: HeroScreenProps): ReactNode {
  const { top } = useSafeAreaInsets()
  const [isScrolled, setIsScrolled] = useState(false)
  return (
    <View className="flex-1 bg-background">
      {children(({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > SCROLL_THRESHOLD))}
      {isScrolled && (
        <View className="absolute inset-x-0 top-0 bg-background" style={{ height: top }} />
      )}
    </View>
  )
}
