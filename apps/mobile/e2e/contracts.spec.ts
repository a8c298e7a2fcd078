import { addCalendarDays, getCenterToday } from "@/lib/dates"
import { test } from "./support/fixtures"

test("Acceptance check 7: Contract status", async ({ openApp }) => {
  const app = await openApp("admin", "/contracts")

  await app.pressButton("Add contract")
  await app.selectOption("Unit", "A-6")
  await app.selectOption("Partner", "Amapola Flowers")
  await app.pickDateTime("End date", addCalendarDays(getCenterToday("America/Mexico_City"), 30))
  await app.fillField("Base rent", "1,250.50")
  await app.pressButton("Save contract")

  await app.expectText("Expiring · 30 days left")
})
