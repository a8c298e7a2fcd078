import type { ReactNode } from "react"
import { useCurrentCenter } from "@/api/session-context"
import { useCurrentUserQuery } from "@/api/user-reload"
import { IconButton } from "@/components/ui/button"
import { RecordScreen } from "@/components/ui/record-screen"
import { Chevron, Row } from "@/components/ui/row"
import { Text } from "@/components/ui/text"
import { IconTile } from "@/components/ui/tile"
import type { ScreenProps } from "@/lib/routes"
import { formatTimeZone } from "./time-zones"

export function CentersScreen({ navigation: { navigate } }: ScreenProps<"Centers">): ReactNode {
  const currentCenter = useCurrentCenter()
  return (
    <RecordScreen
      title="Centers"
      query={useCurrentUserQuery()}
      renderActions={() => (
        <IconButton icon="add" label="Add center" onPress={() => navigate("CenterForm")} />
      )}
    >
      {({ centers }) => (
        <>
          {centers.map(({ id, name, timezone }) => (
            <Row
              key={id}
              leading={<IconTile icon="business-outline" />}
              title={name}
              caption={formatTimeZone(timezone)}
              status={id === currentCenter.id ? { label: "Current", tone: "success" } : undefined}
              trailing={<Chevron />}
              onPress={() => navigate("Center", { centerId: id })}
            />
          ))}
          <Text variant="caption" tone="muted" className="mt-4">
            Each center keeps its own premises, partners, team and tickets.
          </Text>
        </>
      )}
    </RecordScreen>
  )
}
