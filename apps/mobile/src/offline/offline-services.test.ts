import { createFakeAdapters } from "@test/fake-adapters"
import { buildTicketWrite } from "@test/queue-fixtures"
import { createSession } from "@/api/session"
import { createApiClient } from "@/api/transport"
import { createOfflineServices } from "./offline-services"

test("a list request that began before a write was sent starts again", async () => {
  const adapters = createFakeAdapters()
  const session = createSession("https://api.invalid", adapters.tokenStorage)
  const api = createApiClient(session.apiUrl, async () => Response.json({}))
  const { queryClient, queue, startServices } = createOfflineServices(
    { ...session, api },
    adapters,
    "user-1",
  )
  const stopServices = startServices()
  const queryFn = jest
    .fn()
    .mockReturnValueOnce(new Promise(() => undefined))
    .mockResolvedValue(["Leak"])
  const pendingList = queryClient.fetchQuery({ queryKey: ["tickets"], queryFn })

  await queue.enqueueWrite("center-1", buildTicketWrite("Leak"))

  expect(await pendingList).toEqual(["Leak"])
  stopServices()
})
