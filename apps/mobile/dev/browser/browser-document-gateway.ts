import { getDocumentAsync } from "expo-document-picker"
import { DOCUMENT_CONTENT_TYPES, type DocumentGateway } from "@/adapters/documents"

/** Picks with a file input, and opens a document as a browser download. */
export const browserDocumentGateway: DocumentGateway = {
  async pickDocuments() {
    const { assets } = await getDocumentAsync({
      type: DOCUMENT_CONTENT_TYPES,
      multiple: true,
      base64: false,
    })
    return (assets ?? []).flatMap(({ name, file }) => (file ? [{ name, content: file }] : []))
  },

  async openDocument({ name, contentType }, downloadBytes) {
    const link = document.createElement("a")
    link.href = URL.createObjectURL(new Blob([await downloadBytes()], { type: contentType }))
    link.download = name
    link.click()
    URL.revokeObjectURL(link.href)
  },
}
