import type { DocumentGateway } from "@/adapters/documents"

type OpenedDocument = { name: string; text: string }
type FakeDocumentGateway = DocumentGateway & { openedDocuments: OpenedDocument[] }

/** Picks one file per entry of `contentsByName`, and records what is opened. */
export function createFakeDocumentGateway(
  contentsByName: Record<string, string> = {},
): FakeDocumentGateway {
  const openedDocuments: OpenedDocument[] = []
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
