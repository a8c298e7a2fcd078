import type { TokenPair } from "@/api/schema"

export type TokenStorage = {
  /** Resolves to null when no tokens are stored, and rejects when the storage is unreadable. */
  readTokens: () => Promise<TokenPair | null>
  writeTokens: (tokens: TokenPair) => Promise<void>
  clearTokens: () => Promise<void>
}
