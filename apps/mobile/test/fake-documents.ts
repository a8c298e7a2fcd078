import type { DocumentGateway } from "@/adapters/documents"

/** Picks one file per entry of `contentsByName`, and records what is opened. */
export function createFakeDocumentGateway(contentsByName: Record<string, string> = {}) {
  const openedDocuments: { name: string; text: string }[] = []
  const gateway: DocumentGateway = {
    pickDocuments: async () =>
      Object.entries(contentsByName).map(([name, text]) => ({
        name,
        content: new File([text], name),
      })),
    async openDocument({ name }, downloadBytes) {
      openedDocuments.push({ name, text: Buffer.from(await downloadBytes()).toString() })
    },
  }
  return { ...gateway, openedDocuments }
}
