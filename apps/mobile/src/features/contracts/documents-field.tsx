import type { ReactNode } from "react"
import { type FieldValues, useController } from "react-hook-form"
import { View } from "react-native"
import { FieldFrame, type FieldProps } from "@/components/form/field-frame"
import { Button, IconButton, TextButton } from "@/components/ui/button"
import { Spinner } from "@/components/ui/spinner"
import { useToaster } from "@/components/ui/toast"
import { joinCaption } from "@/lib/text"
import { formatFileSize } from "./contract-format"
import type { FormDocument, UploadState } from "./document-form"
import { DocumentLayout } from "./document-row"
import { MAX_DOCUMENT_MEGABYTES, useDocumentUploads } from "./use-document-uploads"

const HINT = `PDF, JPEG, PNG, Word or Excel, up to ${MAX_DOCUMENT_MEGABYTES} MB each`

function describeUpload(upload: UploadState): string {
  if (upload.status === "failed") return upload.message
  return upload.status === "uploading" ? "Uploading…" : "Uploaded"
}

export function DocumentsField<Values extends FieldValues, Output>({
  control,
  name: fieldName,
  label,
}: FieldProps<Values, Output, FormDocument[]>): ReactNode {
  const { field, fieldState } = useController({ control, name: fieldName })
  const documents: FormDocument[] = field.value
  const { addDocuments, uploadDocument, removeDocument } = useDocumentUploads(
    documents,
    field.onChange,
  )
  const { showError } = useToaster()
  return (
    <FieldFrame label={label} hint={HINT} error={fieldState.error?.message}>
      {documents.map(({ id, name, size, upload }) => (
        <DocumentLayout
          key={id}
          name={name}
          caption={joinCaption(formatFileSize(size), describeUpload(upload))}
          hasFailed={upload.status === "failed"}
        >
          {upload.status === "uploading" && <Spinner />}
          {upload.status === "failed" && upload.canRetry && (
            <TextButton
              label="Retry"
              accessibilityLabel={`Retry ${name}`}
              onPress={() => uploadDocument(id)}
            />
          )}
          <View className="-mr-3 ml-1">
            <IconButton
              icon="close"
              tone="muted"
              label={`Remove ${name}`}
              onPress={() => removeDocument(id)}
            />
          </View>
        </DocumentLayout>
      ))}
      <Button
        label="Add document"
        icon="attach"
        variant="secondary"
        className="mt-2"
        onPress={() => addDocuments().catch(showError)}
      />
    </FieldFrame>
  )
}
