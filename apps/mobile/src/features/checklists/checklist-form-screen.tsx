import { StackActions, useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import type { z } from "zod"
import { useApiMutation, useRecordCache } from "@/api/queries"
import type { Checklist } from "@/api/schema"
import { useCurrentCenter } from "@/api/session-context"
import { DateTimeField } from "@/components/form/date-time-field"
import { FormRecordLoader, FormScreen } from "@/components/form/form-screen"
import { SelectField } from "@/components/form/select-field"
import { SwitchField } from "@/components/form/switch-field"
import { TextField } from "@/components/form/text-field"
import { useAppForm } from "@/components/form/use-app-form"
import { Banner } from "@/components/ui/banner"
import { RecordHeading } from "@/components/ui/section"
import { partnerOptions } from "@/features/partners/partner-options"
import { premisesOptions } from "@/features/partners/premises-options"
import { getCenterToday } from "@/lib/dates"
import type { SelectOption } from "@/lib/field-schemas"
import type { ScreenProps } from "@/lib/routes"
import { checklistSchema, getNewChecklistValues, toChecklistFormValues } from "./checklist-form"
import { formatChecklistTitle } from "./checklist-labels"
import { createChecklist, defineChecklistQuery, updateChecklist } from "./checklist-queries"
import { getLabels } from "./point-list"
import { PointsField } from "./points-field"
import { createTemplate } from "./template-queries"

export function ChecklistFormScreen({ route }: ScreenProps<"ChecklistForm">): ReactNode {
  const { checklistId, premises } = route.params ?? {}
  if (!checklistId) return <ChecklistForm premises={premises} />
  return (
    <FormRecordLoader title="Edit checklist" definition={defineChecklistQuery(checklistId)}>
      {(checklist) => <ChecklistForm checklist={checklist} />}
    </FormRecordLoader>
  )
}

/** Returns the function that saves the form: the template, if one is requested, and then the checklist. */
function useChecklistSave(
  checklist?: Checklist,
): (values: z.output<typeof checklistSchema>) => Promise<Checklist> {
  const creation = useApiMutation(createChecklist)
  const update = useApiMutation(updateChecklist)
  const templateCreation = useApiMutation(createTemplate)

  return async ({ premisesId, points, savesTemplate, templateName, version, ...fields }) => {
    // A retry after a refused checklist must not create the template again.
    if (savesTemplate && templateCreation.data?.name !== templateName) {
      await templateCreation.mutateAsync({ name: templateName, points: getLabels(points) })
    }
    if (!checklist)
      return creation.mutateAsync({ ...fields, premisesId, points: getLabels(points) })
    return update.mutateAsync({
      ...fields,
      checklistId: checklist.id,
      version,
      points: checklist.status === "draft" ? points : undefined,
    })
  }
}

type ChecklistFormProps = { checklist?: Checklist; premises?: SelectOption }

function ChecklistForm({ checklist, premises }: ChecklistFormProps): ReactNode {
  const navigation = useNavigation()
  const { timezone } = useCurrentCenter()
  const cacheRecord = useRecordCache()
  const form = useAppForm({
    schema: checklistSchema,
    defaultValues: checklist
      ? toChecklistFormValues(checklist)
      : getNewChecklistValues(getCenterToday(timezone), premises),
    saveValues: useChecklistSave(checklist),
    errorFields: { name: "templateName" },
    confirmation: checklist ? "Checklist saved" : "Checklist created",
    onSaved(saved) {
      cacheRecord(defineChecklistQuery(saved.id), saved)
      navigation.dispatch(
        checklist
          ? StackActions.pop()
          : StackActions.replace("Checklist", { checklistId: saved.id }),
      )
    },
  })
  const { control } = form

  return (
    <FormScreen
      title={checklist ? "Edit checklist" : "New checklist"}
      form={form}
      submitLabel={checklist ? "Save" : "Create checklist"}
    >
      {checklist ? (
        <RecordHeading title={formatChecklistTitle(checklist)} />
      ) : (
        <SelectField
          control={control}
          name="premisesId"
          label="Premises"
          source={premisesOptions}
          placeholder="Choose a unit"
        />
      )}
      <SelectField
        control={control}
        name="partnerId"
        label="Partner"
        source={partnerOptions}
        placeholder={checklist ? "No partner" : "Current occupant, if any"}
        hint="Gets the results. For a move-in, pick the new store."
        isOptional
      />
      <DateTimeField control={control} name="scheduledDate" label="Date" />
      {checklist && checklist.status !== "draft" ? (
        <Banner
          icon="lock-closed-outline"
          tint="muted"
          title="The inspection has started, so its points are fixed."
          className="mt-3"
        />
      ) : (
        <>
          <PointsField
            control={control}
            name="points"
            label="Points"
            offersTemplates={!checklist}
          />
          <SwitchField
            control={control}
            name="savesTemplate"
            label="Save as template"
            hint="Use these points again for other units"
          />
          {form.watch("savesTemplate") && (
            <TextField
              control={control}
              name="templateName"
              label="Template name"
              placeholder="Such as Kiosk handover"
            />
          )}
        </>
      )}
    </FormScreen>
  )
}
