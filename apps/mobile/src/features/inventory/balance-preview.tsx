import type { ReactNode } from "react"
import type { InventoryItem, MovementType } from "@/api/schema"
import { Banner } from "@/components/ui/banner"
import { Figure } from "@/components/ui/section"
import { formatDecimal } from "@/lib/decimal"
import { quantitySchema } from "./inventory-forms"
import { calculateBalance, formatQuantity } from "./stock"

type BalancePreviewProps = { item: InventoryItem; type: MovementType; quantityText: string }

/** The quantity that a movement would leave, or the current one while there is no valid result. */
export function BalancePreview({ item, type, quantityText }: BalancePreviewProps): ReactNode {
  const quantity = quantitySchema.safeParse(quantityText).data
  const balance = quantity && calculateBalance(item.quantity, type, quantity)
  if (balance) {
    return (
      <Figure
        label={`Goes from ${formatQuantity(item.quantity, item.unit)} to`}
        value={formatDecimal(balance)}
        suffix={item.unit}
        tone="primary"
      />
    )
  }
  return (
    <>
      <Figure label="On hand now" value={formatDecimal(item.quantity)} suffix={item.unit} />
      {balance === null && (
        <Banner
          icon="alert-circle-outline"
          tint="warning"
          title="That is more than is on hand"
          message="If the count is wrong, record an adjustment first."
        />
      )}
    </>
  )
}
