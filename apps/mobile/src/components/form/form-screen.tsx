import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native"
import { type PropsWithChildren, type ReactNode, useState } from "react"
import { View } from "react-native"
import { KeyboardStickyView } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { type RecordQueryDefinition, useRecordQuery } from "@/api/queries"
import { Button } from "@/components/ui/button"
import { ConfirmSheet } from "@/components/ui/confirm-sheet"
import { QueryFallback } from "@/components/ui/query-states"
import { Screen, ScreenFooter } from "@/components/ui/screen"
import { FormErrorBanner, FormScrollView } from "./form-scroll-view"
import type { FormSubmission } from "./use-app-form"

/** Asks before the screen is left while `hasUnsavedChanges` is true. */
export function DiscardGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }): ReactNode {
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState<NavigationAction>()
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action))
  return (
    <ConfirmSheet
      disclosure={{ isOpen: blockedAction !== undefined, close: () => setBlockedAction(undefined) }}
      title="Discard your changes?"
      message="What you entered here has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  )
}

type FormScreenProps = PropsWithChildren<{
  title: string
  form: FormSubmission
  submitLabel: string
  isDestructive?: boolean
  actions?: ReactNode
}>

/** A full-screen form whose submit button stays above the keyboard. */
export function FormScreen({
  title,
  form,
  submitLabel,
  isDestructive = false,
  actions,
  children,
}: FormScreenProps): ReactNode {
  const { bottom } = useSafeAreaInsets()
  const [footerHeight, setFooterHeight] = useState(0)
  return (
    <Screen title={title} actions={actions} isModal>
      <FormScrollView form={form} footerHeight={Math.max(footerHeight - bottom, 0)}>
        <View className="px-page pb-6">{children}</View>
      </FormScrollView>
      <KeyboardStickyView
        offset={{ opened: bottom }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        <ScreenFooter>
          <FormErrorBanner form={form} />
          <Button
            label={submitLabel}
            variant={isDestructive ? "danger" : "primary"}
            isBusy={form.isSubmitting}
            onPress={form.submitForm}
          />
        </ScreenFooter>
      </KeyboardStickyView>
      <DiscardGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </Screen>
  )
}

type FormRecordLoaderProps<Data> = {
  title: string
  definition: RecordQueryDefinition<Data>
  children: (record: Data) => ReactNode
}

/** Loads the record that prefills a form, and shows the form's header until it is there. */
export function FormRecordLoader<Data>({
  title,
  definition,
  children,
}: FormRecordLoaderProps<Data>): ReactNode {
  const query = useRecordQuery(definition)
  if (query.data !== undefined) return children(query.data)
  return (
    <Screen title={title} isModal>
      <View className="px-page">
        <QueryFallback query={query} />
      </View>
    </Screen>
  )
}
