import { useWindowDimensions } from "react-native"

const COMPACT_WIDTH = 340

/** Reports whether a narrow screen or large text leaves no room for side-by-side content. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale < COMPACT_WIDTH
}
