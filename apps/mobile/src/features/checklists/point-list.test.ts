import {
  appendPoints,
  applyTemplate,
  createPointList,
  getLabels,
  moveItem,
  pointListSchema,
} from "./point-list"

const emptyList = createPointList([], 0)

function createTemplate(name: string, points: string[]) {
  return { id: name, centerId: "center", name, points, version: 1 }
}

test("pasted text becomes one point per non-blank line", () => {
  expect(getLabels(appendPoints(emptyList, " Door \r\n\r\nFloor\n").items)).toEqual([
    "Door",
    "Floor",
  ])
})

test("another template replaces copied points and keeps typed ones", () => {
  const list = appendPoints(applyTemplate(emptyList, createTemplate("Store", ["Door"])), "Keys")

  expect(getLabels(applyTemplate(list, createTemplate("Food", ["Gas"])).items)).toEqual([
    "Gas",
    "Keys",
  ])
})

test("an item moves down by one index", () => {
  expect(moveItem(["a", "b", "c"], 0, 1)).toEqual(["b", "a", "c"])
})

test("a point that was typed but not added is saved", () => {
  expect(getLabels(pointListSchema.parse({ ...emptyList, newLabel: " Keys " }))).toEqual(["Keys"])
})

test.each([
  ["Add at least one point.", " "],
  ["Use at most 200 points.", "Door\n".repeat(201)],
  ["Shorten point 2 to 200 characters.", `Door\n${"x".repeat(201)}`],
])("an invalid list is refused with %j", (expectedMessage, text) => {
  expect(pointListSchema.safeParse(appendPoints(emptyList, text)).error?.issues[0]?.message).toBe(
    expectedMessage,
  )
})
