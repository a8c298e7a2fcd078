import AsyncStorage from "@react-native-async-storage/async-storage"
import { onlineManager } from "@tanstack/react-query"
import { cleanup, configure, render, screen } from "@testing-library/react-native"
import { Linking } from "react-native"
import type { Adapters } from "@/adapters/adapters"
import { createSession } from "@/api/session"
import { App } from "@/app"
import { type AccountName, type ApiServer, startApiServer, type TestClient } from "./api-server"
import { createFakeAdapters } from "./fake-adapters"

// Importing this module gives every test of a file a new install and its own seeded server.
const nodeFetch = globalThis.fetch
let server: ApiServer
let installedAdapters: Adapters

configure({ asyncUtilTimeout: 20_000 })

beforeEach(async () => {
  // Responses of a real server arrive outside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false
  setServerReachable(true)
  server = await startApiServer()
  await AsyncStorage.clear()
  onlineManager.setOnline(true)
})

afterEach(async () => {
  cleanup()
  await server.stop()
})

export function createClient(accountName: AccountName): Promise<TestClient> {
  return server.createClient(accountName)
}

/** Cuts or restores the app's HTTP connection; test clients keep theirs. */
export function setServerReachable(isReachable: boolean): void {
  globalThis.fetch = isReachable ? nodeFetch : () => Promise.reject(new TypeError("fetch failed"))
}

/** Lets the app's POST requests to a URL that ends in `pathSuffix` reach the server, and fails their responses. */
export function dropPostResponses(pathSuffix: string): void {
  globalThis.fetch = async (url, init) => {
    const response = await nodeFetch(url, init)
    if (init.method === "POST" && String(url).endsWith(pathSuffix))
      throw new TypeError("fetch failed")
    return response
  }
}

function launchApp(linkPath?: string): void {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(linkPath ? `loggia:/${linkPath}` : null)
  render(<App apiUrl={server.url} adapters={installedAdapters} />)
}

/** Starts the app, signed in when given an account, at the deep link `linkPath`. */
export async function renderApp(
  accountName?: AccountName,
  linkPath?: string,
  adapters: Partial<Adapters> = {},
): Promise<void> {
  installedAdapters = { ...createFakeAdapters(), ...adapters }
  if (accountName) {
    const { tokens } = await createClient(accountName)
    await createSession(server.url, installedAdapters.tokenStorage).signInWithTokens(tokens)
  }
  launchApp(linkPath)
}

/** Closes the app and starts it again with what it had stored. */
export function restartApp(linkPath?: string): void {
  screen.unmount()
  launchApp(linkPath)
}
