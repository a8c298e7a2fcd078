import type { Adapters } from "../adapters"
import { NativeDateTimePicker } from "./native-date-time-picker"
import { secureTokenStorage } from "./secure-token-storage"

export const deviceAdapters: Adapters = {
  tokenStorage: secureTokenStorage,
  DateTimePicker: NativeDateTimePicker,
}
