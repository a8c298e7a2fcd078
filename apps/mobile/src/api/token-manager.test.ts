import { createFakeTokenStorage } from "@test/fake-adapters"
import { ApiError, NetworkError } from "./errors"
import { createTokenManager } from "./token-manager"

const UNAUTHORIZED = new ApiError({ status: 401, code: "unauthorized", title: "" })
const NEW_TOKENS = { accessToken: "valid", refreshToken: "second" }

function createManager() {
  const storage = createFakeTokenStorage({ accessToken: "expired", refreshToken: "first" })
  const requestRefresh = jest.fn().mockResolvedValue(NEW_TOKENS)
  const onRefused = jest.fn()
  return {
    storage,
    requestRefresh,
    onRefused,
    ...createTokenManager({ storage, requestRefresh, onRefused }),
  }
}

async function requireValidToken(accessToken: string) {
  if (accessToken !== "valid") throw UNAUTHORIZED
  return "ok"
}

test("parallel 401 responses share one refresh", async () => {
  const { runAuthorized, requestRefresh } = createManager()

  const results = await Promise.all([
    runAuthorized(requireValidToken),
    runAuthorized(requireValidToken),
  ])

  expect(results).toEqual(["ok", "ok"])
  expect(requestRefresh).toHaveBeenCalledTimes(1)
})

test("refreshed tokens are stored", async () => {
  const { runAuthorized, storage } = createManager()

  await runAuthorized(requireValidToken)

  expect(await storage.readTokens()).toEqual(NEW_TOKENS)
})

test("a refused refresh signs out", async () => {
  const { runAuthorized, requestRefresh, onRefused } = createManager()
  requestRefresh.mockRejectedValue(UNAUTHORIZED)

  await expect(runAuthorized(requireValidToken)).rejects.toBe(UNAUTHORIZED)

  expect(onRefused).toHaveBeenCalledWith("expired")
})

test("a refresh that times out does not sign out", async () => {
  const { runAuthorized, requestRefresh, onRefused } = createManager()
  requestRefresh.mockRejectedValue(new NetworkError("timeout"))

  await expect(runAuthorized(requireValidToken)).rejects.toThrow(NetworkError)

  expect(onRefused).not.toHaveBeenCalled()
})

test("unreadable token storage does not sign out", async () => {
  const { runAuthorized, storage, onRefused } = createManager()
  jest.spyOn(storage, "readTokens").mockRejectedValueOnce(new Error("keychain is locked"))

  await expect(runAuthorized(requireValidToken)).rejects.toThrow("keychain is locked")

  expect(onRefused).not.toHaveBeenCalled()
})

test.each([
  ["account_deactivated", [["deactivated"]]],
  ["forbidden", []],
])("403 %s reports the refusals %j", async (code, expectedCalls) => {
  const { runAuthorized, onRefused } = createManager()
  const error = new ApiError({ status: 403, code, title: "" })

  await expect(runAuthorized(() => Promise.reject(error))).rejects.toBe(error)

  expect(onRefused.mock.calls).toEqual(expectedCalls)
})

test("an operation of the previous user is not retried with the next user's token", async () => {
  const { runAuthorized, setTokens } = createManager()
  const operation = jest.fn(async () => {
    await setTokens(NEW_TOKENS)
    throw UNAUTHORIZED
  })

  await expect(runAuthorized(operation)).rejects.toBe(UNAUTHORIZED)

  expect(operation).toHaveBeenCalledTimes(1)
})
