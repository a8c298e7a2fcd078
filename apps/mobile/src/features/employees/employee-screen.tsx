import type { ReactNode } from "react"
import { useRecordQuery } from "@/api/queries"
import type { AccountStatus } from "@/api/schema"
import { useCurrentUser } from "@/api/session-context"
import { IconButton } from "@/components/ui/button"
import { ContactRows } from "@/components/ui/contact-rows"
import { RecordScreen } from "@/components/ui/record-screen"
import { Row } from "@/components/ui/row"
import { HeaderTextButton } from "@/components/ui/screen"
import { Figure, RecordHeading, Section } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { IconTile } from "@/components/ui/tile"
import { AccountAccessButton, AccountActionSheet } from "@/features/auth/account-actions"
import { ACCOUNT_STATUSES } from "@/features/auth/account-status"
import { ROLE_LABELS } from "@/lib/roles"
import type { ScreenProps } from "@/lib/routes"
import { joinCaption } from "@/lib/text"
import { useDisclosure } from "@/lib/use-disclosure"
import { describeDeactivation, ROLE_DESCRIPTIONS, toAccount } from "./employee-account"
import { defineEmployeeQuery, type EmployeeDetails } from "./employee-queries"

const STATUS_NOTES: Record<Exclude<AccountStatus, "active">, string> = {
  invited: "They can sign in once they open their invite and choose a password.",
  invite_expired: "Their invite ran out before they used it. Send them a new one.",
  invite_revoked: "Their invite no longer works. Send a new one to let them in.",
  deactivated: "They cannot sign in or take on tasks. Their past work is kept.",
}

function EmployeeMenu({ employee }: { employee: EmployeeDetails }): ReactNode {
  const actionSheet = useDisclosure()
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More actions" onPress={actionSheet.open} />
      <AccountActionSheet
        account={toAccount(employee)}
        disclosure={actionSheet}
        deactivationMessage={describeDeactivation(employee.openTaskCount)}
      />
    </>
  )
}

function EmployeeSummary({ employee }: { employee: EmployeeDetails }): ReactNode {
  const { accountStatus, openTaskCount, role } = employee
  const hasInbox = role === "admin" || employee.canAnswerMessages
  return (
    <>
      <RecordHeading
        overline={joinCaption(employee.position, employee.department)}
        title={employee.fullName}
        statuses={[ACCOUNT_STATUSES[accountStatus]]}
      />
      {accountStatus !== "active" && <Text className="mb-2">{STATUS_NOTES[accountStatus]}</Text>}
      {(accountStatus === "active" || openTaskCount > 0) && (
        <Figure label="Open tasks" value={String(openTaskCount)} />
      )}
      <ContactRows phone={employee.phone} email={employee.email} />
      <Section title="Access">
        <Row
          leading={<IconTile icon="shield-checkmark-outline" />}
          title={ROLE_LABELS[role]}
          caption={ROLE_DESCRIPTIONS[role]}
        />
        <Row
          leading={<IconTile icon="chatbubble-outline" tint={hasInbox ? "primary" : "muted"} />}
          title="Messages"
          caption={hasInbox ? "Reads and answers the stores" : "No access to the inbox"}
        />
      </Section>
    </>
  )
}

export function EmployeeScreen({ route, navigation }: ScreenProps<"Employee">): ReactNode {
  const { employeeId } = route.params
  const user = useCurrentUser()
  return (
    <RecordScreen
      title="Employee"
      query={useRecordQuery(defineEmployeeQuery(employeeId))}
      renderActions={(employee) => (
        <>
          <HeaderTextButton
            label="Edit"
            onPress={() => navigation.navigate("EmployeeForm", { employeeId })}
          />
          {employee.userId !== user.id && <EmployeeMenu employee={employee} />}
        </>
      )}
      renderFooter={(employee) =>
        employee.accountStatus !== "active" && <AccountAccessButton account={toAccount(employee)} />
      }
    >
      {(employee) => <EmployeeSummary employee={employee} />}
    </RecordScreen>
  )
}
