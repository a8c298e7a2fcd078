import { StackActions, useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { getErrorMessage } from "@/api/errors"
import { Button } from "@/components/ui/button"
import type { EmptyStateProps } from "@/components/ui/empty-state"
import { type CodeRefusal, getInspectionRefusal } from "./account-code"
import { AuthNoticeScreen } from "./auth-layout"

const SIGN_IN_STEP = { label: "Go to sign in", action: StackActions.popToTop() }
const RESET_STEP = { label: "Reset my password", action: StackActions.replace("ForgotPassword") }
const CODE_STEP = { label: "Enter the code", action: StackActions.replace("EnterCode") }

const REFUSALS = {
  code_invalid: {
    notice: {
      icon: "unlink-outline",
      tint: "danger",
      title: "This link doesn’t work",
      message: "Part of it may be missing. Try the code from the same e-mail.",
    },
    steps: [CODE_STEP, SIGN_IN_STEP],
  },
  code_expired: {
    notice: {
      icon: "hourglass-outline",
      tint: "warning",
      title: "This link has expired",
      message:
        "For a new invite, ask your center’s administration. If you already have an account, reset your password.",
    },
    steps: [RESET_STEP, SIGN_IN_STEP],
  },
  code_used: {
    notice: {
      icon: "checkmark-done-outline",
      title: "This link was already used",
      message: "Sign in with the password you chose, or reset it if you don’t know it.",
    },
    steps: [SIGN_IN_STEP, RESET_STEP],
  },
} satisfies Record<CodeRefusal, { notice: EmptyStateProps; steps: unknown[] }>

type CodeFailureScreenProps = { error: unknown; onRetry: () => void }

/** Explains why a code cannot be used, or could not be checked. */
export function CodeFailureScreen({ error, onRetry }: CodeFailureScreenProps): ReactNode {
  const navigation = useNavigation()
  const refusal = getInspectionRefusal(error)
  if (!refusal) {
    return (
      <AuthNoticeScreen
        title="Set password"
        notice={{
          icon: "cloud-offline-outline",
          tint: "warning",
          title: "We couldn’t check your link",
          message: getErrorMessage(error),
        }}
      >
        <Button label="Retry" onPress={onRetry} />
      </AuthNoticeScreen>
    )
  }
  const { notice, steps } = REFUSALS[refusal]
  return (
    <AuthNoticeScreen title="Set password" notice={notice}>
      {steps.map(({ label, action }, index) => (
        <Button
          key={label}
          label={label}
          variant={index === 0 ? "primary" : "secondary"}
          onPress={() => navigation.dispatch(action)}
        />
      ))}
    </AuthNoticeScreen>
  )
}
