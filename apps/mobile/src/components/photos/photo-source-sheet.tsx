import type { ReactNode } from "react"
import { View } from "react-native"
import type { CameraPermission } from "@/adapters/photos"
import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { Row } from "@/components/ui/row"
import { Sheet, type SheetDisclosure } from "@/components/ui/sheet"
import { IconTile } from "@/components/ui/tile"

type PhotoSourceSheetProps = {
  disclosure: SheetDisclosure
  cameraPermission: CameraPermission
  onTakePhoto: () => void
  onChoosePhotos: () => void
  onOpenSettings: () => void
}

/** Offers the camera and the library, and explains a denied camera permission. */
export function PhotoSourceSheet({
  disclosure,
  cameraPermission,
  onTakePhoto,
  onChoosePhotos,
  onOpenSettings,
}: PhotoSourceSheetProps): ReactNode {
  return (
    <Sheet disclosure={disclosure} title="Add a photo">
      {(cameraPermission === "denied" || cameraPermission === "blocked") && (
        <View className="mb-2 gap-3">
          <Banner
            icon="camera-outline"
            tint="warning"
            title="Camera access is off"
            message="A photo shows others exactly what you see. Allow the camera in your phone's settings to take one here."
          />
          <Button label="Open settings" variant="secondary" onPress={onOpenSettings} />
        </View>
      )}
      {cameraPermission !== "blocked" && (
        <Row
          leading={<IconTile icon="camera-outline" />}
          title="Take photo"
          onPress={onTakePhoto}
        />
      )}
      <Row
        leading={<IconTile icon="images-outline" />}
        title="Choose from library"
        onPress={onChoosePhotos}
      />
    </Sheet>
  )
}
