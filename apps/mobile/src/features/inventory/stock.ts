import type { InventoryItem, MovementType } from "@/api/schema"
import type { IconName } from "@/components/ui/icon"
import type { Tint } from "@/components/ui/tile"
import { formatDecimal } from "@/lib/decimal"
import { includesText, joinCaption } from "@/lib/text"
import type { ItemFilter } from "./inventory-queries"

/** The decimal places of the API's Decimal schema. */
export const QUANTITY_SCALE = 6

type MovementPresentation = {
  label: string
  icon: IconName
  tint: Tint
  hint: string
  reasonPlaceholder: string
}

export const MOVEMENT_TYPES: Record<MovementType, MovementPresentation> = {
  receipt: {
    label: "Receipt",
    icon: "arrow-down",
    tint: "success",
    hint: "Adds stock that came in.",
    reasonPlaceholder: "Which order or delivery?",
  },
  issue: {
    label: "Issue",
    icon: "arrow-up",
    tint: "primary",
    hint: "Takes out stock that was used.",
    reasonPlaceholder: "What is it for?",
  },
  adjustment: {
    label: "Adjustment",
    icon: "swap-vertical",
    tint: "warning",
    hint: "Sets the stock to what you counted.",
    reasonPlaceholder: "Why did you count?",
  },
}

export function getStockStatus({ archived, lowStock, quantity }: InventoryItem): {
  label: string
  tone: Tint
} {
  if (archived) return { label: "Archived", tone: "muted" }
  if (quantity === "0") return { label: "Out of stock", tone: "danger" }
  return lowStock ? { label: "Low stock", tone: "warning" } : { label: "In stock", tone: "success" }
}

export function formatQuantity(quantity: string, unit: string): string {
  return `${formatDecimal(quantity)} ${unit}`
}

/** Formats a signed API decimal as "+12", "−3" or "0". */
export function formatChange(change: string): string {
  if (change === "0") return change
  return change.startsWith("-") ? `−${formatDecimal(change.slice(1))}` : `+${formatDecimal(change)}`
}

function toScaledInteger(value: string): bigint {
  const [whole, fraction = ""] = value.split(".")
  return BigInt(`${whole}${fraction.padEnd(QUANTITY_SCALE, "0")}`)
}

function fromScaledInteger(value: bigint): string {
  const digits = value.toString().padStart(QUANTITY_SCALE + 1, "0")
  const whole = digits.slice(0, -QUANTITY_SCALE)
  const fraction = digits.slice(-QUANTITY_SCALE).replace(/0+$/, "")
  return fraction ? `${whole}.${fraction}` : whole
}

/** Returns the exact quantity after a movement, or null when it would be negative. */
export function calculateBalance(
  currentQuantity: string,
  type: MovementType,
  quantity: string,
): string | null {
  if (type === "adjustment") return quantity
  const change = type === "receipt" ? toScaledInteger(quantity) : -toScaledInteger(quantity)
  const balance = toScaledInteger(currentQuantity) + change
  return balance < 0 ? null : fromScaledInteger(balance)
}

/** Applies a list's filter on the phone, to cached items. */
export function matchesItemFilter(
  item: InventoryItem,
  { lowStock, archived = false, q = "" }: ItemFilter,
): boolean {
  if (item.archived !== archived) return false
  if (lowStock && !item.lowStock) return false
  return includesText(joinCaption(item.name, item.sku, item.location), q)
}
