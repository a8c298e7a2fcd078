import { type PropsWithChildren, type ReactNode, useEffect } from "react"
import { useWindowDimensions, View } from "react-native"
import { Gesture, GestureDetector } from "react-native-gesture-handler"
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"

const MAX_SCALE = 5
const DOUBLE_TAP_SCALE = 2.5
/** How far ahead a swipe's velocity is projected to choose the page. */
const SWIPE_PROJECTION_SECONDS = 0.2
const NO_ZOOM = { scale: 1, x: 0, y: 0 }

type Zoom = typeof NO_ZOOM

type ZoomPageProps = PropsWithChildren<{
  zoom: SharedValue<Zoom>
  isCurrent: boolean
  width: number
}>

function ZoomPage({ zoom, isCurrent, width, children }: ZoomPageProps): ReactNode {
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = isCurrent ? zoom.get() : NO_ZOOM
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] }
  })
  return (
    <View aria-hidden={!isCurrent} className="overflow-hidden" style={{ width }}>
      <Animated.View testID="zoom-page" style={[{ flex: 1 }, zoomStyle]}>
        {children}
      </Animated.View>
    </View>
  )
}

type ZoomPagerProps<Item> = {
  items: Item[]
  index: number
  onIndexChange: (index: number) => void
  renderItem: (item: Item) => ReactNode
}

/** Full-width pages. A drag turns the page, or moves it while it is zoomed in. */
export function ZoomPager<Item>({
  items,
  index,
  onIndexChange,
  renderItem,
}: ZoomPagerProps<Item>): ReactNode {
  const { width } = useWindowDimensions()
  const height = useSharedValue(0)
  const zoom = useSharedValue(NO_ZOOM)
  const pagerOffset = useSharedValue(-index * width)
  const lastIndex = items.length - 1

  useEffect(() => {
    zoom.set(NO_ZOOM)
    pagerOffset.set(withTiming(-index * width))
  }, [index, width, zoom, pagerOffset])

  const clampZoom = ({ scale, x, y }: Zoom): Zoom => {
    "worklet"
    const maxX = (width * (scale - 1)) / 2
    const maxY = (height.get() * (scale - 1)) / 2
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) }
  }

  /** Returns the zoom at `scale` that keeps the content under the focal point in place. */
  const getZoomAround = (scale: number, focalX: number, focalY: number): Zoom => {
    "worklet"
    const { x, y, scale: previousScale } = zoom.get()
    const growth = scale / previousScale - 1
    return clampZoom({
      scale,
      x: x - (focalX - width / 2 - x) * growth,
      y: y - (focalY - height.get() / 2 - y) * growth,
    })
  }

  const pinch = Gesture.Pinch()
    .withTestId("pager-pinch")
    .onChange(({ scaleChange, focalX, focalY }) => {
      zoom.set(getZoomAround(clamp(zoom.get().scale * scaleChange, 1, MAX_SCALE), focalX, focalY))
    })

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd(({ x, y }) => {
      zoom.set(
        withTiming(zoom.get().scale > 1 ? { ...NO_ZOOM } : getZoomAround(DOUBLE_TAP_SCALE, x, y)),
      )
    })

  const pan = Gesture.Pan()
    .withTestId("pager-pan")
    .averageTouches(true)
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      const { scale, x, y } = zoom.get()
      if (scale > 1) zoom.set(clampZoom({ scale, x: x + changeX, y: y + changeY }))
      else if (numberOfPointers === 1) pagerOffset.set(pagerOffset.get() + changeX)
    })
    .onEnd(({ velocityX }) => {
      const distance = pagerOffset.get() + index * width + velocityX * SWIPE_PROJECTION_SECONDS
      const isPageTurn = zoom.get().scale === 1 && Math.abs(distance) > width / 3
      const nextIndex = isPageTurn ? clamp(index - Math.sign(distance), 0, lastIndex) : index
      pagerOffset.set(withTiming(-nextIndex * width))
      scheduleOnRN(onIndexChange, nextIndex)
    })

  const pagerStyle = useAnimatedStyle(() => ({ transform: [{ translateX: pagerOffset.get() }] }))

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        className="flex-1 overflow-hidden"
        onLayout={({ nativeEvent }) => height.set(nativeEvent.layout.height)}
      >
        <Animated.View
          style={[{ flex: 1, flexDirection: "row", width: width * items.length }, pagerStyle]}
        >
          {items.map((item, itemIndex) => (
            // biome-ignore lint/suspicious/noArrayIndexKey: pages are never reordered.
            <ZoomPage key={itemIndex} zoom={zoom} isCurrent={itemIndex === index} width={width}>
              {renderItem(item)}
            </ZoomPage>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  )
}
