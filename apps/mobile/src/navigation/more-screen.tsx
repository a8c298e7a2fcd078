import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { ScrollView } from "react-native"
import { homeQuery } from "@/api/home-query"
import { useRecordQuery } from "@/api/queries"
import type { Role } from "@/api/schema"
import { useCurrentCenter, useCurrentUser } from "@/api/session-context"
import { Chevron, LinkRow, Row } from "@/components/ui/row"
import { Screen } from "@/components/ui/screen"
import { Section } from "@/components/ui/section"
import { InitialsTile } from "@/components/ui/tile"
import { canUseMessages, ROLE_LABELS } from "@/lib/roles"
import { joinCaption } from "@/lib/text"

const LINKS = {
  messages: { label: "Messages", icon: "chatbubble-outline", route: "Messages" },
  events: { label: "Events", icon: "calendar-outline", route: "Events" },
  checklists: { label: "Checklists", icon: "clipboard-outline", route: "Checklists" },
  handoverResults: { label: "Handover results", icon: "clipboard-outline", route: "Checklists" },
  partners: { label: "Partners", icon: "storefront-outline", route: "Partners" },
  premises: { label: "Premises", icon: "key-outline", route: "PremisesList" },
  contracts: { label: "Contracts", icon: "document-text-outline", route: "Contracts" },
  ownContract: { label: "Contract", icon: "document-text-outline", route: "Contracts" },
  inventory: { label: "Inventory", icon: "cube-outline", route: "Inventory" },
  employees: { label: "Employees", icon: "people-outline", route: "Employees" },
  centers: { label: "Centers", icon: "business-outline", route: "Centers" },
  sync: { label: "Sync", icon: "sync-outline", route: "Sync" },
  profile: { label: "Profile", icon: "person-outline", route: "Profile" },
} as const

type LinkName = keyof typeof LINKS

const SECTIONS: Record<Role, Record<string, LinkName[]>> = {
  admin: {
    "Every day": ["messages", "events", "checklists"],
    Management: ["partners", "premises", "contracts", "inventory", "employees", "centers"],
    Account: ["sync", "profile"],
  },
  employee: {
    "Every day": ["checklists", "inventory", "messages", "events"],
    Account: ["sync", "profile"],
  },
  partner: {
    "Your store": ["messages", "ownContract", "handoverResults"],
    Account: ["sync", "profile"],
  },
}

export function MoreScreen(): ReactNode {
  const { navigate } = useNavigation()
  const user = useCurrentUser()
  const center = useCurrentCenter()
  const badgeCounts: Partial<Record<LinkName, number>> = {
    messages: useRecordQuery(homeQuery).data?.counts.unreadMessages,
  }
  return (
    <Screen title="More">
      <ScrollView contentContainerClassName="px-page pb-6">
        <Row
          leading={<InitialsTile name={user.displayName} />}
          title={user.displayName}
          caption={joinCaption(user.partnerName ?? ROLE_LABELS[user.role], center.name)}
          trailing={<Chevron />}
          onPress={() => navigate("Profile")}
        />
        {Object.entries(SECTIONS[user.role]).map(([title, linkNames]) => (
          <Section key={title} title={title}>
            {linkNames
              .filter((name) => name !== "messages" || canUseMessages(user, center))
              .map((name) => (
                <LinkRow
                  key={name}
                  icon={LINKS[name].icon}
                  label={LINKS[name].label}
                  badgeCount={badgeCounts[name]}
                  onPress={() => navigate(LINKS[name].route)}
                />
              ))}
          </Section>
        ))}
      </ScrollView>
    </Screen>
  )
}
