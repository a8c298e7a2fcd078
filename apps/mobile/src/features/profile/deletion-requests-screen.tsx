import type { ReactNode } from "react"
import { usePagedQuery } from "@/api/queries"
import type { DeletionRequest } from "@/api/schema"
import { useCurrentCenter } from "@/api/session-context"
import { ActionSheet } from "@/components/ui/action-sheet"
import { ConfirmSheet } from "@/components/ui/confirm-sheet"
import { PagedList } from "@/components/ui/paged-list"
import { Chevron, Row } from "@/components/ui/row"
import { Screen } from "@/components/ui/screen"
import { InitialsTile } from "@/components/ui/tile"
import { useApiAction } from "@/components/ui/use-api-action"
import { formatAge } from "@/lib/dates"
import { ROLE_LABELS } from "@/lib/roles"
import { joinCaption } from "@/lib/text"
import { useDisclosure } from "@/lib/use-disclosure"
import { approveDeletion, declineDeletion, deletionRequestListQuery } from "./profile-queries"

function DeletionRequestRow({ request }: { request: DeletionRequest }): ReactNode {
  const { timezone } = useCurrentCenter()
  const actionSheet = useDisclosure()
  const approvalSheet = useDisclosure()
  const approval = useApiAction(approveDeletion, "Account deleted")
  const refusal = useApiAction(declineDeletion, "Request declined")
  return (
    <>
      <Row
        leading={<InitialsTile name={request.displayName} />}
        title={request.displayName}
        caption={joinCaption(
          request.partnerName ?? ROLE_LABELS[request.role],
          formatAge(request.requestedAt, timezone),
        )}
        trailing={<Chevron />}
        onPress={actionSheet.open}
      />
      <ActionSheet
        disclosure={actionSheet}
        title={request.displayName}
        actions={[
          {
            icon: "trash-outline",
            label: "Delete account",
            caption: request.email,
            isDestructive: true,
            onPress: approvalSheet.open,
          },
          {
            icon: "arrow-undo-outline",
            label: "Decline request",
            caption: "The account stays as it is",
            onPress: () => refusal.runAction(request.userId),
          },
        ]}
      />
      <ConfirmSheet
        disclosure={approvalSheet}
        title="Delete this account?"
        message={`${request.displayName} is signed out, and their name and e-mail are erased. Their tickets and messages stay, under “Deleted user”. This cannot be undone.`}
        confirmLabel="Yes, delete it"
        onConfirm={() => approval.runAction(request.userId)}
      />
    </>
  )
}

export function DeletionRequestsScreen(): ReactNode {
  return (
    <Screen title="Deletion requests">
      <PagedList
        query={usePagedQuery(deletionRequestListQuery)}
        getKey={(request) => request.userId}
        // The key keeps an open sheet from passing to another user when the list recycles the row.
        renderItem={(request) => <DeletionRequestRow key={request.userId} request={request} />}
        emptyState={{
          icon: "shield-checkmark-outline",
          title: "No requests",
          message: "When someone asks to delete their account, you decide here.",
        }}
      />
    </Screen>
  )
}
