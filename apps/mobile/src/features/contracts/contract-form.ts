import { addMonths, differenceInMonths, parseISO } from "date-fns"
import { getLocales } from "expo-localization"
import { z } from "zod"
import { INPUT_LIMITS } from "@/api/input-limits.gen"
import type { Contract } from "@/api/schema"
import { addCalendarDays, countDaysBetween, toDateString } from "@/lib/dates"
import { toDecimalInput } from "@/lib/decimal"
import {
  createDecimalSchema,
  createIntegerSchema,
  createOptionalDecimalSchema,
  createSelectionSchema,
  createTextSchema,
} from "@/lib/field-schemas"
import { createDocumentsSchema, toFormDocument } from "./document-form"

const LIMITS = INPUT_LIMITS.ContractInput
const DEFAULT_TERM_MONTHS = 12
/** The most that ISO 4217 gives any currency; the server checks those of the chosen one. */
const MAX_DECIMAL_PLACES = 4
const CURRENCY_MESSAGE = "Enter a currency code, like USD, EUR or MXN."

const amountSchema = createDecimalSchema(MAX_DECIMAL_PLACES)
const optionalAmountSchema = createOptionalDecimalSchema(MAX_DECIMAL_PLACES)

export const contractSchema = z
  .object({
    premisesId: createSelectionSchema("Choose the unit."),
    partnerId: createSelectionSchema("Choose the partner."),
    startDate: z.string(),
    endDate: z.string(),
    currency: z.string().trim().toUpperCase().length(LIMITS.currency.maxLength, CURRENCY_MESSAGE),
    baseRent: amountSchema,
    maintenanceFee: optionalAmountSchema,
    deposit: optionalAmountSchema,
    paymentDay: createIntegerSchema(LIMITS.paymentDay),
    tradeCategory: createTextSchema(LIMITS.tradeCategory),
    brand: createTextSchema(LIMITS.brand),
    openingHours: createTextSchema(LIMITS.openingHours),
    parties: createTextSchema(LIMITS.parties),
    clauses: createTextSchema(LIMITS.clauses),
    documentKeys: createDocumentsSchema(LIMITS.documentKeys),
    version: z.number(),
  })
  .refine(({ startDate, endDate }) => endDate > startDate, {
    path: ["endDate"],
    message: "The end date must be after the start date.",
    // Reported together with the errors of other fields.
    when: () => true,
  })

export type ContractFormValues = z.input<typeof contractSchema>
export type ContractFormOutput = z.output<typeof contractSchema>

type TermDates = Pick<Contract, "startDate" | "endDate">

function getTermEndDate(startDate: string, monthCount: number): string {
  return addCalendarDays(toDateString(addMonths(parseISO(startDate), monthCount)), -1)
}

/** Returns the term that starts the day after `term` and lasts as many whole months, or else days. */
export function getRenewalTerm(term: TermDates): TermDates {
  const startDate = addCalendarDays(term.endDate, 1)
  const monthCount = differenceInMonths(parseISO(startDate), parseISO(term.startDate))
  const endDate =
    getTermEndDate(term.startDate, monthCount) === term.endDate
      ? getTermEndDate(startDate, monthCount)
      : addCalendarDays(startDate, countDaysBetween(term.startDate, term.endDate))
  return { startDate, endDate }
}

export function getNewContractValues(today: string): ContractFormValues {
  return {
    premisesId: null,
    partnerId: null,
    startDate: today,
    endDate: getTermEndDate(today, DEFAULT_TERM_MONTHS),
    currency: getLocales()[0].currencyCode ?? "USD",
    baseRent: "",
    maintenanceFee: "",
    deposit: "",
    paymentDay: "1",
    tradeCategory: "",
    brand: "",
    openingHours: "",
    parties: "",
    clauses: "",
    documentKeys: [],
    version: 0,
  }
}

export function toContractFormValues(contract: Contract): ContractFormValues {
  const { startDate, endDate, currency, tradeCategory, brand, openingHours } = contract
  const { parties = "", clauses = "", documents = [], version = 0 } = contract
  return {
    premisesId: { id: contract.premisesId, label: contract.unitCode },
    partnerId: { id: contract.partnerId, label: contract.partnerName },
    startDate,
    endDate,
    currency,
    baseRent: toDecimalInput(contract.baseRent),
    maintenanceFee: toDecimalInput(contract.maintenanceFee),
    deposit: toDecimalInput(contract.deposit),
    paymentDay: String(contract.paymentDay),
    tradeCategory,
    brand,
    openingHours,
    parties,
    clauses,
    documentKeys: documents.map(toFormDocument),
    version,
  }
}

/** Documents stay with the contract that they were signed for. */
export function toRenewalValues(contract: Contract): ContractFormValues {
  return { ...toContractFormValues(contract), ...getRenewalTerm(contract), documentKeys: [] }
}
