import { createRequiredContext } from "@/lib/required-context"
import type { Center, User } from "./schema"
import type { Session } from "./session"

export const [SessionContext, useSession] = createRequiredContext<Session>("SessionContext")

/** The signed-in user; available on every signed-in screen. */
export const [CurrentUserContext, useCurrentUser] =
  createRequiredContext<User>("CurrentUserContext")

/** The center that the signed-in user works in. */
export const [CurrentCenterContext, useCurrentCenter] =
  createRequiredContext<Center>("CurrentCenterContext")
