import { acceptInvite, runCreateAdmin, submitCode, test } from "./support/account-fixtures"
import { expect } from "./support/fixtures"

test.use({ isDatabaseEmpty: true })

test("a center goes from an empty database to its first partner's ticket", async ({
  server,
  mailbox,
  openApp,
}) => {
  test.slow()
  const admin = await openApp(undefined, `/set-password?code=${await runCreateAdmin(server)}`)

  await test.step("the administrator accepts the printed invite", async () => {
    await admin.expectText("Welcome to Harbor Arcade")
    await acceptInvite(admin)
  })

  await test.step("adds premises A-12", async () => {
    await admin.pressRow("Add premises")
    await admin.fillField("Unit code", "A-12")
    await admin.fillField("Floor", "Ground")
    await admin.fillField("Area", "86.5")
    await admin.pressButton("Save premises")
    await admin.pressButton("Back")
  })

  await test.step("adds a partner, moves it in and invites its contact", async () => {
    await admin.pressRow("Add a partner")
    await admin.fillField("Company name", "Fern Books")
    await admin.fillField("Tax ID", "FBO190301K98")
    await admin.fillField("Contact name", "Ana Torres")
    await admin.fillField("E-mail", " Ana@Fern.test ")
    await admin.pressButton("Save partner")
    await admin.pressButton("Move into a unit")
    await admin.selectChoice(/A-12/)
    await admin.pressButton("Invite the first user")
    await admin.pressButton("Send invite")
    await admin.pressButton("Back")
  })

  await test.step("invites an employee, which completes the first steps", async () => {
    await admin.pressRow("Invite the team")
    await admin.fillField("Full name", "Diego Barrera")
    await admin.fillField("E-mail", "diego@harbor.test")
    await admin.pressButton("Register and invite")
    await admin.pressButton("Back")
    await mailbox.waitForCode("diego@harbor.test")
    await admin.expectText("Open tickets")
    await expect(admin.getText("Set up your center")).toHaveCount(0)
  })

  await test.step("the partner accepts the mailed invite and opens a ticket", async () => {
    const partner = await openApp()
    await partner.pressButton("I have an invite code")
    await submitCode(partner, await mailbox.waitForCode("ana@fern.test"))
    await acceptInvite(partner)
    await partner.pressButton("Create")
    await partner.pressRow("New ticket")
    await partner.expectText("A-12 · Ground floor")
    await partner.fillField("Title", "Water leak above till")
    await partner.pressButton("Send ticket")
    await partner.expectText(/#1\b/)
  })

  await admin.selectTab("Tickets")
  await expect(admin.getRow("#1 · A-12")).toContainText("Water leak above till")
})
