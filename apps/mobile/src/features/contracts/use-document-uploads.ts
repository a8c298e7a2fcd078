import { randomUUID } from "expo-crypto"
import { useEffect, useRef, useState } from "react"
import { useAdapters } from "@/adapters/adapters"
import { ApiError, getErrorMessage } from "@/api/errors"
import { uploadMedia } from "@/api/media"
import type { Session } from "@/api/session"
import { useSession } from "@/api/session-context"
import { MEGABYTE } from "./contract-format"
import type { FormDocument, UploadState } from "./document-form"

export const MAX_DOCUMENT_MEGABYTES = 20

/** The statuses with which the server refuses the file itself, so that a retry cannot succeed. */
const REFUSED_FILE_STATUSES = [400, 413, 415]

type DocumentUploads = {
  addDocuments: () => Promise<void>
  uploadDocument: (id: string) => Promise<void>
  removeDocument: (id: string) => void
}

async function uploadContent(session: Session, content: Blob): Promise<UploadState> {
  if (content.size > MAX_DOCUMENT_MEGABYTES * MEGABYTE) {
    return {
      status: "failed",
      message: `A document can be at most ${MAX_DOCUMENT_MEGABYTES} MB`,
      canRetry: false,
    }
  }
  try {
    return { status: "uploaded", key: (await uploadMedia(session, content, "document")).key }
  } catch (error) {
    const isRefused =
      error instanceof ApiError && REFUSED_FILE_STATUSES.includes(error.problem.status)
    return { status: "failed", message: getErrorMessage(error), canRetry: !isRefused }
  }
}

/** Uploads documents as they are picked, and reports every change of their state to `onChange`. */
export function useDocumentUploads(
  documents: FormDocument[],
  onChange: (documents: FormDocument[]) => void,
): DocumentUploads {
  const session = useSession()
  const { documentGateway } = useAdapters()
  // Contents stay outside the form, which clones its values.
  const [contentsById] = useState(() => new Map<string, Blob>())
  const latestDocuments = useRef(documents)
  useEffect(() => {
    latestDocuments.current = documents
  }, [documents])

  function setDocuments(nextDocuments: FormDocument[]): void {
    latestDocuments.current = nextDocuments
    onChange(nextDocuments)
  }

  function setUploadState(id: string, upload: UploadState): void {
    setDocuments(
      latestDocuments.current.map((document) =>
        document.id === id ? { ...document, upload } : document,
      ),
    )
  }

  async function uploadDocument(id: string): Promise<void> {
    const content = contentsById.get(id)
    if (!content) return
    setUploadState(id, { status: "uploading" })
    setUploadState(id, await uploadContent(session, content))
  }

  async function addDocuments(): Promise<void> {
    const addedDocuments: FormDocument[] = []
    for (const { name, content } of await documentGateway.pickDocuments()) {
      const id = randomUUID()
      contentsById.set(id, content)
      addedDocuments.push({ id, name, size: content.size, upload: { status: "uploading" } })
    }
    setDocuments([...latestDocuments.current, ...addedDocuments])
    // One at a time, because an upload holds its whole file in memory.
    for (const { id } of addedDocuments) await uploadDocument(id)
  }

  function removeDocument(id: string): void {
    contentsById.delete(id)
    setDocuments(latestDocuments.current.filter((document) => document.id !== id))
  }

  return { addDocuments, uploadDocument, removeDocument }
}
