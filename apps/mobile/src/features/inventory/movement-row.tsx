import type { ReactNode } from "react"
import type { StockMovement } from "@/api/schema"
import { useCurrentCenter } from "@/api/session-context"
import { IconTile } from "@/components/ui/tile"
import { formatDateTime } from "@/lib/dates"
import { formatDecimal } from "@/lib/decimal"
import { joinCaption } from "@/lib/text"
import { QuantityRow } from "./quantity-row"
import { formatChange, MOVEMENT_TYPES } from "./stock"

export function MovementRow({ movement }: { movement: StockMovement }): ReactNode {
  const { timezone } = useCurrentCenter()
  const { label, icon, tint } = MOVEMENT_TYPES[movement.type]
  return (
    <QuantityRow
      leading={<IconTile icon={icon} tint={tint} />}
      title={movement.reason}
      caption={`${joinCaption(label, movement.userName)}\n${formatDateTime(movement.createdAt, timezone)}`}
      quantity={formatChange(movement.change)}
      note={{ label: `Balance ${formatDecimal(movement.balance)}`, tone: "muted" }}
    />
  )
}
