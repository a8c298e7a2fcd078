import { format } from "date-fns"
import { formatDecimal } from "@/lib/decimal"

const KILOBYTE = 1024
export const MEGABYTE = 1024 * KILOBYTE

/** Formats an API amount, which already has its currency's decimal places, as "$4,300.00". */
export function formatMoney(amount: string, currency: string): string {
  // Intl supplies only the symbol: Hermes would convert the amount to a float.
  const template = new Intl.NumberFormat("en-US", { style: "currency", currency }).format(0)
  return template.replace(/0(\.0+)?/, formatDecimal(amount))
}

export function formatPaymentDay(paymentDay: number): string {
  return `${format(new Date(2000, 0, paymentDay), "do")} of the month`
}

export function formatFileSize(byteCount: number): string {
  if (byteCount < MEGABYTE) return `${Math.ceil(byteCount / KILOBYTE)} KB`
  return `${formatDecimal((byteCount / MEGABYTE).toFixed(1))} MB`
}
