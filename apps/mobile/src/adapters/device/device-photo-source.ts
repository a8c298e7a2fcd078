import * as ImagePicker from "expo-image-picker"
import * as Linking from "expo-linking"
import type { CameraPermission, PhotoSource } from "../photos"

function toCameraPermission({
  status,
  canAskAgain,
}: ImagePicker.PermissionResponse): CameraPermission {
  return status === "denied" && !canAskAgain ? "blocked" : status
}

function getAssetUris({ assets }: ImagePicker.ImagePickerResult): string[] {
  return assets?.map(({ uri }) => uri) ?? []
}

export const devicePhotoSource: PhotoSource = {
  getCameraPermission: async () =>
    toCameraPermission(await ImagePicker.getCameraPermissionsAsync()),
  requestCameraPermission: async () =>
    toCameraPermission(await ImagePicker.requestCameraPermissionsAsync()),
  takePhoto: async () =>
    getAssetUris(await ImagePicker.launchCameraAsync({ mediaTypes: ["images"] })),

  async choosePhotos(maxCount) {
    // The picker reads a selectionLimit of 0 as unlimited.
    if (maxCount < 1) return []
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: ["images"],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    })
    // Android's fallback document picker ignores selectionLimit.
    return getAssetUris(result).slice(0, maxCount)
  },

  openSettings: () => Linking.openSettings(),
}
