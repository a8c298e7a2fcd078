import { StackActions, useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useApiMutation } from "@/api/queries"
import { useCurrentUser } from "@/api/session-context"
import { useWriteWithUserReload } from "@/api/user-reload"
import { ChipField } from "@/components/form/chip-field"
import { FormRecordLoader, FormScreen } from "@/components/form/form-screen"
import { SwitchField } from "@/components/form/switch-field"
import { TextField } from "@/components/form/text-field"
import { useAppForm } from "@/components/form/use-app-form"
import { hasUnacceptedInvite, INVITE_HINT } from "@/features/auth/account-status"
import { ROLE_LABELS } from "@/lib/roles"
import type { ScreenProps } from "@/lib/routes"
import { describeDeactivation, ROLE_DESCRIPTIONS } from "./employee-account"
import { employeeSchema, toEmployeeFormValues } from "./employee-form"
import {
  createEmployee,
  defineEmployeeQuery,
  type EmployeeDetails,
  updateEmployee,
} from "./employee-queries"

const ROLE_OPTIONS = employeeSchema.shape.role.options.map((value) => ({
  value,
  label: ROLE_LABELS[value],
}))

function describeActiveFlag(isActive: boolean, employee?: EmployeeDetails): string {
  if (isActive) return "Can sign in and take on tasks"
  if (employee?.active) return describeDeactivation(employee.openTaskCount)
  return employee ? "Cannot sign in" : "No invite is sent until you activate them"
}

export function EmployeeFormScreen({ route }: ScreenProps<"EmployeeForm">): ReactNode {
  const employeeId = route.params?.employeeId
  if (!employeeId) return <EmployeeForm />
  return (
    <FormRecordLoader title="Edit employee" definition={defineEmployeeQuery(employeeId)}>
      {(employee) => <EmployeeForm employee={employee} />}
    </FormRecordLoader>
  )
}

function EmployeeForm({ employee }: { employee?: EmployeeDetails }): ReactNode {
  const navigation = useNavigation()
  const isOwnRecord = useCurrentUser().id === employee?.userId
  const creation = useApiMutation(createEmployee)
  const update = useApiMutation(useWriteWithUserReload(updateEmployee))
  const form = useAppForm({
    schema: employeeSchema,
    defaultValues: toEmployeeFormValues(employee),
    saveValues: ({ version, ...body }) =>
      employee
        ? update.mutateAsync({ ...body, employeeId: employee.id, version })
        : creation.mutateAsync(body),
    confirmation: ({ active, email }) =>
      active && email !== employee?.email ? "Invite sent" : "Employee saved",
    onSaved: ({ id }) =>
      employee
        ? navigation.goBack()
        : navigation.dispatch(StackActions.replace("Employee", { employeeId: id })),
  })
  const { control } = form
  const [role, isActive] = form.watch(["role", "active"])
  return (
    <FormScreen
      title={employee ? "Edit employee" : "New employee"}
      form={form}
      submitLabel={!employee && isActive ? "Register and invite" : "Save employee"}
    >
      <TextField control={control} name="fullName" label="Full name" kind="name" />
      {(!employee || hasUnacceptedInvite(employee.accountStatus)) && (
        <TextField
          control={control}
          name="email"
          label="E-mail"
          kind="email"
          placeholder="name@example.com"
          hint={employee ? "Changing it sends a new invite." : INVITE_HINT}
        />
      )}
      <TextField control={control} name="position" label="Position" placeholder="Optional" />
      <TextField control={control} name="department" label="Department" placeholder="Optional" />
      <TextField control={control} name="phone" label="Phone" kind="phone" placeholder="Optional" />
      {!isOwnRecord && (
        <>
          <ChipField
            control={control}
            name="role"
            label="Role"
            options={ROLE_OPTIONS}
            hint={ROLE_DESCRIPTIONS[role]}
          />
          {role === "employee" && (
            <SwitchField
              control={control}
              name="canAnswerMessages"
              label="May answer messages"
              hint="Opens the inbox of the stores’ messages"
            />
          )}
          <SwitchField
            control={control}
            name="active"
            label="Active"
            hint={describeActiveFlag(isActive, employee)}
          />
        </>
      )}
    </FormScreen>
  )
}
