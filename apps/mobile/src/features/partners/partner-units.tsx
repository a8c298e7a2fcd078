import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { usePagedQuery } from "@/api/queries"
import type { Partner } from "@/api/schema"
import { TextButton } from "@/components/ui/button"
import { Row } from "@/components/ui/row"
import { Section } from "@/components/ui/section"
import { SelectSheet } from "@/components/ui/select-sheet"
import type { SheetDisclosure } from "@/components/ui/sheet"
import { Text } from "@/components/ui/text"
import { IconTile } from "@/components/ui/tile"
import { useApiAction } from "@/components/ui/use-api-action"
import { describePremises } from "./premises-format"
import { definePremisesListQuery, updatePremises } from "./premises-queries"
import { PremisesRow } from "./premises-row"

/** The units that a partner occupies. Until the query has loaded, rows show only `unitCodes`. */
export function PartnerUnits({
  partner,
  onMoveIn,
}: {
  partner: Partner
  onMoveIn?: () => void
}): ReactNode {
  const query = usePagedQuery(definePremisesListQuery({ partnerId: partner.id }))
  return (
    <Section title="Units" action={onMoveIn && { label: "Move in", onPress: onMoveIn }}>
      {partner.unitCodes.length === 0 && (
        <Text tone="muted">A store needs a unit to open tickets for it.</Text>
      )}
      {query.data
        ? query.data.map((premises) => <PremisesRow key={premises.id} premises={premises} />)
        : partner.unitCodes.map((unitCode) => (
            <Row key={unitCode} leading={<IconTile icon="storefront-outline" />} title={unitCode} />
          ))}
      {query.hasNextPage && <TextButton label="Load more" onPress={query.loadNextPage} />}
    </Section>
  )
}

/** Moves the partner into the vacant unit that is chosen. */
export function MoveInSheet({
  partner,
  disclosure,
}: {
  partner: Partner
  disclosure: SheetDisclosure
}): ReactNode {
  const { navigate } = useNavigation()
  const { runAction } = useApiAction(updatePremises, "Partner moved in")

  function openPremisesForm(): void {
    disclosure.close()
    navigate("PremisesForm", { partner: { id: partner.id, label: partner.companyName } })
  }

  return (
    <SelectSheet
      disclosure={disclosure}
      title="Choose a vacant unit"
      source={{
        defineQuery: (q) => definePremisesListQuery({ q, occupied: false }),
        toOption: (premises) => ({
          id: premises.id,
          label: premises.unitCode,
          caption: describePremises(premises),
        }),
        emptyState: {
          icon: "key-outline",
          title: "No vacant units",
          message: "Add a unit, or move another partner out first.",
          action: { label: "New premises", onPress: openPremisesForm },
        },
      }}
      selectedId={undefined}
      onSelect={(_option, premises) =>
        premises &&
        runAction({ premisesId: premises.id, version: premises.version, partnerId: partner.id })
      }
    />
  )
}
