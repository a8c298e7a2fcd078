import type { ReactNode } from "react"
import { useRecordQuery } from "@/api/queries"
import type { Partner } from "@/api/schema"
import { useCurrentUser } from "@/api/session-context"
import { Button } from "@/components/ui/button"
import { ContactRows } from "@/components/ui/contact-rows"
import { RecordScreen } from "@/components/ui/record-screen"
import { Row } from "@/components/ui/row"
import { RecordHeading } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { IconTile } from "@/components/ui/tile"
import type { ScreenProps } from "@/lib/routes"
import { useDisclosure } from "@/lib/use-disclosure"
import { PartnerAdminMenu, RestorePartnerButton } from "./partner-admin-actions"
import { definePartnerQuery } from "./partner-queries"
import { getPartnerStatus } from "./partner-status"
import { MoveInSheet, PartnerUnits } from "./partner-units"
import { PartnerUsers } from "./partner-users"

export function PartnerScreen({ route, navigation }: ScreenProps<"Partner">): ReactNode {
  const { partnerId } = route.params
  const isAdmin = useCurrentUser().role === "admin"
  const query = useRecordQuery(definePartnerQuery(partnerId))
  const moveInSheet = useDisclosure()
  const openInviteForm = (): void => navigation.navigate("PartnerUserForm", { partnerId })

  function renderFooter(partner: Partner): ReactNode {
    if (!isAdmin) return null
    if (partner.archived) return <RestorePartnerButton partner={partner} />
    if (partner.unitCodes.length === 0)
      return <Button label="Move into a unit" onPress={moveInSheet.open} />
    return (
      partner.users?.length === 0 && (
        <Button label="Invite the first user" onPress={openInviteForm} />
      )
    )
  }

  return (
    <RecordScreen
      title="Partner"
      query={query}
      renderActions={(partner) => isAdmin && <PartnerAdminMenu partner={partner} />}
      renderFooter={renderFooter}
    >
      {(partner) => (
        <>
          <RecordHeading
            overline={partner.taxId && `Tax ID ${partner.taxId}`}
            title={partner.companyName}
            statuses={[getPartnerStatus(partner)]}
          />
          {isAdmin && partner.archived && (
            <Text className="mb-2">
              If this store comes back, restore it, move it in and reactivate its users.
            </Text>
          )}
          {partner.contactName !== "" && (
            <Row
              leading={<IconTile icon="person-outline" />}
              title={partner.contactName}
              caption="Main contact"
            />
          )}
          <ContactRows phone={partner.contactPhone} email={partner.contactEmail} />
          {!partner.archived && (
            <PartnerUnits partner={partner} onMoveIn={isAdmin ? moveInSheet.open : undefined} />
          )}
          {partner.users && (
            <PartnerUsers
              users={partner.users}
              onInvite={partner.archived ? undefined : openInviteForm}
            />
          )}
          <MoveInSheet partner={partner} disclosure={moveInSheet} />
        </>
      )}
    </RecordScreen>
  )
}
