import { randomUUID } from "expo-crypto"
import { type DocumentPickerAsset, getDocumentAsync } from "expo-document-picker"
import { Directory, File } from "expo-file-system"
import { shareAsync } from "expo-sharing"
import { Platform } from "react-native"
import { NetworkError } from "@/api/errors"
import { DOCUMENT_CONTENT_TYPES, type DocumentGateway, type PickedDocument } from "../documents"
import { getDownloadDirectory } from "./downloads"

/** Path separators, and what expo-file-system leaves unescaped although java.net.URI rejects it. */
const UNSAFE_NAME_CHARACTERS = /[/\\[\]|]/g
/** On Android the picker's own copy is outside the directories that Expo Go lets an app read. */
const USES_PICKER_COPY = Platform.OS !== "android"

/** Gives each document a directory of its own, so that it keeps its name and sign-out deletes it. */
function prepareFile(directoryName: string, fileName: string): File {
  const directory = new Directory(getDownloadDirectory(), directoryName)
  directory.create({ intermediates: true, idempotent: true })
  return new File(directory, fileName.replace(UNSAFE_NAME_CHARACTERS, "-"))
}

/** The picker's URI has a generated name, so the file is stored under the name that the user knows. */
async function importAsset({ uri, name }: DocumentPickerAsset): Promise<PickedDocument> {
  const content = prepareFile(randomUUID(), name)
  const source = new File(uri)
  await (USES_PICKER_COPY ? source.move(content) : source.copy(content))
  return { name: content.name, content }
}

export const deviceDocumentGateway: DocumentGateway = {
  async pickDocuments() {
    const { assets } = await getDocumentAsync({
      type: DOCUMENT_CONTENT_TYPES,
      multiple: true,
      copyToCacheDirectory: USES_PICKER_COPY,
    })
    return Promise.all((assets ?? []).map(importAsset))
  },

  async openDocument({ key, name, contentType, size }, downloadBytes) {
    const file = prepareFile(key, name)
    if (!file.exists || file.size !== size) await file.write(await downloadBytes())
    // On Android, Expo's fetch resolves with a partial body when the connection drops.
    if (file.size !== size)
      throw new NetworkError(`download ended at ${file.size} of ${size} bytes`)
    await shareAsync(file.uri, { mimeType: contentType, dialogTitle: name })
  },
}
