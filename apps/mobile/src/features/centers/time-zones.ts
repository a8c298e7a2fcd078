import timeZones from "@vvo/tzdb/raw-time-zones.json"
import { includesText, joinCaption } from "@/lib/text"

/** `group` holds the zone's former names and the zones of its country that keep the same time. */
type TimeZone = (typeof timeZones)[number]

function findTimeZone(name: string): TimeZone | undefined {
  return (
    timeZones.find((zone) => zone.name === name) ??
    timeZones.find((zone) => zone.group.includes(name))
  )
}

/** Returns the canonical IANA name for `name`, or undefined when it belongs to no country. */
export function toCanonicalTimeZone(name: string): string | undefined {
  return findTimeZone(name)?.name
}

/** Formats "America/Mexico_City" as "Mexico City". */
export function formatTimeZoneCity(name: string): string {
  return name.slice(name.lastIndexOf("/") + 1).replace(/_/g, " ")
}

/** Formats "America/Mexico_City" as "Mexico City · Central Time". */
export function formatTimeZone(name: string): string {
  return joinCaption(formatTimeZoneCity(name), findTimeZone(name)?.alternativeName)
}

/** Describes "America/Mexico_City" as "Mexico · Central Time". */
export function describeTimeZone(name: string): string {
  const zone = findTimeZone(name)
  return joinCaption(zone?.countryName, zone?.alternativeName)
}

/** Returns the canonical names whose cities, country or IANA names contain `searchTerm`, by city. */
export function searchTimeZones(searchTerm: string): string[] {
  return timeZones
    .filter(({ group, mainCities, countryName, alternativeName }) =>
      includesText(
        joinCaption(
          ...group,
          ...group.map(formatTimeZoneCity),
          ...mainCities,
          countryName,
          alternativeName,
        ),
        searchTerm,
      ),
    )
    .map((zone) => zone.name)
    .sort((first, second) => (formatTimeZoneCity(first) < formatTimeZoneCity(second) ? -1 : 1))
}
