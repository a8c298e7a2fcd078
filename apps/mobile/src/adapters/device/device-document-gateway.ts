import { randomUUID } from "expo-crypto"
import { type DocumentPickerAsset, getDocumentAsync } from "expo-document-picker"
import { Directory, File } from "expo-file-system"
import { shareAsync } from "expo-sharing"
import { DOCUMENT_CONTENT_TYPES, type DocumentGateway, type PickedDocument } from "../documents"
import { getDownloadDirectory } from "./downloads"

/** Gives each document a directory of its own, so that it keeps its name and sign-out deletes it. */
function prepareFile(directoryName: string, fileName: string): File {
  const directory = new Directory(getDownloadDirectory(), directoryName)
  directory.create({ intermediates: true, idempotent: true })
  return new File(directory, fileName.replace(/[/\\]/g, "-"))
}

/** The picker's copy has a generated name, so it is moved to the name that the user knows. */
async function importAsset({ uri, name }: DocumentPickerAsset): Promise<PickedDocument> {
  const content = prepareFile(randomUUID(), name)
  await new File(uri).move(content)
  return { name: content.name, content }
}

export const deviceDocumentGateway: DocumentGateway = {
  async pickDocuments() {
    const { assets } = await getDocumentAsync({ type: DOCUMENT_CONTENT_TYPES, multiple: true })
    return Promise.all((assets ?? []).map(importAsset))
  },

  async openDocument({ key, name, contentType, size }, downloadBytes) {
    const file = prepareFile(key, name)
    if (!file.exists || file.size !== size) await file.write(await downloadBytes())
    await shareAsync(file.uri, { mimeType: contentType, dialogTitle: name })
  },
}
