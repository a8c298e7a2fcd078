import AsyncStorage from "@react-native-async-storage/async-storage"
import { focusManager } from "@tanstack/react-query"
import { getCredentials } from "@test/api-server"
import { createFakeTokenStorage } from "@test/fake-adapters"
import { createFakePhotoStorage } from "@test/fake-photos"
import { buildTicketWrite, importPhotos, storeWrites } from "@test/queue-fixtures"
import {
  createClient,
  dropPostResponses,
  renderApp,
  restartApp,
  setServerReachable,
} from "@test/render-app"
import { createTask, getTask, getTicket, searchTickets } from "@test/ticket-fixtures"
import { expectText, fillField, pressButton, selectTab, signIn } from "@test/user-actions"
import { screen, waitFor } from "@testing-library/react-native"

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
  const task = await createTask(admin, null)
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

/** Stores a ticket of partner1 that the server refuses for its blank title. */
async function storeRefusedTicket() {
  const partner = await createClient("partner1")
  const write = buildTicketWrite("Skylight cracked", {
    payload: { category: "maintenance", title: " " },
  })
  await storeWrites(partner, [write])
  return { partner, write }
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
  expect(await searchTickets(admin, "Skylight")).toHaveLength(2)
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
  expect(await getTask(admin, task.id)).toMatchObject({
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
  const { partner, write } = await storeRefusedTicket()
  await renderApp("partner1")

  await pressButton("A change was not sent")
  await pressButton("Edit")
  await fillField("Title", "Skylight broken")
  await pressButton("Send ticket")

  await waitFor(async () =>
    expect(await searchTickets(partner, "Skylight")).toMatchObject([
      { id: write.recordId, title: "Skylight broken" },
    ]),
  )
})

test("discarding a refused ticket on its own screen returns to the list", async () => {
  await storeRefusedTicket()
  await renderApp("partner1", "/tickets")
  await pressButton("Not sent")

  await pressButton("Discard")
  await pressButton("Discard change")

  await expectText("Water leak above till")
  expect(screen.queryByText("Not sent")).toBeNull()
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
  dropPostResponses("/tickets")
  await renderApp("admin", "/sync", adapters)
  await waitFor(async () => expect(await searchTickets(admin, "Skylight")).toHaveLength(1))
  await adapters.tokenStorage.writeTokens((await createClient("admin")).tokens)

  setServerReachable(true)
  restartApp("/sync")

  await expectText("Everything is synced")
  const ticket = await getTicket(admin, write.recordId)
  expect(await searchTickets(admin, "Skylight")).toHaveLength(1)
  expect(ticket.photoKeys).toHaveLength(2)
  expect(ticket.timeline).toHaveLength(1)
})

test("after a refused refresh the same user's sign-in sends both queued tickets once", async () => {
  const admin = await queueTwoTicketsWithRefusedRefresh()

  await signIn(getCredentials("admin"))
  await openSyncScreen()

  await expectText("Everything is synced")
  expect(await searchTickets(admin, "Skylight")).toHaveLength(2)
})

test("after a refused refresh another user neither sees nor sends the queued tickets", async () => {
  const admin = await queueTwoTicketsWithRefusedRefresh()

  await signIn(getCredentials("employee1"))
  await openSyncScreen()

  await expectText("Everything is synced")
  expect(await searchTickets(admin, "Skylight")).toEqual([])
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
