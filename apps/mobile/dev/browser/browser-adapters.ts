import "./preview.css"
import type { Adapters } from "@/adapters/adapters"
import { createSocketPushGateway } from "@/adapters/socket-push-gateway"
import { BrowserDateTimePicker } from "./browser-date-time-picker"
import { browserDocumentGateway } from "./browser-document-gateway"
import { browserPhotoSource } from "./browser-photo-source"
import { browserPhotoStorage } from "./browser-photo-storage"
import { browserTokenStorage } from "./browser-token-storage"

export const browserAdapters: Adapters = {
  tokenStorage: browserTokenStorage,
  photoSource: browserPhotoSource,
  photoStorage: browserPhotoStorage,
  documentGateway: browserDocumentGateway,
  // A page cannot clear the browser's HTTP cache or its downloads.
  clearDownloads: async () => undefined,
  createPushGateway: createSocketPushGateway,
  DateTimePicker: BrowserDateTimePicker,
}
