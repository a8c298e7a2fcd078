import type { ReactNode } from "react"
import { FlatList } from "react-native"

export function UnvirtualizedList({
  maintainVisibleContentPosition: _flashListSetting,
  ...props
}): ReactNode {
  return <FlatList {...props} initialNumToRender={Number.MAX_SAFE_INTEGER} />
}
