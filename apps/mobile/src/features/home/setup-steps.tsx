import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import type { SetupProgress } from "@/api/schema"
import { Chevron, Row } from "@/components/ui/row"
import { Section } from "@/components/ui/section"
import { IconTile } from "@/components/ui/tile"

const STEPS = [
  {
    flag: "hasPremises",
    icon: "key-outline",
    title: "Add premises",
    caption: "The units that you lease",
    route: "PremisesForm",
  },
  {
    flag: "hasPartner",
    icon: "storefront-outline",
    title: "Add a partner",
    caption: "A store and its people",
    route: "PartnerForm",
  },
  {
    flag: "hasTeam",
    icon: "people-outline",
    title: "Invite the team",
    caption: "The staff who take on tasks",
    route: "EmployeeForm",
  },
] as const

export function SetupSteps({ setup }: { setup: SetupProgress }): ReactNode {
  const { navigate } = useNavigation()
  return (
    <Section title="Set up your center">
      {STEPS.map(({ flag, icon, route, ...text }) =>
        setup[flag] ? (
          <Row
            key={flag}
            {...text}
            leading={<IconTile icon="checkmark" tint="success" />}
            status={{ label: "Done", tone: "success" }}
          />
        ) : (
          <Row
            key={flag}
            {...text}
            leading={<IconTile icon={icon} />}
            trailing={<Chevron />}
            onPress={() => navigate(route)}
          />
        ),
      )}
    </Section>
  )
}
