// The session holds the user and their centers, so these hooks reload it instead of caching a copy.
import { type ApiScope, type QueryState, useRecordQuery } from "@/api/queries"
import type { User } from "@/api/schema"
import { useCurrentUser, useSession } from "@/api/session-context"
import type { ApiCall } from "@/api/transport"

type Write<Data, Variables> = (scope: ApiScope, variables: Variables) => ApiCall<Data>

/** Returns the session's user as a query, which reloads it on focus and on pull to refresh. */
export function useCurrentUserQuery(): QueryState<User> & { data: User } {
  const { reloadUser } = useSession()
  const query = useRecordQuery({
    key: ["user-reload"],
    fetchRecord: () => reloadUser().then(() => ({ data: null })),
  })
  return { ...query, data: useCurrentUser() }
}

/** Returns `sendWrite` followed by a reload of the user. A failed reload does not fail the write. */
export function useWriteWithUserReload<Data, Variables = void>(
  sendWrite: Write<Data, Variables>,
): Write<Data, Variables> {
  const { reloadUser } = useSession()
  return (scope, variables) =>
    sendWrite(scope, variables).finally(() => reloadUser().catch(() => undefined))
}
