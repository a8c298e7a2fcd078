import type { ReactNode } from "react"
import { View } from "react-native"
import { usePagedQuery, useRecordQuery } from "@/api/queries"
import type { InventoryItem } from "@/api/schema"
import { useCurrentUser } from "@/api/session-context"
import { Button } from "@/components/ui/button"
import { PagedList } from "@/components/ui/paged-list"
import { getVisibleData, QueryFallback } from "@/components/ui/query-states"
import { ValueRow } from "@/components/ui/row"
import { Screen } from "@/components/ui/screen"
import { Figure, RecordHeading, Section } from "@/components/ui/section"
import { formatDecimal } from "@/lib/decimal"
import type { ScreenProps } from "@/lib/routes"
import { defineItemQuery, defineMovementListQuery } from "./inventory-queries"
import { ItemAdminMenu, RestoreItemButton } from "./item-admin-actions"
import { MovementRow } from "./movement-row"
import { formatQuantity, getStockStatus } from "./stock"

function ItemSummary({ item }: { item: InventoryItem }): ReactNode {
  return (
    <>
      <RecordHeading overline={item.sku} title={item.name} statuses={[getStockStatus(item)]} />
      <Figure label="On hand" value={formatDecimal(item.quantity)} suffix={item.unit} />
      <ValueRow label="Minimum" value={formatQuantity(item.minQuantity, item.unit)} />
      <ValueRow label="Location" value={item.location || "Not recorded"} />
      <Section title="History" />
    </>
  )
}

export function ItemScreen({ route, navigation }: ScreenProps<"InventoryItem">): ReactNode {
  const { itemId } = route.params
  const isAdmin = useCurrentUser().role === "admin"
  const itemQuery = useRecordQuery(defineItemQuery(itemId))
  const movementQuery = usePagedQuery(defineMovementListQuery(itemId))
  const item = getVisibleData(itemQuery)
  if (!item) {
    return (
      <Screen title="Item">
        <View className="px-page">
          <QueryFallback query={itemQuery} hasHeading />
        </View>
      </Screen>
    )
  }

  const refetch = (): Promise<unknown> =>
    Promise.all([itemQuery.refetch(), movementQuery.refetch()])
  const footer = item.archived ? (
    isAdmin && <RestoreItemButton item={item} />
  ) : (
    <Button
      label="Record a movement"
      onPress={() => navigation.navigate("StockMovementForm", { itemId })}
    />
  )
  return (
    <Screen title="Item" actions={isAdmin && <ItemAdminMenu item={item} />} footer={footer}>
      <PagedList
        query={{ ...movementQuery, refetch }}
        header={<ItemSummary item={item} />}
        getKey={(movement) => movement.id}
        renderItem={(movement) => <MovementRow movement={movement} />}
        emptyState={{
          icon: "swap-vertical",
          title: "No movements yet",
          message: "Every receipt, issue and count appears here.",
        }}
      />
    </Screen>
  )
}
