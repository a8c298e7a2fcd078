import { existsSync } from "node:fs"
import path from "node:path"
import { defineConfig } from "@playwright/test"

const CHROMIUM_NAMES = ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome"]

function findChromium() {
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)))
    .find(existsSync)
  if (!executablePath)
    throw new Error(`none of ${CHROMIUM_NAMES.join(", ")} is on PATH; set CHROMIUM_PATH`)
  return executablePath
}

export default defineConfig({
  globalSetup: "../test/build-api-server.js",
  outputDir: "test-results",
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    // The phone is far from the sample center, so a date shown in the phone's zone fails a test.
    timezoneId: "Asia/Tokyo",
    locale: "en-US",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    contextOptions: { reducedMotion: "reduce" },
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: ["--disable-gpu"],
    },
  },
  projects: [
    { name: "e2e", testMatch: "*.spec.ts" },
    { name: "bench", testMatch: "*.bench.ts", timeout: 600_000, workers: 1 },
    {
      name: "screenshots",
      testMatch: "*.screenshots.ts",
      timeout: 600_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
})
