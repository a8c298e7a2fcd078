import * as SecureStore from "expo-secure-store"
import { secureTokenStorage } from "./secure-token-storage"

jest.mock("expo-secure-store", () => {
  const values = new Map()
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: jest.fn(async (key) => values.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => {
      if (!/^[\w.-]+$/.test(key)) throw new Error(`key ${key} has invalid characters`)
      values.set(key, value)
    }),
    deleteItemAsync: async (key) => values.delete(key),
  }
})

const TOKENS = { accessToken: "access", refreshToken: "refresh" }

beforeEach(() => secureTokenStorage.writeTokens(TOKENS))

test("written tokens are read back", async () => {
  expect(await secureTokenStorage.readTokens()).toEqual(TOKENS)
})

test("cleared tokens read as null", async () => {
  await secureTokenStorage.clearTokens()

  expect(await secureTokenStorage.readTokens()).toBeNull()
})

test("tokens stay on this device", () => {
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.any(String), expect.any(String), {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  })
})

test("a locked keychain rejects instead of reading as signed out", async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error("keychain is locked"))

  await expect(secureTokenStorage.readTokens()).rejects.toThrow("keychain is locked")
})
