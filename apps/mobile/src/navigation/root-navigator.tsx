import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native"
import { type ReactNode, useRef, useState } from "react"
import { useStore } from "zustand"
import { useSession } from "@/api/session-context"
import { DeferredRouteContext, type DeferredRouteRef } from "@/lib/deferred-route"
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

export function RootNavigator(): ReactNode {
  const user = useStore(useSession().store, (state) => state.user)
  const deferredRouteRef: DeferredRouteRef = useRef(null)
  const [signedOutLinking] = useState(() =>
    createSignedOutLinking((params) => {
      deferredRouteRef.current = { name: "RecordLink", params }
    }),
  )
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      linking={user ? signedInLinking : signedOutLinking}
    >
      <DeferredRouteContext value={deferredRouteRef}>
        {user ? (
          <SignedInProviders key={user.id} user={user}>
            <ScreenStack screens={getSignedInScreens(user.role)} />
          </SignedInProviders>
        ) : (
          <ScreenStack screens={SIGNED_OUT_SCREENS} />
        )}
      </DeferredRouteContext>
    </NavigationContainer>
  )
}
