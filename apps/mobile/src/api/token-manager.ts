import type { TokenStorage } from "@/adapters/token-storage"
import { ApiError, hasCode, hasStatus } from "./errors"
import type { TokenPair } from "./schema"

export type SignOutReason = "expired" | "deactivated"

export type TokenManager = {
  getTokens: () => Promise<TokenPair | null>
  /** Starts or, with null, ends a session. Operations of the previous session are not retried. */
  setTokens: (tokens: TokenPair | null) => Promise<void>
  /** Runs `operation` with the access token; after a 401 it refreshes and runs it once more. */
  runAuthorized: <Result>(operation: (accessToken: string) => Promise<Result>) => Promise<Result>
}

type Dependencies = {
  storage: TokenStorage
  requestRefresh: (refreshToken: string) => Promise<TokenPair>
  onRefused: (reason: SignOutReason) => void
}

/** The state of one sign-in. Its identity tells a late response from a current one. */
type Credentials = { tokens?: TokenPair | null; pendingRefresh?: Promise<void> }

function createSignedOutError(): ApiError {
  return new ApiError({ status: 401, code: "unauthorized", title: "Please sign in again." })
}

export function createTokenManager({
  storage,
  requestRefresh,
  onRefused,
}: Dependencies): TokenManager {
  let current: Credentials = {}

  // Tokens are read on demand, because the keychain is unreadable while the phone is locked.
  async function loadTokens(credentials: Credentials): Promise<TokenPair | null> {
    if (credentials.tokens === undefined) {
      const storedTokens = await storage.readTokens()
      credentials.tokens ??= storedTokens
    }
    return credentials.tokens
  }

  async function requireTokens(credentials: Credentials): Promise<TokenPair> {
    const tokens = await loadTokens(credentials)
    if (!tokens) reportRefusal(credentials, "expired")
    if (!tokens || credentials !== current) throw createSignedOutError()
    return tokens
  }

  function reportRefusal(credentials: Credentials, reason: SignOutReason): void {
    if (credentials === current) onRefused(reason)
  }

  async function rotateTokens(credentials: Credentials, refreshToken: string): Promise<void> {
    try {
      const tokens = await requestRefresh(refreshToken)
      if (credentials === current) await storage.writeTokens(tokens)
      credentials.tokens = tokens
    } catch (error) {
      if (hasStatus(error, 401)) reportRefusal(credentials, "expired")
      throw error
    } finally {
      credentials.pendingRefresh = undefined
    }
  }

  async function runWithRefresh<Result>(
    credentials: Credentials,
    operation: (accessToken: string) => Promise<Result>,
  ): Promise<Result> {
    const tokens = await requireTokens(credentials)
    try {
      return await operation(tokens.accessToken)
    } catch (error) {
      if (!hasStatus(error, 401) || credentials !== current) throw error
    }
    if (credentials.tokens === tokens) {
      credentials.pendingRefresh ??= rotateTokens(credentials, tokens.refreshToken)
      await credentials.pendingRefresh
    }
    return operation((await requireTokens(credentials)).accessToken)
  }

  return {
    getTokens: () => loadTokens(current),

    async setTokens(tokens) {
      current = { tokens }
      await (tokens ? storage.writeTokens(tokens) : storage.clearTokens())
    },

    async runAuthorized(operation) {
      const credentials = current
      try {
        return await runWithRefresh(credentials, operation)
      } catch (error) {
        if (hasCode(error, "account_deactivated")) reportRefusal(credentials, "deactivated")
        throw error
      }
    },
  }
}
