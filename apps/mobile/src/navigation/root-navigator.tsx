import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
  useNavigation,
} from "@react-navigation/native"
import { type ReactNode, type RefObject, useEffect, useRef, useState } from "react"
import { useStore } from "zustand"
import { useSession } from "@/api/session-context"
import type { RouteParams } from "@/lib/routes"
import { usePalette, useThemeName } from "@/theme/use-palette"
import { createSignedOutLinking, signedInLinking } from "./linking"
import { ScreenStack } from "./screen-stack"
import { getSignedInScreens, SIGNED_OUT_SCREENS } from "./screens"
import { SignedInProviders } from "./signed-in-providers"

function useNavigationTheme(): Theme {
  const { background, border, foreground, primary } = usePalette()
  return {
    dark: useThemeName() === "dark",
    fonts: DefaultTheme.fonts,
    colors: {
      background,
      border,
      primary,
      card: background,
      text: foreground,
      notification: primary,
    },
  }
}

type RecordLinkRef = RefObject<RouteParams["RecordLink"] | null>

/** Opens the record whose link arrived before sign-in. */
function DeferredRecordLink({ linkRef }: { linkRef: RecordLinkRef }): ReactNode {
  const navigation = useNavigation()
  useEffect(() => {
    if (linkRef.current) navigation.navigate("RecordLink", linkRef.current)
    linkRef.current = null
  }, [linkRef, navigation])
  return null
}

export function RootNavigator(): ReactNode {
  const user = useStore(useSession().store, (state) => state.user)
  const deferredLinkRef: RecordLinkRef = useRef(null)
  const [signedOutLinking] = useState(() =>
    createSignedOutLinking((params) => {
      deferredLinkRef.current = params
    }),
  )
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      linking={user ? signedInLinking : signedOutLinking}
    >
      {user ? (
        <SignedInProviders key={user.id} user={user}>
          <ScreenStack screens={getSignedInScreens(user.role)} />
          <DeferredRecordLink linkRef={deferredLinkRef} />
        </SignedInProviders>
      ) : (
        <ScreenStack screens={SIGNED_OUT_SCREENS} />
      )}
    </NavigationContainer>
  )
}
