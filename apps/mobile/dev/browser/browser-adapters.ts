import "./preview.css"
import type { Adapters } from "@/adapters/adapters"
import { BrowserDateTimePicker } from "./browser-date-time-picker"
import { browserTokenStorage } from "./browser-token-storage"

export const browserAdapters: Adapters = {
  tokenStorage: browserTokenStorage,
  DateTimePicker: BrowserDateTimePicker,
}
