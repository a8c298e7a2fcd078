import { getCalendars } from "expo-localization"
import type { ReactNode } from "react"
import { z } from "zod"
import { INPUT_LIMITS } from "@/api/input-limits.gen"
import { useApiMutation } from "@/api/queries"
import { useCurrentUser } from "@/api/session-context"
import { useWriteWithUserReload } from "@/api/user-reload"
import { FormScreen } from "@/components/form/form-screen"
import { TextField } from "@/components/form/text-field"
import { useAppForm } from "@/components/form/use-app-form"
import { createTextSchema } from "@/lib/field-schemas"
import type { ScreenProps } from "@/lib/routes"
import { createCenter, updateCenter } from "./center-queries"
import { TimeZoneField } from "./time-zone-field"
import { toCanonicalTimeZone } from "./time-zones"

const LIMITS = INPUT_LIMITS.CenterInput

const centerSchema = z.object({
  name: createTextSchema(LIMITS.name, "Enter the center’s name."),
  timezone: createTextSchema(LIMITS.timezone, "Choose where the center is."),
  version: z.number(),
})

export function CenterFormScreen({ route, navigation }: ScreenProps<"CenterForm">): ReactNode {
  const centerId = route.params?.centerId
  const center = useCurrentUser().centers.find(({ id }) => id === centerId)
  const creation = useApiMutation(useWriteWithUserReload(createCenter))
  const update = useApiMutation(useWriteWithUserReload(updateCenter))
  const form = useAppForm({
    schema: centerSchema,
    defaultValues: {
      name: center?.name ?? "",
      timezone: center?.timezone ?? toCanonicalTimeZone(getCalendars()[0].timeZone ?? "") ?? "",
      version: center?.version ?? 0,
    },
    saveValues: ({ version, ...body }) =>
      centerId ? update.mutateAsync({ ...body, centerId, version }) : creation.mutateAsync(body),
    confirmation: centerId ? "Center saved" : "Center created",
    onSaved: ({ id }) =>
      centerId ? navigation.goBack() : navigation.replace("Center", { centerId: id }),
  })
  return (
    <FormScreen
      title={centerId ? "Edit center" : "New center"}
      form={form}
      submitLabel={centerId ? "Save" : "Create center"}
    >
      <TextField
        control={form.control}
        name="name"
        label="Name"
        kind="name"
        placeholder="As shoppers know it"
      />
      <TimeZoneField
        control={form.control}
        name="timezone"
        label="Time zone"
        hint="Everyone sees this center’s dates and times in it."
      />
    </FormScreen>
  )
}
