import type { ReactNode } from "react"
import { View } from "react-native"
import type { CameraPermission } from "@/adapters/photos"
import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { Row } from "@/components/ui/row"
import { Sheet, type SheetDisclosure } from "@/components/ui/sheet"
import { Spinner } from "@/components/ui/spinner"
import { Text } from "@/components/ui/text"
import { IconTile } from "@/components/ui/tile"

type PhotoSourceSheetProps = {
  disclosure: SheetDisclosure
  isImporting: boolean
  cameraPermission: CameraPermission
  onTakePhoto: () => void
  onChoosePhotos: () => void
  onOpenSettings: () => void
}

function SourceOptions({
  cameraPermission,
  onTakePhoto,
  onChoosePhotos,
  onOpenSettings,
}: Omit<PhotoSourceSheetProps, "disclosure" | "isImporting">): ReactNode {
  return (
    <>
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
    </>
  )
}

/** Offers the camera and the library, and explains a denied camera permission. */
export function PhotoSourceSheet({
  disclosure,
  isImporting,
  ...options
}: PhotoSourceSheetProps): ReactNode {
  return (
    <Sheet disclosure={disclosure} title="Add a photo">
      {isImporting ? (
        <View className="min-h-[136px] items-center justify-center gap-3">
          <Spinner />
          <Text tone="muted">Getting your photos ready</Text>
        </View>
      ) : (
        <SourceOptions {...options} />
      )}
    </Sheet>
  )
}
