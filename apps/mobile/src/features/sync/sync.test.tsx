import AsyncStorage from "@react-native-async-storage/async-storage"
import { focusManager } from "@tanstack/react-query"
import { getCredentials, type TestClient } from "@test/api-server"
import { createFakeTokenStorage } from "@test/fake-adapters"
import { createFakePhotoStorage } from "@test/fake-photos"
import { buildTicketWrite, importPhotos, storeWrites } from "@test/queue-fixtures"
import { createClient, renderApp, restartApp, setServerReachable } from "@test/render-app"
import { expectText, fillField, pressButton, selectTab } from "@test/user-actions"
import { screen, waitFor } from "@testing-library/react-native"

async function findTickets({ api, path }: TestClient, q: string) {
  const { data } = await api.GET("/centers/{centerId}/tickets", { params: { path, query: { q } } })
  return data.items
}

async function signIn(accountName: string) {
  const { email, password } = getCredentials(accountName)
  await fillField("E-mail", email)
  await fillField("Password", password)
  await pressButton("Sign in")
}

async function openSyncScreen() {
  await selectTab("More")
  await pressButton("Sync")
}

/** Signs the administrator in online, and leaves two unsent tickets for the next start. */
async function queueTwoTickets(adapters = {}) {
  const admin = await createClient("admin")
  await renderApp("admin", undefined, adapters)
  await expectText("Needs triage")
  await storeWrites(admin, [
    buildTicketWrite("Skylight cracked"),
    buildTicketWrite("Skylight leaks"),
  ])
  return admin
}

async function queueTwoTicketsWithRefusedRefresh(adapters = {}) {
  const tokenStorage = createFakeTokenStorage()
  const admin = await queueTwoTickets({ ...adapters, tokenStorage })
  await tokenStorage.writeTokens({ accessToken: "expired", refreshToken: "revoked" })
  restartApp()
  await expectText("Welcome back")
  return admin
}

/** Opens the Sync screen with an employee's update to a task that is not assigned to them. */
async function renderRefusedTaskUpdate() {
  const [admin, employee] = await Promise.all([createClient("admin"), createClient("employee1")])
  const { data: task } = await admin.api.POST("/centers/{centerId}/tasks", {
    params: { path: admin.path },
    body: { type: "operational", title: "Check the pump", dueDate: "2099-01-01" },
  })
  const photoStorage = createFakePhotoStorage()
  const notes = "Replaced the seal"
  const photos = await importPhotos(photoStorage, 1)
  await storeWrites(employee, [
    {
      kind: "createTaskUpdate",
      recordId: task.id,
      title: task.title,
      text: notes,
      payload: { notes },
      photos,
    },
  ])
  await renderApp("employee1", undefined, { photoStorage })
  await pressButton("Review")
  return { admin, employee, task, photoStorage }
}

test("a cold start offline shows Home, and its banner opens the waiting changes", async () => {
  await queueTwoTickets()
  setServerReachable(false)

  restartApp()

  await expectText("Needs triage")
  await pressButton("2 waiting")
  await expectText("Skylight leaks")
})

test("waiting changes are sent on return to the foreground", async () => {
  const admin = await queueTwoTickets()
  setServerReachable(false)
  restartApp("/sync")
  await expectText("Offline")
  focusManager.setFocused(false)

  setServerReachable(true)
  focusManager.setFocused(true)

  await expectText("Everything is synced")
  expect(await findTickets(admin, "Skylight")).toHaveLength(2)
})

test("a refused change keeps its text and photos, and shows the reason", async () => {
  await renderRefusedTaskUpdate()

  await expectText("Replaced the seal")
  expect(screen.getByRole("alert")).toHaveTextContent(/assigned/)
  expect(screen.getByRole("button", { name: "Photo 1 of 1" })).toBeOnTheScreen()
})

