import { FlatList } from "react-native"

export function UnvirtualizedList({ maintainVisibleContentPosition: _flashListSetting, ...props }) {
  return <FlatList {...props} initialNumToRender={Number.MAX_SAFE_INTEGER} />
}
