import { once } from "node:events"
import { createServer } from "node:http"
import type { AddressInfo } from "node:net"
import path from "node:path"
import { type BrowserContext, test as base, expect } from "@playwright/test"
import { type AccountName, type ApiServer, getCredentials, startApiServer } from "@test/api-server"
import sirv from "sirv"
import { AppPage } from "./app-page"

const PREVIEW_DIRECTORY = path.resolve(__dirname, "../../dev/dist")

/** Opens the app as a new install. With an account it signs in, and then follows `linkPath`. */
type OpenApp = (accountName?: AccountName, linkPath?: string) => Promise<AppPage>

export const test = base.extend<{ server: ApiServer; openApp: OpenApp }, { previewUrl: string }>({
  previewUrl: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's dependencies from this pattern.
    async ({}, use) => {
      const previewServer = createServer(sirv(PREVIEW_DIRECTORY, { single: true })).listen(
        0,
        "127.0.0.1",
      )
      await once(previewServer, "listening")
      await use(`http://127.0.0.1:${(previewServer.address() as AddressInfo).port}`)
      previewServer.close()
    },
    { scope: "worker" },
  ],

  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's dependencies from this pattern.
  server: async ({}, use) => {
    const server = await startApiServer()
    await use(server)
    await server.stop()
  },

  openApp: async ({ browser, server, previewUrl }, use) => {
    const contexts: BrowserContext[] = []
    const pageErrors: Error[] = []

    await use(async (accountName, linkPath) => {
      const context = await browser.newContext({ baseURL: previewUrl })
      contexts.push(context)
      await context.addInitScript(
        (testApiUrl) => Object.assign(globalThis, { testApiUrl }),
        server.url,
      )
      const app = new AppPage(await context.newPage(), server.url)
      app.page.on("pageerror", (error) => pageErrors.push(error))
      await app.page.goto("/")
      if (accountName) await app.signIn(getCredentials(accountName))
      if (linkPath) await app.page.goto(linkPath)
      return app
    })

    await Promise.all(contexts.map((context) => context.close()))
    expect(pageErrors).toEqual([])
  },
})

export { expect }
