import type { ReactNode } from "react"
import { usePagedQuery } from "@/api/queries"
import type { Administrator, Center } from "@/api/schema"
import { useCurrentUser } from "@/api/session-context"
import { TextButton } from "@/components/ui/button"
import { ConfirmSheet } from "@/components/ui/confirm-sheet"
import { QueryFallback } from "@/components/ui/query-states"
import { Row } from "@/components/ui/row"
import { Section } from "@/components/ui/section"
import { InitialsTile } from "@/components/ui/tile"
import { useApiAction } from "@/components/ui/use-api-action"
import { useDisclosure } from "@/lib/use-disclosure"
import {
  addAdministrator,
  defineAdministratorListQuery,
  removeAdministrator,
} from "./center-queries"

type AdministratorRowProps = { center: Center; administrator: Administrator }

function MemberRow({
  center,
  administrator: { userId, displayName, email, removable },
}: AdministratorRowProps): ReactNode {
  const isCurrentUser = useCurrentUser().id === userId
  const confirmationSheet = useDisclosure()
  const { runAction } = useApiAction(removeAdministrator, "Access removed")
  const rowProps = {
    leading: <InitialsTile name={displayName} />,
    title: displayName,
    caption: email,
  }
  if (isCurrentUser) return <Row {...rowProps} status={{ label: "You", tone: "muted" }} />
  if (!removable) return <Row {...rowProps} />
  return (
    <>
      <Row
        {...rowProps}
        status={{ label: "Remove", tone: "danger" }}
        onPress={confirmationSheet.open}
      />
      <ConfirmSheet
        disclosure={confirmationSheet}
        title={`Remove ${displayName}?`}
        message={`They lose access to ${center.name}, and their open tasks there return to Unassigned. They keep their other centers.`}
        confirmLabel="Yes, remove access"
        onConfirm={() => runAction({ centerId: center.id, userId })}
      />
    </>
  )
}

function CandidateRow({
  center,
  administrator: { userId, displayName, email },
}: AdministratorRowProps): ReactNode {
  const confirmationSheet = useDisclosure()
  const { runAction } = useApiAction(addAdministrator, "Access given")
  return (
    <>
      <Row
        leading={<InitialsTile name={displayName} tint="muted" />}
        title={displayName}
        caption={email}
        status={{ label: "Give access", tone: "primary" }}
        onPress={confirmationSheet.open}
      />
      <ConfirmSheet
        disclosure={confirmationSheet}
        title={`Give ${displayName} access?`}
        message={`They can then see and change everything at ${center.name}.`}
        confirmLabel="Yes, give access"
        isDestructive={false}
        onConfirm={() => runAction({ centerId: center.id, userId })}
      />
    </>
  )
}

/** The center's administrators, and those of the user's other centers who could join it. */
export function CenterAdministrators({ center }: { center: Center }): ReactNode {
  const query = usePagedQuery(defineAdministratorListQuery(center.id))
  const members = query.data?.filter(({ hasAccess }) => hasAccess)
  const candidates = query.data?.filter(({ hasAccess }) => !hasAccess) ?? []
  return (
    <>
      <Section title="Administrators">
        {!members && <QueryFallback query={query} />}
        {members?.map((administrator) => (
          <MemberRow key={administrator.userId} center={center} administrator={administrator} />
        ))}
      </Section>
      {candidates.length > 0 && (
        <Section title="From your other centers">
          {candidates.map((administrator) => (
            <CandidateRow
              key={administrator.userId}
              center={center}
              administrator={administrator}
            />
          ))}
        </Section>
      )}
      {query.hasNextPage && <TextButton label="Load more" onPress={query.loadNextPage} />}
    </>
  )
}
