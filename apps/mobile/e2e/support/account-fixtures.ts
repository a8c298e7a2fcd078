import { execFile } from "node:child_process"
import path from "node:path"
import { promisify } from "node:util"
import { type ApiServer, BINARY_DIRECTORY, startApiServer } from "@test/api-server"
import type { AppPage } from "./app-page"
import { test as base } from "./fixtures"
import { extractCode, type Mailbox, startMailbox } from "./mailbox"

export const NEW_PASSWORD = "three green arcades"

/** A test whose server sends its mail to `mailbox`. */
export const test = base.extend<{ mailbox: Mailbox; isDatabaseEmpty: boolean }>({
  isDatabaseEmpty: [false, { option: true }],

  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's dependencies from this pattern.
  mailbox: async ({}, use) => {
    const mailbox = await startMailbox()
    await use(mailbox)
    await mailbox.stop()
  },

  server: async ({ mailbox, isDatabaseEmpty }, use) => {
    const server = await startApiServer({
      isEmpty: isDatabaseEmpty,
      environment: { SMTP_URL: mailbox.smtpUrl },
    })
    await use(server)
    await server.stop()
  },
})

/** Runs the production binary's create-admin for Harbor Arcade, and returns the printed invite code. */
export async function runCreateAdmin(server: ApiServer) {
  const { stdout } = await promisify(execFile)(
    path.join(BINARY_DIRECTORY, "loggia"),
    [
      "create-admin",
      "--email=nora@harbor.test",
      "--name=Nora Beltrán",
      "--center=Harbor Arcade",
      "--timezone=America/Mexico_City",
    ],
    { env: { ...process.env, DATABASE_URL: server.databaseUrl, PUBLIC_URL: server.url } },
  )
  return extractCode(stdout)
}

export async function submitCode(app: AppPage, code: string) {
  await app.fillField("Code", code)
  await app.pressButton("Continue")
}

export async function acceptInvite(app: AppPage) {
  await app.fillField("Choose a password", NEW_PASSWORD)
  await app.pressButton("Join and sign in")
}

export async function requestResetCode(server: ApiServer, mailbox: Mailbox, email: string) {
  await fetch(`${server.url}/auth/password-resets`, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify({ email }),
  })
  return mailbox.waitForCode(email)
}
