import type { ReactNode } from "react"
import type { Center } from "@/api/schema"
import { useCurrentCenter, useSession } from "@/api/session-context"
import { useCurrentUserQuery } from "@/api/user-reload"
import { Button } from "@/components/ui/button"
import { RecordScreen } from "@/components/ui/record-screen"
import { Row } from "@/components/ui/row"
import { HeaderTextButton } from "@/components/ui/screen"
import { Figure, RecordHeading } from "@/components/ui/section"
import { IconTile } from "@/components/ui/tile"
import { formatDate, formatTime, toCenterDate } from "@/lib/dates"
import type { ScreenProps } from "@/lib/routes"
import { useNow } from "@/lib/use-now"
import { CenterAdministrators } from "./center-administrators"
import { describeTimeZone, formatTimeZoneCity } from "./time-zones"

function CenterDetails({ center, isCurrent }: { center: Center; isCurrent: boolean }): ReactNode {
  const now = useNow()
  const { timezone } = center
  return (
    <>
      <RecordHeading
        overline={`On Loggia since ${formatDate(toCenterDate(center.createdAt, timezone), "monthYear")}`}
        title={center.name}
        statuses={isCurrent ? [{ label: "Your current center", tone: "success" }] : []}
      />
      <Figure label="Local time" value={formatTime(now, timezone)} />
      <Row
        leading={<IconTile icon="globe-outline" />}
        title={`${formatTimeZoneCity(timezone)} time`}
        caption={describeTimeZone(timezone)}
      />
      <CenterAdministrators center={center} />
    </>
  )
}

export function CenterScreen({ route, navigation }: ScreenProps<"Center">): ReactNode {
  const { centerId } = route.params
  const { selectCenter } = useSession()
  const isCurrent = useCurrentCenter().id === centerId
  const userQuery = useCurrentUserQuery()

  function switchCenter(): void {
    navigation.popTo("Tabs", { screen: "HomeTab" })
    selectCenter(centerId)
  }

  return (
    <RecordScreen
      title="Center"
      query={{ ...userQuery, data: userQuery.data.centers.find(({ id }) => id === centerId) }}
      renderActions={() => (
        <HeaderTextButton
          label="Edit"
          onPress={() => navigation.navigate("CenterForm", { centerId })}
        />
      )}
      renderFooter={() =>
        !isCurrent && <Button label="Switch to this center" onPress={switchCenter} />
      }
    >
      {(center) => <CenterDetails center={center} isCurrent={isCurrent} />}
    </RecordScreen>
  )
}
