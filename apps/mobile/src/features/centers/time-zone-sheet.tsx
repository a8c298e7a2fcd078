import { type ReactNode, useMemo } from "react"
import { EmptyState } from "@/components/ui/empty-state"
import { OptionSheet } from "@/components/ui/option-sheet"
import { useSearch } from "@/components/ui/search-field"
import type { SheetDisclosure } from "@/components/ui/sheet"
import { describeTimeZone, formatTimeZoneCity, searchTimeZones } from "./time-zones"

type TimeZoneSheetProps = {
  disclosure: SheetDisclosure
  /** An IANA name, or "" when none is chosen. */
  selectedName: string
  onSelect: (name: string) => void
}

/** A searchable choice of time zones; the selected one comes first. */
export function TimeZoneSheet({
  disclosure,
  selectedName,
  onSelect,
}: TimeZoneSheetProps): ReactNode {
  const search = useSearch()
  const options = useMemo(() => {
    const matches = searchTimeZones(search.term ?? "")
    const names = selectedName && !search.term ? [...new Set([selectedName, ...matches])] : matches
    return names.map((id) => ({ id, label: formatTimeZoneCity(id), caption: describeTimeZone(id) }))
  }, [search.term, selectedName])

  return (
    <OptionSheet
      disclosure={disclosure}
      title="Time zone"
      search={search}
      searchPlaceholder="City or country"
      options={options}
      selectedId={selectedName}
      fallback={
        <EmptyState
          icon="search-outline"
          tint="muted"
          title="No match"
          message="Try the country, or a large city nearby."
        />
      }
      onSelect={(option) => option && onSelect(option.id)}
    />
  )
}
