import { useNavigation } from "@react-navigation/native"
import { type ReactNode, useState } from "react"
import { usePagedQuery, useRecordCache } from "@/api/queries"
import type { Employee } from "@/api/schema"
import { IconButton } from "@/components/ui/button"
import { PagedList } from "@/components/ui/paged-list"
import { Row } from "@/components/ui/row"
import { Screen } from "@/components/ui/screen"
import { SearchField, useSearch } from "@/components/ui/search-field"
import { type TabOption, Tabs } from "@/components/ui/tabs"
import type { Status } from "@/components/ui/text"
import { InitialsTile } from "@/components/ui/tile"
import { useCountedList } from "@/components/ui/use-counted-list"
import { ACCOUNT_STATUSES } from "@/features/auth/account-status"
import { ROLE_LABELS } from "@/lib/roles"
import type { ScreenProps } from "@/lib/routes"
import { formatCount, joinCaption } from "@/lib/text"
import {
  defineEmployeeCountsQuery,
  defineEmployeeListQuery,
  defineEmployeeQuery,
} from "./employee-queries"

type Tab = "active" | "deactivated"

const TABS: TabOption<Tab>[] = [
  { value: "active", label: "Active" },
  { value: "deactivated", label: "Deactivated" },
]

function getRowStatus({ accountStatus, openTaskCount }: Employee): Status | undefined {
  if (accountStatus && accountStatus !== "active") return ACCOUNT_STATUSES[accountStatus]
  return openTaskCount ? { label: formatCount(openTaskCount, "task"), tone: "muted" } : undefined
}

function EmployeeRow({ employee }: { employee: Employee }): ReactNode {
  const { navigate } = useNavigation()
  const cacheRecord = useRecordCache()
  return (
    <Row
      leading={
        <InitialsTile name={employee.fullName} tint={employee.active ? "primary" : "muted"} />
      }
      title={employee.fullName}
      caption={joinCaption(
        employee.position || employee.department,
        employee.role === "admin" && ROLE_LABELS.admin,
      )}
      status={getRowStatus(employee)}
      onPress={() => {
        cacheRecord(defineEmployeeQuery(employee.id), employee)
        navigate("Employee", { employeeId: employee.id })
      }}
    />
  )
}

export function EmployeesScreen({ navigation }: ScreenProps<"Employees">): ReactNode {
  const [tab, setTab] = useState<Tab>("active")
  const search = useSearch()
  const { query, counts } = useCountedList(
    usePagedQuery(defineEmployeeListQuery({ active: tab === "active", q: search.term })),
    defineEmployeeCountsQuery({ q: search.term }),
  )
  const openForm = (): void => navigation.navigate("EmployeeForm")
  return (
    <Screen
      title="Employees"
      actions={<IconButton icon="add" label="Add employee" onPress={openForm} />}
    >
      <PagedList
        query={query}
        filters={
          <>
            <SearchField search={search} placeholder="Name or position" />
            <Tabs options={TABS} counts={counts} value={tab} onChange={setTab} />
          </>
        }
        activeFilter={search.activeFilter}
        getKey={(employee) => employee.id}
        renderItem={(employee) => <EmployeeRow employee={employee} />}
        emptyState={
          tab === "active"
            ? {
                icon: "people-outline",
                title: "No employees yet",
                message: "Register your team, and each gets an invite.",
                action: { label: "New employee", onPress: openForm },
              }
            : {
                icon: "people-outline",
                title: "Nobody is deactivated",
                message: "People who have left the team are kept here.",
              }
        }
      />
    </Screen>
  )
}
