import { focusManager } from "@tanstack/react-query"
import { type ReactNode, useEffect, useRef, useState } from "react"
import { useAdapters } from "@/adapters/adapters"
import type { CameraPermission } from "@/adapters/photos"
import { useToaster } from "@/components/ui/toast"
import { formatCount } from "@/lib/text"
import { useDisclosure } from "@/lib/use-disclosure"
import type { Photo } from "@/offline/photo"
import { PhotoSourceSheet } from "./photo-source-sheet"

type PhotoPickerControls = {
  /** Opens the sheet that offers the camera and the library. */
  openPicker: () => void
  /** True until the picked photos are resized and stored. */
  isImporting: boolean
  /** Render it anywhere in the screen. */
  sheet: ReactNode
}

/** Picks up to `maxCount` photos, and calls `onPick` unless the user picks none. */
export function usePhotoPicker(
  maxCount: number,
  onPick: (photos: Photo[]) => void,
): PhotoPickerControls {
  const { photoSource, photoStorage } = useAdapters()
  const { showToast, showError } = useToaster()
  const disclosure = useDisclosure()
  const [cameraPermission, setCameraPermission] = useState<CameraPermission>("undetermined")
  const [isImporting, setIsImporting] = useState(false)
  // The sheet can be dismissed during an import, so the result goes to the latest callback.
  const onPickRef = useRef(onPick)
  useEffect(() => {
    onPickRef.current = onPick
  })

  // The user returns from the settings to the open sheet.
  useEffect(() => {
    if (!disclosure.isOpen) return
    return focusManager.subscribe(() => {
      photoSource.getCameraPermission().then(setCameraPermission, showError)
    })
  }, [disclosure.isOpen, photoSource, showError])

  async function importPhotos(sourceUris: string[]): Promise<void> {
    const photos: Photo[] = []
    // One at a time: a decoded camera image takes about 50 MB.
    for (const sourceUri of sourceUris) {
      const fileName = await photoStorage.importPhoto(sourceUri).catch(() => null)
      if (fileName) photos.push({ fileName })
    }
    if (photos.length > 0) onPickRef.current(photos)
    if (photos.length === sourceUris.length) return
    showToast({
      icon: "alert",
      tint: "danger",
      title: `${formatCount(sourceUris.length - photos.length, "photo")} could not be added`,
      message: "The file is damaged, or this phone is out of space.",
    })
  }

  function pickPhotos(launchPicker: () => Promise<string[]>): void {
    // The sheet stays open meanwhile, so that a form is not submitted without its photos.
    setIsImporting(true)
    launchPicker()
      .then(importPhotos)
      .catch(showError)
      .finally(() => {
        setIsImporting(false)
        disclosure.close()
      })
  }

  async function openSheet(): Promise<void> {
    setCameraPermission(await photoSource.getCameraPermission())
    disclosure.open()
  }

  async function takePhoto(): Promise<void> {
    const permission = await photoSource.requestCameraPermission()
    setCameraPermission(permission)
    if (permission === "granted") pickPhotos(photoSource.takePhoto)
  }

  return {
    openPicker: () => void openSheet().catch(showError),
    isImporting,
    sheet: (
      <PhotoSourceSheet
        disclosure={disclosure}
        isImporting={isImporting}
        cameraPermission={cameraPermission}
        onTakePhoto={() => takePhoto().catch(showError)}
        onChoosePhotos={() => pickPhotos(() => photoSource.choosePhotos(maxCount))}
        onOpenSettings={() => photoSource.openSettings().catch(showError)}
      />
    ),
  }
}
