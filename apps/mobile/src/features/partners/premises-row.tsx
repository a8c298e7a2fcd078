import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useRecordCache } from "@/api/queries"
import type { Premises } from "@/api/schema"
import { Chevron, Row } from "@/components/ui/row"
import { IconTile } from "@/components/ui/tile"
import { joinCaption } from "@/lib/text"
import { describePremises, getPremisesStatus } from "./premises-format"
import { definePremisesQuery } from "./premises-queries"

type PremisesRowProps = { premises: Premises; showsOccupancy?: boolean }

export function PremisesRow({ premises, showsOccupancy = false }: PremisesRowProps): ReactNode {
  const { navigate } = useNavigation()
  const cacheRecord = useRecordCache()
  return (
    <Row
      leading={
        premises.partnerId ? (
          <IconTile icon="storefront-outline" />
        ) : (
          <IconTile icon="key-outline" tint="muted" />
        )
      }
      title={joinCaption(premises.unitCode, showsOccupancy && premises.partnerName)}
      caption={describePremises(premises)}
      status={showsOccupancy ? getPremisesStatus(premises) : undefined}
      trailing={!showsOccupancy && <Chevron />}
      onPress={() => {
        cacheRecord(definePremisesQuery(premises.id), premises)
        navigate("Premises", { premisesId: premises.id })
      }}
    />
  )
}
