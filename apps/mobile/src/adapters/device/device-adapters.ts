import type { Adapters } from "../adapters"
import { createSocketPushGateway } from "../socket-push-gateway"
import { deviceDocumentGateway } from "./device-document-gateway"
import { devicePhotoSource } from "./device-photo-source"
import { devicePhotoStorage } from "./device-photo-storage"
import { clearDownloads } from "./downloads"
import { NativeDateTimePicker } from "./native-date-time-picker"
import { secureTokenStorage } from "./secure-token-storage"

export const deviceAdapters: Adapters = {
  tokenStorage: secureTokenStorage,
  photoSource: devicePhotoSource,
  photoStorage: devicePhotoStorage,
  documentGateway: deviceDocumentGateway,
  clearDownloads,
  createPushGateway: createSocketPushGateway,
  DateTimePicker: NativeDateTimePicker,
}
