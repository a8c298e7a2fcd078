import { type PropsWithChildren, type ReactNode, useEffect, useRef, useState } from "react"
import { AccessibilityInfo, type ScrollViewProps, View } from "react-native"
import { KeyboardAwareScrollView } from "react-native-keyboard-controller"
import { useAnimatedRef, useReducedMotion } from "react-native-reanimated"
import { Banner } from "@/components/ui/banner"
import { joinCaption } from "@/lib/text"
import { createFieldRegistry, FieldRegistryContext, measureFirstError } from "./field-registry"
import { FormScrollContext, type FormScrollInstance } from "./form-scroll-context"
import type { FormSubmission } from "./use-app-form"

/** Room under the focused input for its underline and error. */
const FOCUSED_INPUT_MARGIN = 48

type FormScrollViewProps = PropsWithChildren<{
  form: FormSubmission
  /** The height of what is pinned above the keyboard. */
  footerHeight?: number
  onScroll?: ScrollViewProps["onScroll"]
}>

/** Scrolls a form's fields: it keeps the focused one above the keyboard and reveals the first error. */
export function FormScrollView({
  form: { failureCount, errorMessage },
  footerHeight = 0,
  onScroll,
  children,
}: FormScrollViewProps): ReactNode {
  const [registry] = useState(createFieldRegistry)
  const scrollRef = useAnimatedRef<FormScrollInstance>()
  const contentRef = useRef<View>(null)
  const isMotionReduced = useReducedMotion()

  useEffect(() => {
    if (failureCount === 0) return
    // The fields render their errors in the next frame.
    const frame = requestAnimationFrame(async () => {
      // VoiceOver and TalkBack do not read a text for its "alert" role.
      const announcement = joinCaption(errorMessage, ...registry.invalidFields.values())
      if (announcement) AccessibilityInfo.announceForAccessibility(announcement)
      const y = contentRef.current
        ? await measureFirstError(registry, contentRef.current)
        : undefined
      if (y !== undefined) scrollRef.current?.scrollTo({ y, animated: !isMotionReduced })
    })
    return () => cancelAnimationFrame(frame)
  }, [failureCount, errorMessage, registry, isMotionReduced, scrollRef])

  return (
    <FieldRegistryContext value={registry}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        onScroll={onScroll}
        bottomOffset={footerHeight + FOCUSED_INPUT_MARGIN}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={contentRef} collapsable={false}>
          <FormScrollContext value={scrollRef}>{children}</FormScrollContext>
        </View>
      </KeyboardAwareScrollView>
    </FieldRegistryContext>
  )
}

export function FormErrorBanner({ form }: { form: FormSubmission }): ReactNode {
  if (!form.errorMessage) return null
  return <Banner icon="alert-circle-outline" tint="danger" title={form.errorMessage} />
}
