import { z } from "zod"
import { INPUT_LIMITS } from "@/api/input-limits.gen"
import type { InventoryItem, MovementType } from "@/api/schema"
import { toDecimalInput } from "@/lib/decimal"
import {
  createDecimalSchema,
  createOptionalDecimalSchema,
  createSelectionSchema,
  createTextSchema,
} from "@/lib/field-schemas"
import { QUANTITY_SCALE } from "./stock"

const ITEM_LIMITS = INPUT_LIMITS.InventoryItemInput

export const quantitySchema = createDecimalSchema(QUANTITY_SCALE)
const optionalQuantitySchema = createOptionalDecimalSchema(QUANTITY_SCALE)

export const movementSchema = z.object({
  itemId: createSelectionSchema("Choose the item."),
  type: z.custom<MovementType>(),
  quantity: quantitySchema,
  reason: createTextSchema(INPUT_LIMITS.StockMovementInput.reason, "Give a reason."),
})

export const itemSchema = z.object({
  name: createTextSchema(ITEM_LIMITS.name, "Give the item a name."),
  sku: createTextSchema(ITEM_LIMITS.sku, "Enter its code."),
  unit: createTextSchema(ITEM_LIMITS.unit, "Enter a unit."),
  location: createTextSchema(ITEM_LIMITS.location),
  quantity: optionalQuantitySchema,
  minQuantity: optionalQuantitySchema,
  version: z.number(),
})

type ItemFormValues = z.input<typeof itemSchema>

export const NEW_ITEM_VALUES: ItemFormValues = {
  name: "",
  sku: "",
  unit: "pcs",
  location: "",
  quantity: "",
  minQuantity: "",
  version: 0,
}

export function toItemFormValues(item: InventoryItem): ItemFormValues {
  const { name, sku, unit, location, minQuantity, version } = item
  return {
    name,
    sku,
    unit,
    location,
    quantity: "",
    minQuantity: toDecimalInput(minQuantity),
    version,
  }
}
