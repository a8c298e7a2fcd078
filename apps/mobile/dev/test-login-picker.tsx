import type { ReactNode } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { useStore } from "zustand"
import type { Role } from "@/api/schema"
import { useSession } from "@/api/session-context"
import { ActionSheet } from "@/components/ui/action-sheet"
import { TextButton } from "@/components/ui/button"
import { useToaster } from "@/components/ui/toast"
import { ROLE_LABELS } from "@/lib/roles"
import { useDisclosure } from "@/lib/use-disclosure"
import accounts from "../../api/dev/accounts.json"

export function TestLoginPicker(): ReactNode {
  const session = useSession()
  const isSignedIn = useStore(session.store, (state) => state.user !== null)
  const disclosure = useDisclosure()
  const { showError } = useToaster()
  const { top } = useSafeAreaInsets()

  if (isSignedIn || globalThis.testApiUrl) return null
  return (
    <View className="absolute right-page" style={{ top }}>
      <TextButton label="Test logins" onPress={disclosure.open} />
      <ActionSheet
        disclosure={disclosure}
        title="Test logins"
        actions={accounts.map(({ email, password, role }) => ({
          icon: "person-outline",
          label: email,
          caption: ROLE_LABELS[role as Role],
          onPress: () => session.signInWithPassword({ email, password }).catch(showError),
        }))}
      />
    </View>
  )
}
