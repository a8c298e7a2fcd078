import { useNavigation } from "@react-navigation/native"
import { type ReactNode, useEffect, useState } from "react"
import { useApiMutation } from "@/api/queries"
import type { ChecklistTemplate } from "@/api/schema"
import { FormRecordLoader, FormScreen } from "@/components/form/form-screen"
import { TextField } from "@/components/form/text-field"
import { useAppForm } from "@/components/form/use-app-form"
import { IconButton } from "@/components/ui/button"
import { ConfirmSheet } from "@/components/ui/confirm-sheet"
import { useApiAction } from "@/components/ui/use-api-action"
import type { ScreenProps } from "@/lib/routes"
import { useDisclosure } from "@/lib/use-disclosure"
import { templateSchema } from "./checklist-form"
import { createPointList, getLabels } from "./point-list"
import { PointsField } from "./points-field"
import {
  createTemplate,
  defineTemplateQuery,
  deleteTemplate,
  updateTemplate,
} from "./template-queries"

export function TemplateFormScreen({ route }: ScreenProps<"ChecklistTemplateForm">): ReactNode {
  const templateId = route.params?.templateId
  if (!templateId) return <TemplateForm />
  return (
    <FormRecordLoader title="Edit template" definition={defineTemplateQuery(templateId)}>
      {(template) => <TemplateForm template={template} />}
    </FormRecordLoader>
  )
}

function TemplateForm({ template }: { template?: ChecklistTemplate }): ReactNode {
  const navigation = useNavigation()
  const creation = useApiMutation(createTemplate)
  const update = useApiMutation(updateTemplate)
  const deletion = useApiAction(deleteTemplate, "Template deleted")
  const deletionSheet = useDisclosure()
  const [isDeleted, setIsDeleted] = useState(false)
  const stored = template ?? { name: "", points: [], version: 0 }
  const form = useAppForm({
    schema: templateSchema,
    defaultValues: {
      name: stored.name,
      points: createPointList(
        stored.points.map((label) => ({ label })),
        stored.version,
      ),
      version: stored.version,
    },
    saveValues: ({ name, points, version }) =>
      template
        ? update.mutateAsync({ name, points: getLabels(points), templateId: template.id, version })
        : creation.mutateAsync({ name, points: getLabels(points) }),
    confirmation: "Template saved",
    onSaved: () => navigation.goBack(),
  })

  // Leaving in an effect lets the form drop its question about unsaved changes first.
  useEffect(() => {
    if (isDeleted) navigation.goBack()
  }, [isDeleted, navigation])

  return (
    <FormScreen
      title={template ? "Edit template" : "New template"}
      form={{ ...form, hasUnsavedChanges: form.hasUnsavedChanges && !isDeleted }}
      submitLabel="Save template"
      actions={
        template && (
          <IconButton
            icon="trash-outline"
            tone="danger"
            label="Delete template"
            onPress={deletionSheet.open}
          />
        )
      }
    >
      <TextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Such as Kiosk handover"
      />
      <PointsField control={form.control} name="points" label="Points" />
      {template && (
        <ConfirmSheet
          disclosure={deletionSheet}
          title="Delete this template?"
          message="This cannot be undone. Checklists that were made from it keep their points."
          confirmLabel="Delete"
          onConfirm={() => deletion.runAction(template.id, () => setIsDeleted(true))}
        />
      )}
    </FormScreen>
  )
}
