import type { ReactNode } from "react"
import { TextInput } from "react-native"
import type { Adapters } from "@/adapters/adapters"
import type { TokenStorage } from "@/adapters/token-storage"
import type { TokenPair } from "@/api/schema"
import { createFakePushGateway } from "../dev/fake-push-gateway"
import { createFakeDocumentGateway } from "./fake-documents"
import { createFakePhotoSource, createFakePhotoStorage } from "./fake-photos"

export function createFakeTokenStorage(initialTokens: TokenPair | null = null): TokenStorage {
  let storedTokens = initialTokens
  return {
    readTokens: async () => storedTokens,
    writeTokens: async (tokens) => {
      storedTokens = tokens
    },
    clearTokens: async () => {
      storedTokens = null
    },
  }
}

function FakeDateTimePicker({ onConfirm }): ReactNode {
  return <TextInput testID="date-time-picker" onChangeText={onConfirm} />
}

export function createFakeAdapters(): Adapters {
  return {
    tokenStorage: createFakeTokenStorage(),
    photoSource: createFakePhotoSource(),
    photoStorage: createFakePhotoStorage(),
    documentGateway: createFakeDocumentGateway(),
    clearDownloads: async () => undefined,
    createPushGateway: createFakePushGateway,
    DateTimePicker: FakeDateTimePicker,
  }
}
