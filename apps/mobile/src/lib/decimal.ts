// Decimal values stay strings from the keypad to the API, so no digit passes through a float.
import { getLocales } from "expo-localization"

export type DecimalParseResult = { value: string } | { error: string }

const NOT_A_NUMBER = { error: "Enter a number." }

export function getDecimalSeparator(): "." | "," {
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

  const plain = text.match(/^(\d*)(?:([.,])(\d*))?$/)
  if (plain) {
    const [, whole = "", separator, fraction = ""] = plain
    const mayBeGrouped = /^[1-9]\d{0,2}$/.test(whole) && fraction.length === 3
    if (mayBeGrouped && separator !== decimalSeparator) {
      return {
        error: `${text} could mean two amounts. Type ${whole}${fraction} or ${whole}${decimalSeparator}${fraction}.`,
      }
    }
    return { value: joinDigits(whole, fraction) }
  }

  const grouped = text.match(/^(\d{1,3}([.,])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/)
  if (!grouped) return NOT_A_NUMBER
  const [, whole = "", , fraction = ""] = grouped
  return { value: joinDigits(whole.replace(/\D/g, ""), fraction) }
}

function joinDigits(whole: string, fraction: string): string {
  const significantWhole = whole.replace(/^0+/, "") || "0"
  const significantFraction = fraction.replace(/0+$/, "")
  return significantFraction ? `${significantWhole}.${significantFraction}` : significantWhole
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
  const [whole = "", fraction] = String(value).split(".")
  const groupedWhole = whole.replace(/\B(?=(\d{3})+$)/g, decimalSeparator === "," ? "." : ",")
  return fraction ? `${groupedWhole}${decimalSeparator}${fraction}` : groupedWhole
}
