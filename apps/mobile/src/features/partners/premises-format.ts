import type { Premises } from "@/api/schema"
import type { Status } from "@/components/ui/text"
import { formatDecimal } from "@/lib/decimal"
import { joinCaption } from "@/lib/text"

/** Adds the word "floor" to a bare number or to "Ground"; any other name stays as typed. */
export function formatFloor(floor: string): string {
  if (/^-?\d+$/.test(floor)) return `Floor ${floor}`
  return floor.toLowerCase() === "ground" ? "Ground floor" : floor
}

export function formatArea(areaM2: number): string {
  return `${formatDecimal(areaM2)} m²`
}

/** Describes a unit as "Ground floor · 86 m²". */
export function describePremises({ floor, areaM2 }: Premises): string {
  return joinCaption(formatFloor(floor), formatArea(areaM2))
}

export function getPremisesStatus({ archived, partnerId }: Premises): Status {
  if (archived) return { label: "Archived", tone: "muted" }
  return partnerId ? { label: "Occupied", tone: "success" } : { label: "Vacant", tone: "warning" }
}
