import * as ImagePicker from "expo-image-picker"
import { devicePhotoSource } from "./device-photo-source"

jest.mock("expo-image-picker", () => ({
  getCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}))

const picker = ImagePicker as unknown as Record<string, jest.Mock>

beforeEach(() => {
  picker.launchImageLibraryAsync.mockReset().mockResolvedValue({
    canceled: false,
    assets: [{ uri: "a.heic" }, { uri: "b.jpg" }, { uri: "c.png" }],
  })
})

test.each([
  ["undetermined", true, "undetermined"],
  ["granted", true, "granted"],
  ["denied", true, "denied"],
  ["denied", false, "blocked"],
])("status %s with canAskAgain %s is %s", async (status, canAskAgain, expectedPermission) => {
  picker.getCameraPermissionsAsync.mockResolvedValue({ status, canAskAgain })

  expect(await devicePhotoSource.getCameraPermission()).toBe(expectedPermission)
})

test("a cancelled camera returns no photo", async () => {
  picker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null })

  expect(await devicePhotoSource.takePhoto()).toEqual([])
})

test("the library offers only images, up to the remaining count", async () => {
  await devicePhotoSource.choosePhotos(3)

  expect(picker.launchImageLibraryAsync.mock.calls).toMatchObject([
    [{ mediaTypes: ["images"], allowsMultipleSelection: true, selectionLimit: 3 }],
  ])
})

test("a picker that ignores the limit still returns at most that many photos", async () => {
  expect(await devicePhotoSource.choosePhotos(2)).toEqual(["a.heic", "b.jpg"])
})

test("a remaining count of 0 does not open the library", async () => {
  await devicePhotoSource.choosePhotos(0)

  expect(picker.launchImageLibraryAsync).not.toHaveBeenCalled()
})
