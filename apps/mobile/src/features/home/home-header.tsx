import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { Pressable, View } from "react-native"
import type { HomeCounts } from "@/api/schema"
import { useCurrentCenter, useCurrentUser, useSession } from "@/api/session-context"
import { IconButton } from "@/components/ui/button"
import { Icon } from "@/components/ui/icon"
import { OptionRow } from "@/components/ui/option-row"
import { Sheet } from "@/components/ui/sheet"
import { Text } from "@/components/ui/text"
import { canUseMessages } from "@/lib/roles"
import { useDisclosure } from "@/lib/use-disclosure"

function CenterSwitcher(): ReactNode {
  const { selectCenter } = useSession()
  const { centers } = useCurrentUser()
  const currentCenter = useCurrentCenter()
  const disclosure = useDisclosure()
  const name = (
    <Text variant="bodyStrong" numberOfLines={2} className="shrink">
      {currentCenter.name}
    </Text>
  )
  if (centers.length === 1) return name
  return (
    <>
      <Pressable
        role="button"
        aria-label={`Switch center: ${currentCenter.name}`}
        onPress={disclosure.open}
        className="min-h-12 shrink flex-row items-center gap-2 active:opacity-60"
      >
        {name}
        <Icon name="chevron-down" size={18} />
      </Pressable>
      <Sheet disclosure={disclosure} title="Switch center">
        {centers.map((center) => (
          <OptionRow
            key={center.id}
            label={center.name}
            isSelected={center.id === currentCenter.id}
            onPress={() => {
              disclosure.close()
              selectCenter(center.id)
            }}
          />
        ))}
      </Sheet>
    </>
  )
}

export function HomeHeader({ counts }: { counts: HomeCounts | undefined }): ReactNode {
  const { navigate } = useNavigation()
  const hasMessages = canUseMessages(useCurrentUser(), useCurrentCenter())
  return (
    <View className="min-h-14 flex-row items-center pl-page pr-2.5">
      <View className="flex-1 flex-row">
        <CenterSwitcher />
      </View>
      {hasMessages && (
        <IconButton
          icon="chatbubble-outline"
          label="Messages"
          badgeCount={counts?.unreadMessages}
          onPress={() => navigate("Messages")}
        />
      )}
      <IconButton
        icon="notifications-outline"
        label="Notifications"
        badgeCount={counts?.unreadNotifications}
        onPress={() => navigate("Notifications")}
      />
    </View>
  )
}
