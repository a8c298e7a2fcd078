// Field rules for forms. Bounds come from INPUT_LIMITS, which is generated from openapi.yaml.
import { z } from "zod"
import { countDecimalPlaces, parseDecimal } from "./decimal"
import { countCharacters, formatCount } from "./text"

type TextLimits = { minLength?: number; maxLength: number }
type NumberLimits = { minimum: number; maximum: number }

const MAX_INTEGER_DIGITS = 12

/** Trimmed text within `limits`; `requiredMessage` is shown when it is too short. */
export function createTextSchema(
  limits: TextLimits,
  requiredMessage = "Fill this in.",
): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => countCharacters(text) >= (limits.minLength ?? 0), requiredMessage)
    .refine(
      (text) => countCharacters(text) <= limits.maxLength,
      `Use at most ${limits.maxLength} characters.`,
    )
}

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[^\s@]+@[^\s@]+$/, "Enter an e-mail address, like name@example.com.")

/** Typed text as an API decimal string with at most `maxDecimalPlaces`. */
export function createDecimalSchema(maxDecimalPlaces: number): z.ZodType<string, string> {
  const precisionMessage =
    maxDecimalPlaces === 0
      ? "Enter a whole number."
      : `Use at most ${formatCount(maxDecimalPlaces, "decimal place")}.`
  return z
    .string()
    .transform((text, context) => {
      const result = parseDecimal(text)
      if ("value" in result) return result.value
      context.addIssue({ code: "custom", message: result.error })
      return z.NEVER
    })
    .pipe(
      z
        .string()
        .refine((value) => countDecimalPlaces(value) <= maxDecimalPlaces, precisionMessage)
        .refine(
          (value) => Number(value) < 10 ** MAX_INTEGER_DIGITS,
          `Use at most ${MAX_INTEGER_DIGITS} digits.`,
        ),
    )
}

/** Like createDecimalSchema; blank text is "0". */
export function createOptionalDecimalSchema(maxDecimalPlaces: number): z.ZodType<string, string> {
  return z
    .string()
    .transform((text) => text.trim() || "0")
    .pipe(createDecimalSchema(maxDecimalPlaces))
}

export function createIntegerSchema({ minimum, maximum }: NumberLimits): z.ZodType<number, string> {
  const rangeMessage = `Enter a number from ${minimum} to ${maximum}.`
  return createDecimalSchema(0)
    .transform(Number)
    .pipe(z.number().min(minimum, rangeMessage).max(maximum, rangeMessage))
}

/** A record chosen in a SelectField. */
export type SelectOption = { id: string; label: string; caption?: string }

/** The id of the chosen option, or null. */
export const optionalSelectionSchema = z
  .custom<SelectOption | null>()
  .transform((option) => option?.id ?? null)

/** The id of the chosen option. */
export function createSelectionSchema(
  requiredMessage: string,
): z.ZodType<string, SelectOption | null> {
  return optionalSelectionSchema.pipe(z.string(requiredMessage))
}
