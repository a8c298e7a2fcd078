import AsyncStorage from "@react-native-async-storage/async-storage"
import { focusManager, type QueryClient } from "@tanstack/react-query"
import { ApiError, NetworkError } from "@/api/errors"
import { type CachePersistence, createCachePersistence } from "./cache-persistence"
import { MAX_CACHE_BYTES, MAX_CACHED_PAGE_COUNT } from "./cache-serialization"
import { createQueryClient } from "./query-client"

let queryClient: QueryClient
let persistence: CachePersistence
let stopSaving: () => void

beforeEach(async () => {
  jest.useFakeTimers()
  await AsyncStorage.clear()
  queryClient = createQueryClient()
  persistence = createCachePersistence(queryClient, "user-1")
  stopSaving = persistence.startSaving()
  queryClient.setQueryData(["home"], "cached")
})

afterEach(() => {
  stopSaving()
  jest.useRealTimers()
})

async function restoreClient({ userId = "user-1", elapsedMs = 1_000 } = {}) {
  await jest.advanceTimersByTimeAsync(elapsedMs)
  const restoredClient = createQueryClient()
  await createCachePersistence(restoredClient, userId).restoreCache()
  return restoredClient
}

function failRefetch(error: Error) {
  return queryClient.prefetchQuery({ queryKey: ["home"], queryFn: () => Promise.reject(error) })
}

/** Caches 3 MB in characters of three bytes, the highest index last. */
function overfillCache() {
  for (let index = 1; index <= 100; index++) {
    queryClient.setQueryData(["ticket", index], "漏".repeat(10_000), {
      updatedAt: Date.now() + index,
    })
  }
}

test("a cache is restored after 30 days", async () => {
  const restoredClient = await restoreClient({ elapsedMs: 30 * 86_400_000 })

  expect(restoredClient.getQueryData(["home"])).toBe("cached")
})

test("leaving the foreground saves at once", async () => {
  focusManager.setFocused(false)

  expect((await restoreClient({ elapsedMs: 0 })).getQueryData(["home"])).toBe("cached")
})

test("data outlives a failed refetch", async () => {
  await failRefetch(new NetworkError())

  expect((await restoreClient()).getQueryState(["home"])).toMatchObject({
    data: "cached",
    error: null,
  })
})

test("data that the server has since denied is not restored", async () => {
  await failRefetch(new ApiError({ status: 404, code: "not_found", title: "Not found" }))

  expect((await restoreClient()).getQueryData(["home"])).toBeUndefined()
})

test("another user's cache is not restored", async () => {
  expect((await restoreClient({ userId: "user-2" })).getQueryData(["home"])).toBeUndefined()
})

test("a full cache keeps the most recent data within its size limit", async () => {
  overfillCache()

  const restoredClient = await restoreClient()

  expect(Buffer.byteLength(await AsyncStorage.getItem("loggia:cache"))).toBeLessThanOrEqual(
    MAX_CACHE_BYTES,
  )
  expect(restoredClient.getQueryData(["ticket", 100])).toBeDefined()
  expect(restoredClient.getQueryData(["ticket", 1])).toBeUndefined()
})

test("a full cache keeps old data that is pinned", async () => {
  persistence.pinQuery(["ticket", 1])
  overfillCache()

  expect((await restoreClient()).getQueryData(["ticket", 1])).toBeDefined()
})

test("a long list keeps its first pages", async () => {
  const pages = Array.from({ length: 50 }, (_value, index) => index)
  queryClient.setQueryData(["list"], { pages, pageParams: pages })

  const expectedPages = pages.slice(0, MAX_CACHED_PAGE_COUNT)
  expect((await restoreClient()).getQueryData(["list"])).toEqual({
    pages: expectedPages,
    pageParams: expectedPages,
  })
})

test("a pending save does not bring back a removed cache", async () => {
  stopSaving()
  await persistence.removeCache()

  expect((await restoreClient()).getQueryData(["home"])).toBeUndefined()
})
