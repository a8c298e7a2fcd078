import { findContract, SAMPLE_PDF } from "@test/contract-fixtures"
import { createFakeDocumentGateway } from "@test/fake-documents"
import { expectFieldError } from "@test/field-errors"
import { createClient, renderApp, setServerReachable } from "@test/render-app"
import {
  expectText,
  fillField,
  pickDateTime,
  pressButton,
  selectChoice,
  selectTab,
} from "@test/user-actions"
import { screen, waitFor } from "@testing-library/react-native"

async function openContract(pickedContents: Record<string, string> = {}) {
  const contract = await findContract(await createClient("admin"))
  const documentGateway = createFakeDocumentGateway(pickedContents)
  await renderApp("admin", `/contracts/${contract.id}`, { documentGateway })
  return { contract, documentGateway }
}

test("Home's count opens the expiring contracts", async () => {
  await renderApp("admin")

  await pressButton("4 contracts expire within 60 days")

  expect(await screen.findAllByText(/ days left$/)).toHaveLength(4)
})

test("a partner's only contract opens directly, as a summary", async () => {
  await renderApp("partner1", "/contracts")

  await expectText("$4,820.00")
  expect(screen.queryByText(/^(Legal|Retrofits|Edit|Renew)$/)).toBeNull()
})

test("a renewal saves as a draft", async () => {
  await openContract()

  await pressButton("Renew")
  await pressButton("Save contract")

  await expectText(/^Draft · starts /)
})

test("a renewal that starts on the end date is refused at the start date", async () => {
  const { contract } = await openContract()

  await pressButton("Renew")
  await pickDateTime("Start date", contract.endDate)
  await pressButton("Save contract")

  await expectFieldError("Start date", /^This unit already has a contract/)
})

test.each([
  ["Currency", "zzz", "Enter a currency code, like USD, EUR or MXN."],
  ["Base rent", "4300.125", "USD amounts have at most 2 decimal places."],
])("the server's refusal of %s %s shows at that field", async (label, text, expectedMessage) => {
  await openContract()

  await pressButton("Edit")
  await fillField(label, text)
  await pressButton("Save contract")

  await expectFieldError(label, expectedMessage)
})

test("a terminated contract shows its reason and no action", async () => {
  await openContract()

  await pressButton("More actions")
  await pressButton("Terminate")
  await fillField("Reason", "Store closed")
  await pressButton("Terminate contract")

  await expectText("Store closed")
  expect(screen.queryByText(/^(Edit|Renew)$/)).toBeNull()
})

test("a listed contract can be read offline", async () => {
  await renderApp("admin", "/contracts?status=expiring")
  await expectText("A-12 · 30 days left")
  setServerReachable(false)

  await pressButton("Fern Books")

  await expectText("$4,820.00")
})

test("an offline edit keeps what was typed", async () => {
  await openContract()
  await pressButton("Edit")
  await fillField("Brand", "Fern & Folio")
  setServerReachable(false)

  await pressButton("Save contract")

  await expectText(/needs connection/)
  expect(screen.getByLabelText("Brand")).toHaveDisplayValue("Fern & Folio")
})

test("a retried upload is saved and opens with its content", async () => {
  const { documentGateway } = await openContract({ "Adenda año 2.pdf": SAMPLE_PDF })
  await pressButton("Edit")
  setServerReachable(false)
  await pressButton("Add document")
  await expectText(/needs connection/)
  setServerReachable(true)

  await pressButton("Retry Adenda año 2.pdf")
  await waitFor(() => expect(screen.getAllByText(/ · Uploaded$/)).toHaveLength(3))
  await pressButton("Save contract")
  await selectTab("Legal")
  await pressButton("Adenda año 2.pdf")

  await waitFor(() =>
    expect(documentGateway.openedDocuments).toEqual([
      { name: "Adenda año 2.pdf", text: SAMPLE_PDF },
    ]),
  )
})

test("a refused document blocks saving", async () => {
  await openContract({ "Notes.pdf": "plain text" })
  await pressButton("Edit")
  await pressButton("Add document")
  await expectText(/A document must be/)

  await pressButton("Save contract")

  await expectFieldError("Documents", "Retry or remove what did not upload.")
})

test("a new retrofit appears in its tab", async () => {
  await openContract()
  await selectTab("Retrofits")

  await pressButton("Add retrofit")
  await fillField("Description", "New storefront")
  await pressButton("Save retrofit")

  await expectText("New storefront")
})

test("an edited retrofit shows its new status", async () => {
  await openContract()
  await selectTab("Retrofits")

  await pressButton("LED track lighting")
  await selectChoice("Completed")
  await pressButton("Save retrofit")

  await waitFor(() => expect(screen.getAllByRole("button", { name: "Completed" })).toHaveLength(2))
})
