import { createChecklist, getChecklist, getChecklistStatus } from "@test/checklist-fixtures"
import type { AppPage } from "./support/app-page"
import { expect, test } from "./support/fixtures"
import { addPhotos } from "./support/photos"

async function finishWithoutObservation(app: AppPage) {
  await app.pressButton("Run checklist")
  await app.selectChoice("Not passed")
  await app.pressButton("Next point")
  await app.pressButton("Finish")
}

/** Passes each point, adds a photo to the odd ones, and stays on the last. */
async function passPoints(app: AppPage, firstPosition: number, lastPosition: number) {
  for (let position = firstPosition; position <= lastPosition; position++) {
    await app.selectChoice(/^Passed/)
    if (position % 2 === 1) await addPhotos(app, 1)
    if (position < lastPosition) await app.pressButton("Next point")
  }
}

test("Acceptance check 5: Checklist finish", async ({ server, openApp }) => {
  const admin = await server.createClient("admin")
  const { id } = await createChecklist(admin)
  const app = await openApp("employee1", `/checklists/${id}`)

  await finishWithoutObservation(app)

  await app.expectText("Point 1 of 3")
  await app.expectText("Describe the problem in at least 5 characters.")
  await expect.poll(() => getChecklistStatus(admin, id)).toBe("in_progress")
})

test("Acceptance check 6: Checklist summary", async ({ server, openApp }) => {
  const admin = await server.createClient("admin")
  const { id } = await createChecklist(admin)
  const app = await openApp("admin", `/checklists/${id}`)
  await finishWithoutObservation(app)

  await app.fillField("Observation", "The lock is jammed")
  await app.pressButton("Next point")
  await app.selectChoice(/^Passed/)
  await app.pressButton("Next point")
  await app.selectChoice(/^Passed/)
  await app.pressButton("Finish")
  await app.pressButton("Finish and lock")

  await app.expectText("Finished")
  await expect(app.page.getByTestId("result-counts")).toHaveText(/^Passed\s*2\s*Not passed\s*1$/)
  await expect(app.getButton(/^(Edit|Continue checklist)$/)).toHaveCount(0)
  expect(await getChecklist(admin, id)).toMatchObject({
    status: "completed",
    passedCount: 2,
    failedCount: 1,
  })
})

test("60 points with 30 photos, run offline with a restart halfway, arrive once", async ({
  server,
  openApp,
}) => {
  test.setTimeout(600_000)
  const admin = await server.createClient("admin")
  const labels = Array.from({ length: 60 }, (_value, index) => `Socket ${index + 1}`)
  const { id } = await createChecklist(admin, labels)
  const app = await openApp("employee1", `/checklists/${id}`)
  await app.pressButton("Run checklist")
  await app.setServerReachable(false)

  await passPoints(app, 1, 30)
  await app.page.goto(`/checklists/${id}`)
  await app.pressButton("Continue checklist")
  await app.expectText("Point 31 of 60")
  await passPoints(app, 31, 60)
  await app.pressButton("Finish")
  await app.pressButton("Finish and lock")
  await app.expectText("Waiting to sync")
  await app.setServerReachable(true)

  await expect.poll(() => getChecklistStatus(admin, id), { timeout: 180_000 }).toBe("completed")
  const { points } = await getChecklist(admin, id)
  expect(points.map(({ result, photoKeys }) => [result, photoKeys.length])).toEqual(
    labels.map((_label, index) => ["passed", index % 2 === 0 ? 1 : 0]),
  )
})

/** react-native-sortables ignores a touch until it has positioned each row absolutely. */
async function hoverFirstDragHandle(app: AppPage) {
  const handle = app.getButton("Reorder point 1")
  const isRowPositioned = (element: Element) => {
    let ancestor = element
    while (ancestor.querySelectorAll('[aria-label^="Reorder point"]').length < 2) {
      if (getComputedStyle(ancestor).position === "absolute") return true
      ancestor = ancestor.parentElement
    }
    return false
  }
  await expect.poll(() => handle.evaluate(isRowPositioned)).toBe(true)
  await handle.hover()
}

test("dragging a point reorders a draft", async ({ server, openApp }) => {
  const admin = await server.createClient("admin")
  const { id } = await createChecklist(admin)
  const app = await openApp("admin", `/checklists/${id}`)
  await app.pressButton("Edit")

  await hoverFirstDragHandle(app)
  const target = await app.getButton("Reorder point 3").boundingBox()
  await app.page.mouse.down()
  await app.page.mouse.move(target.x + target.width / 2, target.y + target.height, { steps: 120 })
  await app.page.mouse.up()
  await expect(app.getField("Point 3")).toHaveValue("Door")
  await app.pressButton("Save")

  await app.expectText("Checklist saved")
  expect((await getChecklist(admin, id)).points.map(({ label }) => label)).toEqual([
    "Floor",
    "Lights",
    "Door",
  ])
})

test("dragging a point to the edge scrolls the form", async ({ server, openApp }) => {
  const labels = Array.from({ length: 20 }, (_value, index) => `Socket ${index + 1}`)
  const { id } = await createChecklist(await server.createClient("admin"), labels)
  const app = await openApp("admin", `/checklists/${id}`)
  await app.pressButton("Edit")

  await hoverFirstDragHandle(app)
  const footerButton = await app.getButton("Save").boundingBox()
  await app.page.mouse.down()
  await app.page.mouse.move(footerButton.x, footerButton.y, { steps: 200 })

  await expect(app.page.getByRole("textbox", { name: "New point" })).toBeInViewport()
})
