import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useRecordQuery } from "@/api/queries"
import type { Premises } from "@/api/schema"
import { useCurrentCenter, useCurrentUser } from "@/api/session-context"
import { RecordScreen } from "@/components/ui/record-screen"
import { Chevron, Row } from "@/components/ui/row"
import { Figure, RecordHeading, Section } from "@/components/ui/section"
import { IconTile, InitialsTile } from "@/components/ui/tile"
import { formatDecimal } from "@/lib/decimal"
import type { ScreenProps } from "@/lib/routes"
import { joinCaption } from "@/lib/text"
import {
  MovePartnerInButton,
  PremisesAdminMenu,
  RestorePremisesButton,
} from "./premises-admin-actions"
import { formatFloor, getPremisesStatus } from "./premises-format"
import { premisesOptions } from "./premises-options"
import { definePremisesQuery } from "./premises-queries"

const RECORD_LINKS = [
  { route: "Tickets", icon: "construct-outline", caption: "Requests and repairs" },
  { route: "Checklists", icon: "clipboard-outline", caption: "Handovers and inspections" },
  { route: "Contracts", icon: "document-text-outline", caption: "Leases and retrofits" },
] as const

function OccupantRow({
  premises: { partnerId, partnerName, archived },
}: {
  premises: Premises
}): ReactNode {
  const { navigate } = useNavigation()
  if (!partnerId || !partnerName) {
    return (
      <Row
        leading={<IconTile icon={archived ? "archive-outline" : "key-outline"} tint="muted" />}
        title="No partner here"
        caption={archived ? "Restore the unit to lease it again" : "Ready for the next store"}
      />
    )
  }
  return (
    <Row
      leading={<InitialsTile name={partnerName} />}
      title={partnerName}
      caption="Occupies this unit"
      trailing={<Chevron />}
      onPress={() => navigate("Partner", { partnerId })}
    />
  )
}

function PremisesDetails({ premises }: { premises: Premises }): ReactNode {
  const { navigate } = useNavigation()
  const { role } = useCurrentUser()
  const center = useCurrentCenter()
  const links = RECORD_LINKS.filter(({ route }) => route !== "Contracts" || role === "admin")
  return (
    <>
      <RecordHeading
        overline={joinCaption(formatFloor(premises.floor), center.name)}
        title={`Unit ${premises.unitCode}`}
        statuses={[getPremisesStatus(premises)]}
      />
      <Figure label="Area" value={formatDecimal(premises.areaM2)} suffix="m²" />
      <OccupantRow premises={premises} />
      <Section title="Records">
        {links.map(({ route, icon, caption }) => (
          <Row
            key={route}
            leading={<IconTile icon={icon} />}
            title={route}
            caption={caption}
            trailing={<Chevron />}
            onPress={() => navigate(route, { premises: premisesOptions.toOption(premises) })}
          />
        ))}
      </Section>
    </>
  )
}

export function PremisesScreen({ route }: ScreenProps<"Premises">): ReactNode {
  const isAdmin = useCurrentUser().role === "admin"
  const query = useRecordQuery(definePremisesQuery(route.params.premisesId))

  function renderFooter(premises: Premises): ReactNode {
    if (!isAdmin || premises.partnerId) return null
    return premises.archived ? (
      <RestorePremisesButton premises={premises} />
    ) : (
      <MovePartnerInButton premises={premises} />
    )
  }

  return (
    <RecordScreen
      title="Premises"
      query={query}
      renderActions={(premises) => isAdmin && <PremisesAdminMenu premises={premises} />}
      renderFooter={renderFooter}
    >
      {(premises) => <PremisesDetails premises={premises} />}
    </RecordScreen>
  )
}
