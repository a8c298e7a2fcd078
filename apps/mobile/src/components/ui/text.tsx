import { cva, type VariantProps } from "class-variance-authority"
import type { ReactNode } from "react"
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native"
import type { Tone } from "@/theme/use-palette"

const getTextClasses = cva("", {
  variants: {
    variant: {
      display: "font-bold text-display",
      title: "font-bold text-title",
      heading: "font-bold text-heading",
      body: "font-medium text-body",
      bodyStrong: "font-semibold text-body",
      caption: "font-medium text-caption",
      captionStrong: "font-semibold text-caption",
      label: "font-semibold text-label",
    },
    tone: {
      default: "text-foreground",
      muted: "text-foreground-muted",
      primary: "text-primary",
      onPrimary: "text-primary-foreground",
      success: "text-success",
      warning: "text-warning",
      danger: "text-danger",
    } satisfies Record<Tone, string>,
  },
})

type TextVariant = NonNullable<VariantProps<typeof getTextClasses>["variant"]>
type TextProps = NativeTextProps & { variant?: TextVariant; tone?: Tone }

// Large styles scale less, as the systems' own titles do, and labels sit in fixed-size controls.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.4,
  heading: 1.7,
  label: 1.2,
}

export function Text({
  variant = "body",
  tone = "default",
  className,
  ...props
}: TextProps): ReactNode {
  return (
    <NativeText
      className={getTextClasses({ variant, tone, className })}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...props}
    />
  )
}

/** A state shown as a colored word. */
export type Status = { label: string; tone: Tone }
