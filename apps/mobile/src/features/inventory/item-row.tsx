import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useRecordCache } from "@/api/queries"
import type { InventoryItem } from "@/api/schema"
import { IconTile } from "@/components/ui/tile"
import { joinCaption } from "@/lib/text"
import { defineItemQuery } from "./inventory-queries"
import { QuantityRow } from "./quantity-row"
import { formatQuantity, getStockStatus } from "./stock"

export function ItemRow({ item }: { item: InventoryItem }): ReactNode {
  const { navigate } = useNavigation()
  const cacheRecord = useRecordCache()
  const status = item.lowStock || item.archived ? getStockStatus(item) : undefined
  return (
    <QuantityRow
      leading={<IconTile icon="cube-outline" tint={status?.tone} />}
      title={item.name}
      caption={joinCaption(item.sku, item.location)}
      quantity={formatQuantity(item.quantity, item.unit)}
      note={status}
      onPress={() => {
        cacheRecord(defineItemQuery(item.id), item)
        navigate("InventoryItem", { itemId: item.id })
      }}
    />
  )
}
