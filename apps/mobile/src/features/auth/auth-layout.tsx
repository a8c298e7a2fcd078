import type { PropsWithChildren, ReactNode } from "react"
import { ScrollView, View } from "react-native"
import { FormScreen } from "@/components/form/form-screen"
import type { FormSubmission } from "@/components/form/use-app-form"
import { EmptyState, type EmptyStateProps } from "@/components/ui/empty-state"
import { Screen } from "@/components/ui/screen"
import { Text } from "@/components/ui/text"

type AuthFormScreenProps = PropsWithChildren<{
  title: string
  heading: string
  message: string
  form: FormSubmission
  submitLabel: string
}>

/** A one-field form under an explanation. It closes without the discard confirmation. */
export function AuthFormScreen({
  heading,
  message,
  form,
  children,
  ...screenProps
}: AuthFormScreenProps): ReactNode {
  return (
    <FormScreen {...screenProps} form={{ ...form, hasUnsavedChanges: false }}>
      <View className="gap-1 pb-3 pt-2">
        <Text role="heading" variant="title">
          {heading}
        </Text>
        <Text tone="muted">{message}</Text>
      </View>
      {children}
    </FormScreen>
  )
}

type AuthNoticeScreenProps = PropsWithChildren<{ title: string; notice: EmptyStateProps }>

/** A centered notice; `children` are its footer buttons. */
export function AuthNoticeScreen({ title, notice, children }: AuthNoticeScreenProps): ReactNode {
  return (
    <Screen title={title} isModal footer={children}>
      <ScrollView tabIndex={0} contentContainerClassName="grow justify-center px-page">
        <EmptyState {...notice} />
      </ScrollView>
    </Screen>
  )
}
