import type { Partner } from "@/api/schema"
import type { Status } from "@/components/ui/text"
import { formatCount } from "@/lib/text"

const MAX_LISTED_UNIT_COUNT = 2

function formatUnits(unitCodes: string[]): string {
  return unitCodes.length > MAX_LISTED_UNIT_COUNT
    ? formatCount(unitCodes.length, "unit")
    : unitCodes.join(", ")
}

/** Returns the state shown on a partner's own screen. */
export function getPartnerStatus({ archived, unitCodes }: Partner): Status {
  if (archived) return { label: "Archived", tone: "muted" }
  if (unitCodes.length === 0) return { label: "No unit", tone: "warning" }
  return { label: `Occupies ${formatUnits(unitCodes)}`, tone: "success" }
}

/** Returns the shorter state shown in a row. */
export function getPartnerRowStatus(partner: Partner): Status {
  if (partner.unitCodes.length === 0) return getPartnerStatus(partner)
  return { label: formatUnits(partner.unitCodes), tone: "muted" }
}
