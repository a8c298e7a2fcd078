import { captureScreen } from "../support/capture-screen"
import { test } from "../support/fixtures"

const ACCOUNTS_BY_ROLE = { admin: "admin", employee: "employee1", partner: "partner1" }

for (const [role, accountName] of Object.entries(ACCOUNTS_BY_ROLE)) {
  test(`Home, More and Create for the ${role} role`, async ({ openApp }) => {
    const app = await openApp(accountName)
    await captureScreen(app, `home-${role}`)
    await app.selectTab("More")
    await captureScreen(app, `home-${role}-more`)
    await app.pressButton("Create")
    await captureScreen(app, `home-${role}-create`)
  })
}
