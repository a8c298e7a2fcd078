import type { InventoryItem } from "@/api/schema"
import type { OptionSource } from "@/components/ui/select-sheet"
import { joinCaption } from "@/lib/text"
import { defineItemListQuery } from "./inventory-queries"
import { formatQuantity } from "./stock"

export const itemOptions: OptionSource<InventoryItem> = {
  defineQuery: (q) => defineItemListQuery({ q }),
  toOption: ({ id, name, sku, quantity, unit, location }) => ({
    id,
    label: name,
    caption: joinCaption(formatQuantity(quantity, unit), sku, location),
  }),
  emptyState: {
    icon: "cube-outline",
    title: "No items yet",
    message: "Items appear here once an administrator adds them.",
  },
}