test("Retry sends a change whose cause of refusal is gone", async () => {
  const { admin, employee, task } = await renderRefusedTaskUpdate()
  const params = { path: { ...admin.path, taskId: task.id } }
  await admin.api.PATCH("/centers/{centerId}/tasks/{taskId}", {
    params,
    body: { version: task.version, assigneeEmployeeId: employee.user.employeeId },
  })

  await pressButton("Retry")

  await expectText("Everything is synced")
  const { data } = await admin.api.GET("/centers/{centerId}/tasks/{taskId}", { params })
  expect(data).toMatchObject({
    notes: expect.stringContaining("Replaced the seal"),
    photoKeys: [expect.any(String)],
  })
})

test("Discard removes the change and its photo files", async () => {
  const { photoStorage } = await renderRefusedTaskUpdate()

  await pressButton("Discard")
  await pressButton("Discard change")

  await expectText("Everything is synced")
  expect(await photoStorage.listFileNames()).toEqual([])
})

test("the toast of a refused ticket leads to its form, which replaces the entry", async () => {
  const partner = await createClient("partner1")
  const write = buildTicketWrite("Skylight cracked", {
    payload: { category: "maintenance", title: " " },
  })
  await storeWrites(partner, [write])
  await renderApp("partner1")

  await pressButton("A change was not sent")
  await pressButton("Edit")
  await fillField("Title", "Skylight broken")
  await pressButton("Send ticket")

  await waitFor(async () =>
    expect(await findTickets(partner, "Skylight")).toMatchObject([
      { id: write.recordId, title: "Skylight broken" },
    ]),
  )
})

test("a ticket whose response was lost is replayed under a new token without a duplicate", async () => {
  const admin = await createClient("admin")
  const adapters = {
    photoStorage: createFakePhotoStorage(),
    tokenStorage: createFakeTokenStorage(),
  }
  const write = buildTicketWrite("Skylight cracked", {
    photos: await importPhotos(adapters.photoStorage, 2),
  })
  await storeWrites(admin, [write])
  const nodeFetch = globalThis.fetch
  globalThis.fetch = async (url, init) => {
    const response = await nodeFetch(url, init)
    if (init.method === "POST" && String(url).endsWith("/tickets"))
      throw new TypeError("response lost")
    return response
  }
  await renderApp("admin", "/sync", adapters)
  await waitFor(async () => expect(await findTickets(admin, "Skylight")).toHaveLength(1))
  await adapters.tokenStorage.writeTokens((await createClient("admin")).tokens)

  setServerReachable(true)
  restartApp("/sync")

  await expectText("Everything is synced")
  const { data: ticket } = await admin.api.GET("/centers/{centerId}/tickets/{ticketId}", {
    params: { path: { ...admin.path, ticketId: write.recordId } },
  })
  expect(await findTickets(admin, "Skylight")).toHaveLength(1)
  expect(ticket.photoKeys).toHaveLength(2)
  expect(ticket.timeline).toHaveLength(1)
})

test("after a refused refresh the same user's sign-in sends both queued tickets once", async () => {
  const admin = await queueTwoTicketsWithRefusedRefresh()

  await signIn("admin")
  await openSyncScreen()

  await expectText("Everything is synced")
  expect(await findTickets(admin, "Skylight")).toHaveLength(2)
})

test("after a refused refresh another user neither sees nor sends the queued tickets", async () => {
  const admin = await queueTwoTicketsWithRefusedRefresh()

  await signIn("employee1")
  await openSyncScreen()

  await expectText("Everything is synced")
  expect(await findTickets(admin, "Skylight")).toEqual([])
})

test("a forced sign-out clears the cache and the downloads", async () => {
  const clearDownloads = jest.fn(async () => undefined)

  await queueTwoTicketsWithRefusedRefresh({ clearDownloads })

  await waitFor(() => expect(clearDownloads).toHaveBeenCalledTimes(1))
  expect(await AsyncStorage.getItem("loggia:cache")).toBeNull()
})

test("signing out with unsent changes says so first", async () => {
  await queueTwoTickets()
  setServerReachable(false)
  restartApp("/profile")

  await pressButton("Sign out")

  await expectText("2 changes have not been sent")
  await pressButton("Sign out anyway")
  await expectText("Welcome back")
})
