import type { ComponentType } from "react"
import { createRequiredContext } from "@/lib/required-context"
import type { DateTimePickerProps } from "./date-time-picker"
import type { DocumentGateway } from "./documents"
import type { PhotoSource, PhotoStorage } from "./photos"
import type { PushGatewayFactory } from "./push-gateway"
import type { TokenStorage } from "./token-storage"

/** The device capabilities that an entry point hands to the app. */
export type Adapters = {
  tokenStorage: TokenStorage
  photoSource: PhotoSource
  photoStorage: PhotoStorage
  documentGateway: DocumentGateway
  /** Deletes cached images and downloaded documents. */
  clearDownloads: () => Promise<void>
  createPushGateway: PushGatewayFactory
  DateTimePicker: ComponentType<DateTimePickerProps>
}

export const [AdaptersContext, useAdapters] = createRequiredContext<Adapters>("AdaptersContext")
