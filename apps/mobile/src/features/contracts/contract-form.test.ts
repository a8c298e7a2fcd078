import { getLocales } from "expo-localization"
import type { Contract } from "@/api/schema"
import {
  type ContractFormValues,
  contractSchema,
  getNewContractValues,
  getRenewalTerm,
  toContractFormValues,
} from "./contract-form"

jest.mock("expo-localization", () => ({ getLocales: jest.fn() }))

function setDecimalSeparator(decimalSeparator: string) {
  jest.mocked(getLocales).mockReturnValue([{ decimalSeparator, currencyCode: "EUR" }] as never)
}

function buildValues(overrides: Partial<ContractFormValues>): ContractFormValues {
  const option = { id: "record-id", label: "Record" }
  return {
    ...getNewContractValues("2027-03-01"),
    premisesId: option,
    partnerId: option,
    baseRent: "100",
    ...overrides,
  }
}

beforeEach(() => setDecimalSeparator("."))

test.each([
  ["endDate", "2027-03-01", "The end date must be after the start date."],
  ["deposit", "-5", "Enter 0 or more."],
  ["paymentDay", "29", "Enter a number from 1 to 28."],
  ["currency", "euros", "Enter a currency code, like USD, EUR or MXN."],
  [
    "documentKeys",
    [{ upload: { status: "uploading" } }],
    "Wait for the upload to finish, then save.",
  ],
])("an invalid %s gets a message at its field", (field, value, message) => {
  const { error } = contractSchema.safeParse(buildValues({ [field]: value }))

  expect(error.issues).toMatchObject([{ path: [field], message }])
})

test("rent typed as 1.234,56 on a German phone stays 1234.56 over three saves", () => {
  setDecimalSeparator(",")
  let values = buildValues({ baseRent: "1.234,56" })
  const savedRents = []

  for (let saveIndex = 0; saveIndex < 3; saveIndex++) {
    const saved = contractSchema.parse(values)
    savedRents.push(saved.baseRent)
    values = toContractFormValues(saved as Contract)
  }

  expect(savedRents).toEqual(["1234.56", "1234.56", "1234.56"])
})

test.each([
  ["2026-06-01", "2027-05-31", "2027-06-01", "2028-05-31"],
  ["2026-03-01", "2027-02-28", "2027-03-01", "2028-02-29"],
  ["2027-12-10", "2027-12-24", "2027-12-25", "2028-01-08"],
])("the term %s to %s renews as %s to %s", (startDate, endDate, expectedStart, expectedEnd) => {
  expect(getRenewalTerm({ startDate, endDate })).toEqual({
    startDate: expectedStart,
    endDate: expectedEnd,
  })
})
