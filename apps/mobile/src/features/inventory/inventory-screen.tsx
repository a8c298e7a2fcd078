import { type ReactNode, useState } from "react"
import type { InventoryItemCounts } from "@/api/schema"
import { useCurrentUser } from "@/api/session-context"
import { IconButton } from "@/components/ui/button"
import type { EmptyStateProps } from "@/components/ui/empty-state"
import { PagedList } from "@/components/ui/paged-list"
import { Screen } from "@/components/ui/screen"
import { SearchField, useSearch } from "@/components/ui/search-field"
import { type TabOption, Tabs } from "@/components/ui/tabs"
import { useCountedList } from "@/components/ui/use-counted-list"
import { useFilteredList } from "@/components/ui/use-filtered-list"
import type { ScreenProps } from "@/lib/routes"
import { defineItemCountsQuery, defineItemListQuery, type ItemFilter } from "./inventory-queries"
import { ItemRow } from "./item-row"
import { matchesItemFilter } from "./stock"

type InventoryTab = keyof InventoryItemCounts

const EMPLOYEE_TABS: TabOption<InventoryTab>[] = [
  { value: "current", label: "All" },
  { value: "lowStock", label: "Low stock" },
]
const ADMIN_TABS: TabOption<InventoryTab>[] = [
  ...EMPLOYEE_TABS,
  { value: "archived", label: "Archived" },
]

const FILTERS: Record<InventoryTab, ItemFilter> = {
  current: {},
  lowStock: { lowStock: true },
  archived: { archived: true },
}

const EMPTY_STATES: Record<InventoryTab, EmptyStateProps> = {
  current: {
    icon: "cube-outline",
    title: "No items yet",
    message: "The center’s supplies and spare parts appear here.",
  },
  lowStock: {
    icon: "checkmark",
    tint: "success",
    title: "Nothing is running low",
    message: "Items appear here when they reach their minimum.",
  },
  archived: {
    icon: "archive-outline",
    tint: "muted",
    title: "No archived items",
    message: "Items you no longer stock keep their history here.",
  },
}

export function InventoryScreen({ route, navigation }: ScreenProps<"Inventory">): ReactNode {
  const isAdmin = useCurrentUser().role === "admin"
  const [tab, setTab] = useState<InventoryTab>(route.params?.lowStock ? "lowStock" : "current")
  const search = useSearch()
  const filter = { ...FILTERS[tab], q: search.term }
  const { query, counts } = useCountedList(
    useFilteredList(defineItemListQuery(filter), defineItemListQuery({}), (item) =>
      matchesItemFilter(item, filter),
    ),
    defineItemCountsQuery({ q: search.term }),
  )
  const openForm = (): void => navigation.navigate("InventoryItemForm")
  const action = isAdmin && tab === "current" ? { label: "New item", onPress: openForm } : undefined
  return (
    <Screen
      title="Inventory"
      actions={isAdmin && <IconButton icon="add" label="Add item" onPress={openForm} />}
    >
      <PagedList
        query={query}
        filters={
          <>
            <SearchField search={search} placeholder="Name, SKU or location" />
            <Tabs
              options={isAdmin ? ADMIN_TABS : EMPLOYEE_TABS}
              counts={counts}
              value={tab}
              onChange={setTab}
            />
          </>
        }
        getKey={(item) => item.id}
        renderItem={(item) => <ItemRow item={item} />}
        activeFilter={search.activeFilter}
        emptyState={{ ...EMPTY_STATES[tab], action }}
      />
    </Screen>
  )
}
