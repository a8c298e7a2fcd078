import * as SecureStore from "expo-secure-store"
import type { TokenStorage } from "../token-storage"

const TOKENS_KEY = "loggia.tokens"

export const secureTokenStorage: TokenStorage = {
  async readTokens() {
    return JSON.parse((await SecureStore.getItemAsync(TOKENS_KEY)) ?? "null")
  },
  writeTokens: (tokens) =>
    SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens), {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  clearTokens: () => SecureStore.deleteItemAsync(TOKENS_KEY),
}
