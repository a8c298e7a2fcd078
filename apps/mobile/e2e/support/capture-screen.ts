import path from "node:path"
import AxeBuilder from "@axe-core/playwright"
import { expect, type Page } from "@playwright/test"
import type { AppPage } from "./app-page"

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../../../screenshots")

const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } }
const LARGE_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 24 } }

/** Waits for layout callbacks, the renders that they cause, and images. */
async function waitForPaint(page: Page) {
  await page.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 12; frameIndex++) await new Promise(requestAnimationFrame)
    await Promise.allSettled(
      [...document.images]
        .filter((image) => image.checkVisibility())
        .map((image) => image.decode()),
    )
  })
}

async function checkAccessibility(page: Page, name: string) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze()
  const seriousViolations = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 160)} ${nodes[0].failureSummary}`)
  expect.soft(seriousViolations, `accessibility of ${name}`).toEqual([])
}

type CaptureOptions = {
  /** Skips the wait for spinners and toasts to go. */
  isTransient?: boolean
  /** Runs before each image, to restore a state that expires. */
  prepareImage?: () => Promise<void>
}

/** Saves the current screen in light and dark at both phone sizes, and scans it with axe. */
export async function captureScreen(
  { page }: AppPage,
  name: string,
  { isTransient, prepareImage }: CaptureOptions = {},
) {
  if (!isTransient) {
    await expect(page.getByRole("progressbar", { name: "Loading" })).toHaveCount(0)
    await expect(page.getByTestId("toast")).toHaveCount(0)
  }
  const devTools = await page.context().newCDPSession(page)
  for (const { insets, ...viewport } of [SMALL_PHONE, LARGE_PHONE]) {
    await page.setViewportSize(viewport)
    await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets })
    for (const colorScheme of ["dark", "light"] as const) {
      await page.emulateMedia({ colorScheme })
      await prepareImage?.()
      await waitForPaint(page)
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${viewport.width}-${colorScheme}`, `${name}.png`),
      })
      if (viewport.width === LARGE_PHONE.width)
        await checkAccessibility(page, `${name} (${colorScheme})`)
    }
  }
}
