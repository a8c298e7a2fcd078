import type { ReactNode } from "react"
import { View } from "react-native"
import { useApiMutation } from "@/api/queries"
import { useCurrentCenter, useCurrentUser } from "@/api/session-context"
import { useCurrentUserQuery, useWriteWithUserReload } from "@/api/user-reload"
import { RecordScreen } from "@/components/ui/record-screen"
import { Chevron, Row } from "@/components/ui/row"
import { HeaderTextButton } from "@/components/ui/screen"
import { RecordHeading, Section } from "@/components/ui/section"
import { SwitchRow } from "@/components/ui/switch-row"
import { IconTile } from "@/components/ui/tile"
import { useToaster } from "@/components/ui/toast"
import { ROLE_LABELS } from "@/lib/roles"
import type { ScreenProps } from "@/lib/routes"
import { joinCaption } from "@/lib/text"
import { AccountDeletionRow } from "./account-deletion-row"
import { updateProfile } from "./profile-queries"
import { SignOutButton } from "./sign-out-button"

type NotificationSwitchProps = {
  setting: "pushEnabled" | "emailEnabled"
  label: string
  caption: string
}

/** Shows the requested value while it is being saved, and the stored value otherwise. */
function NotificationSwitch({ setting, ...text }: NotificationSwitchProps): ReactNode {
  const user = useCurrentUser()
  const { showError } = useToaster()
  const update = useApiMutation(useWriteWithUserReload(updateProfile))
  const pendingValue = update.isPending ? update.variables[setting] : undefined
  return (
    <SwitchRow
      {...text}
      value={pendingValue ?? user[setting]}
      onChange={(isEnabled) => update.mutate({ [setting]: isEnabled }, { onError: showError })}
    />
  )
}

export function ProfileScreen({ navigation: { navigate } }: ScreenProps<"Profile">): ReactNode {
  const center = useCurrentCenter()
  return (
    <RecordScreen
      title="Profile"
      query={useCurrentUserQuery()}
      renderActions={() => (
        <HeaderTextButton label="Edit" onPress={() => navigate("ProfileForm")} />
      )}
    >
      {(user) => (
        <>
          <RecordHeading
            overline={joinCaption(user.partnerName ?? ROLE_LABELS[user.role], center.name)}
            title={user.displayName}
          />
          <Row
            leading={<IconTile icon="mail-outline" />}
            title={user.email}
            caption="You sign in with this e-mail"
          />
          <Row
            leading={<IconTile icon="lock-closed-outline" />}
            title="Change password"
            trailing={<Chevron />}
            onPress={() => navigate("PasswordForm")}
          />
          <Section title="Notifications">
            <NotificationSwitch
              setting="pushEnabled"
              label="Alerts in the app"
              caption="Shown while Loggia is open"
            />
            <NotificationSwitch
              setting="emailEnabled"
              label="E-mail updates"
              caption="Reach you when Loggia is closed"
            />
          </Section>
          <Section title="Privacy">
            {user.role === "admin" && (
              <Row
                leading={<IconTile icon="people-outline" />}
                title="Deletion requests"
                caption="From people at this center"
                trailing={<Chevron />}
                onPress={() => navigate("DeletionRequests")}
              />
            )}
            <AccountDeletionRow />
          </Section>
          <View className="mt-6">
            <SignOutButton />
          </View>
        </>
      )}
    </RecordScreen>
  )
}
