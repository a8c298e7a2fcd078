// Decimal values stay strings from the keypad to the API, so no digit passes through a float.
import { getLocales } from "expo-localization"

type DecimalParseResult = { value: string } | { error: string }

const NOT_A_NUMBER = { error: "Enter a number." }

function getDecimalSeparator(): "." | "," {
  return getLocales()[0].decimalSeparator === "," ? "," : "."
}

/** Parses typed text into the API's decimal form, or explains why it cannot. */
export function parseDecimal(
  input: string,
  decimalSeparator: string = getDecimalSeparator(),
): DecimalParseResult {
  const text = input.replace(/[\s'’]/g, "")
  if (/^[-−]/.test(text)) return { error: "Enter 0 or more." }
  if (!/^[\d.,]*\d[.,]?$/.test(text)) return NOT_A_NUMBER

  const ungroupedMatch = text.match(/^(\d*)(?:([.,])(\d*))?$/)
  if (ungroupedMatch) {
    const [, integerPart = "", separator, fractionPart = ""] = ungroupedMatch
    const mayBeGrouped = /^[1-9]\d{0,2}$/.test(integerPart) && fractionPart.length === 3
    if (mayBeGrouped && separator !== decimalSeparator) {
      return {
        error: `${text} could mean two amounts. Type ${integerPart}${fractionPart} or ${integerPart}${decimalSeparator}${fractionPart}.`,
      }
    }
    return { value: joinDigits(integerPart, fractionPart) }
  }

  const groupedMatch = text.match(/^(\d{1,3}([.,])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/)
  if (!groupedMatch) return NOT_A_NUMBER
  const [, integerPart = "", , fractionPart = ""] = groupedMatch
  return { value: joinDigits(integerPart.replace(/\D/g, ""), fractionPart) }
}

function joinDigits(integerPart: string, fractionPart: string): string {
  const significantInteger = integerPart.replace(/^0+/, "") || "0"
  const significantFraction = fractionPart.replace(/0+$/, "")
  return significantFraction ? `${significantInteger}.${significantFraction}` : significantInteger
}

export function countDecimalPlaces(value: string): number {
  return value.split(".")[1]?.length ?? 0
}

/** Formats an API decimal for a text field: the phone's separator and no grouping. */
export function toDecimalInput(
  value: string | number,
  decimalSeparator: string = getDecimalSeparator(),
): string {
  return String(value).replace(".", decimalSeparator)
}

/** Formats an API decimal for display, with grouped thousands. */
export function formatDecimal(
  value: string | number,
  decimalSeparator: string = getDecimalSeparator(),
): string {
  const [integerPart = "", fractionPart] = String(value).split(".")
  const groupedInteger = integerPart.replace(
    /\B(?=(\d{3})+$)/g,
    decimalSeparator === "," ? "." : ",",
  )
  return fractionPart ? `${groupedInteger}${decimalSeparator}${fractionPart}` : groupedInteger
}
