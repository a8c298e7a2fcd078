import AsyncStorage from "@react-native-async-storage/async-storage"
import { createChecklist, findUnitChecklist, getChecklist } from "@test/checklist-fixtures"
import { addPhotos } from "@test/photo-actions"
import { createClient, renderApp, restartApp, setServerReachable } from "@test/render-app"
import { expectText, fillField, pressButton, selectChoice } from "@test/user-actions"
import { fireEvent, screen, waitFor } from "@testing-library/react-native"

async function startRun(points?: string[]) {
  const admin = await createClient("admin")
  const { id } = await createChecklist(admin, points)
  await renderApp("employee1", `/checklists/${id}`)
  await pressButton("Run checklist")
  await expectText(/^Point 1 of/)
  return { admin, id, getStoredPoints: async () => (await getChecklist(admin, id)).points }
}

test("Finish jumps to the first pending point", async () => {
  await startRun()
  await selectChoice("Passed")

  await pressButton("Finish")

  await expectText("Point 2 of 3")
  await expectText("Mark this point before you finish.")
})

test("the overview jumps to a point", async () => {
  await startRun()

  await pressButton("All points")
  await pressButton("3. Lights")

  await expectText("Point 3 of 3")
})

test("closing mid-point keeps the photo and the observation", async () => {
  const { getStoredPoints } = await startRun()
  await addPhotos(1)
  await fillField("Observation", "Hinge is loo")

  restartApp()

  await waitFor(async () =>
    expect((await getStoredPoints())[0]).toMatchObject({
      observation: "Hinge is loo",
      photoKeys: [expect.any(String)],
    }),
  )
})

test("Finish locks the checklist while offline", async () => {
  await startRun(["Door"])
  setServerReachable(false)

  await selectChoice("Passed")
  await pressButton("Finish")
  await pressButton("Finish and lock")

  await expectText("Completed · Waiting to sync")
  expect(screen.queryByText("Continue checklist")).toBeNull()
})

test("a result that the phone could not store is stored by Finish", async () => {
  const { getStoredPoints } = await startRun(["Door"])
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("disk is full"))
  fireEvent.press(screen.getByRole("radio", { name: "Passed" }))
  await expectText(/Your last change is not saved/)

  await pressButton("Finish")
  await pressButton("Finish and lock")

  await expectText("Finished")
  expect(await getStoredPoints()).toMatchObject([{ result: "passed" }])
})

test("an employee cannot run a colleague's checklist", async () => {
  const { id } = await findUnitChecklist(await createClient("admin"), "B-7")

  await renderApp("employee2", `/checklists/${id}`)

  await expectText("Diego Barrera")
  expect(screen.queryByText("Continue checklist")).toBeNull()
})

test("Finish explains a result that the server refused", async () => {
  const { admin, id } = await startRun(["Door"])
  await admin.api.PATCH("/centers/{centerId}/checklists/{checklistId}", {
    params: { path: { ...admin.path, checklistId: id } },
    body: { version: 1, points: [{ label: "Keys" }] },
  })
  await selectChoice("Passed")
  await screen.findByRole("heading", { name: "Keys" })
  await selectChoice("Passed")

  await pressButton("Finish")

  await expectText("Retry or discard it in Sync before you finish.")
})

test("a checklist that was never opened runs offline from its first pending point", async () => {
  await renderApp("employee1")
  await waitFor(async () =>
    expect(String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).toContain(
      "Sprinkler heads are clear",
    ),
  )
  setServerReachable(false)
  restartApp("/checklists")

  await pressButton("3 of 8 checked")
  await pressButton("Continue checklist")

  await expectText("Point 4 of 8")
})
