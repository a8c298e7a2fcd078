import { getCredentials } from "@test/api-server"
import { NEW_PASSWORD, requestResetCode, submitCode, test } from "./support/account-fixtures"
import { expect } from "./support/fixtures"

const { email: partnerEmail } = getCredentials("partner1")

test("a forgotten password is reset with the mailed code", async ({ mailbox, openApp }) => {
  const app = await openApp()

  await app.fillField("E-mail", partnerEmail)
  await app.pressButton("Forgot password?")
  await app.pressButton("Send reset link")
  await app.pressButton("Enter the code")
  await submitCode(app, (await mailbox.waitForCode(partnerEmail)).toLowerCase())
  await app.fillField("New password", NEW_PASSWORD)
  await app.pressButton("Save and sign in")

  await app.expectText("Your open tickets")
  await (await openApp()).signIn({ email: partnerEmail, password: NEW_PASSWORD })
})

test("a signed-in user signs out to continue with a link", async ({ server, mailbox, openApp }) => {
  const code = await requestResetCode(server, mailbox, partnerEmail)
  const app = await openApp("employee1", `/set-password?code=${code}`)
  await app.expectText("You’re already signed in")

  await app.pressButton("Sign out and continue")
  await app.fillField("New password", NEW_PASSWORD)
  await app.pressButton("Save and sign in")

  await app.expectText("Your open tickets")
})

test("a link that is used while its form is open says so", async ({
  server,
  mailbox,
  openApp,
  request,
}) => {
  const code = await requestResetCode(server, mailbox, partnerEmail)
  const app = await openApp(undefined, `/set-password?code=${code}`)
  await app.fillField("New password", NEW_PASSWORD)
  await request.post(`${server.url}/auth/codes/redeem`, { data: { code, password: NEW_PASSWORD } })

  await app.pressButton("Save and sign in")

  await app.expectText("This link was already used")
})

test("a revoked invite opens as expired", async ({ mailbox, openApp }) => {
  const admin = await openApp("admin", "/employees")
  await admin.pressRow("Tomás Leal")
  await admin.pressButton("Resend invite")
  const code = await mailbox.waitForCode("tomas.leal@loggia.test")

  await admin.pressButton("More actions")
  await admin.pressRow("Revoke invite")
  await admin.pressButton("Yes, revoke it")
  await admin.expectText("Invite revoked")

  const invitee = await openApp(undefined, `/set-password?code=${code}`)
  await invitee.expectText("This link has expired")
})

test("a deactivated employee who reopens the app is signed out with an explanation", async ({
  openApp,
}) => {
  const employee = await openApp("employee1")
  await employee.page.goto("about:blank")
  const admin = await openApp("admin", "/employees")

  await admin.pressRow("Diego Barrera")
  await admin.pressButton("More actions")
  await admin.pressRow("Deactivate")
  await admin.pressButton("Yes, deactivate")
  await expect(admin.getButton("Reactivate")).toBeVisible()
  await employee.page.goto("/")

  await employee.expectText("Your account was deactivated")
})

test("cached partners do not cross centers", async ({ openApp }) => {
  const app = await openApp("admin", "/partners")
  await app.expectText("Amapola Flowers")
  await app.pressButton("Back")
  await app.setServerReachable(false)

  await app.pressButton(/^Switch center/)
  await app.selectChoice("Plaza Los Olivos")
  await app.selectTab("More")
  await app.pressRow("Partners")

  await app.expectText("Not on this phone yet")
  await app.setServerReachable(true)
  await app.expectText("Olivo Deli")
  await expect(app.getText("Amapola Flowers")).toHaveCount(0)
})

test("cached partners do not cross users", async ({ server, openApp }) => {
  const app = await openApp("admin", "/partners")
  await app.expectText("Amapola Flowers")
  await app.pressButton("Back")
  await app.selectTab("More")
  await app.pressRow("Profile")
  await app.pressButton("Sign out")
  await app.page.route(`${server.url}/centers/*/partners*`, (route) => route.abort())

  await app.signIn(getCredentials("admin2"))
  await app.selectTab("More")
  await app.pressRow("Partners")

  await app.expectText("Not on this phone yet")
})
