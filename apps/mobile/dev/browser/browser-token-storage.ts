import type { TokenStorage } from "@/adapters/token-storage"

const TOKENS_KEY = "loggia-preview:tokens"

export const browserTokenStorage: TokenStorage = {
  readTokens: async () => JSON.parse(localStorage.getItem(TOKENS_KEY) ?? "null"),
  writeTokens: async (tokens) => localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
  clearTokens: async () => localStorage.removeItem(TOKENS_KEY),
}
