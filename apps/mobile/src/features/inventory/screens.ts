import type { ScreenDefinition } from "@/lib/routes"
import { InventoryScreen } from "./inventory-screen"
import { ItemFormScreen } from "./item-form-screen"
import { ItemScreen } from "./item-screen"
import { MovementFormScreen } from "./movement-form-screen"

export const inventoryScreens: ScreenDefinition[] = [
  { name: "Inventory", component: InventoryScreen, roles: ["admin", "employee"] },
  { name: "InventoryItem", component: ItemScreen, roles: ["admin", "employee"] },
  { name: "InventoryItemForm", component: ItemFormScreen, isForm: true, roles: ["admin"] },
  {
    name: "StockMovementForm",
    component: MovementFormScreen,
    isForm: true,
    roles: ["admin", "employee"],
  },
]
