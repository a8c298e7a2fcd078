import { spawn } from "node:child_process"
import { once } from "node:events"
import { mkdtempSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import path from "node:path"
import { pathToFileURL } from "node:url"
import createClient from "openapi-fetch"
import type { ApiScope } from "@/api/queries"
import type { LoginInput, paths, TokenPair, User } from "@/api/schema"
import type { ApiClient } from "@/api/transport"
import accounts from "../../api/dev/accounts.json"

export const BINARY_DIRECTORY = path.resolve(__dirname, "../../api/dist/test")

/** The local part of an e-mail address in accounts.json, such as "admin" or "partner1". */
export type AccountName = string

/** A signed-in API client for arranging and checking records. `path` holds the centerId parameter. */
export type TestClient = ApiScope & { path: { centerId: string }; user: User; tokens: TokenPair }

export type ApiServer = {
  url: string
  databaseUrl: string
  createClient: (accountName: AccountName) => Promise<TestClient>
  stop: () => Promise<void>
}

// Captured before a test replaces the global to cut the app's connection.
const nodeFetch = globalThis.fetch

export function getCredentials(accountName: AccountName): LoginInput {
  const { email, password } = accounts.find((account) =>
    account.email.startsWith(`${accountName}@`),
  )
  return { email, password }
}

function createThrowingClient(baseUrl: string, headers = {}): ApiClient {
  return createClient<paths>({
    baseUrl,
    headers,
    async fetch(request) {
      const response = await nodeFetch(request)
      if (!response.ok)
        throw new Error(`${request.method} ${request.url} returned ${await response.text()}`)
      return response
    },
  })
}

async function createTestClient(url: string, accountName: AccountName): Promise<TestClient> {
  const { data: tokens } = await createThrowingClient(url).POST("/auth/login", {
    body: getCredentials(accountName),
  })
  const api = createThrowingClient(url, { Authorization: `Bearer ${tokens.accessToken}` })
  const { data: user } = await api.GET("/me")
  const [centerId] = user.centerIds
  return { api, centerId, path: { centerId }, user, tokens }
}

type ApiServerOptions = { isEmpty?: boolean; environment?: Record<string, string> }

/** Starts the real server on a free port with a database of its own, which it drops when it stops. */
export async function startApiServer({
  isEmpty = false,
  environment,
}: ApiServerOptions = {}): Promise<ApiServer> {
  const mediaDirectory = mkdtempSync(path.join(tmpdir(), "loggia-media-"))
  const server = spawn(path.join(BINARY_DIRECTORY, "dev"), ["-ephemeral", `-seed=${!isEmpty}`], {
    cwd: BINARY_DIRECTORY,
    env: {
      ...process.env,
      HTTP_ADDR: "127.0.0.1:0",
      MEDIA_URL: pathToFileURL(mediaDirectory).href,
      SMTP_URL: "smtp://terminal.invalid",
      ...environment,
    },
    stdio: ["ignore", "pipe", "inherit"],
  })
  const exit = once(server, "exit")
  let databaseUrl: string
  const url = await new Promise<string>((resolve, reject) => {
    server.stdout.on("data", (output) => {
      databaseUrl ??= String(output).match(/Ephemeral database: (\S+)/)?.[1]
      const port = String(output).match(/Loggia API: \S+:(\d+)/)?.[1]
      if (port) resolve(`http://127.0.0.1:${port}`)
    })
    exit.then(
      ([code]) => reject(new Error(`API server exited with code ${code} before listening`)),
      reject,
    )
  })

  return {
    url,
    databaseUrl,
    createClient: (accountName) => createTestClient(url, accountName),
    async stop() {
      server.kill()
      await exit
      rmSync(mediaDirectory, { recursive: true })
    },
  }
}
