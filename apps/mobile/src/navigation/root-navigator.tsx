import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useStore } from "zustand"
import { useSession } from "@/api/session-context"
import { usePalette, useThemeName } from "@/theme/use-palette"
import { signedInLinking, signedOutLinking } from "./linking"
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
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      linking={user ? signedInLinking : signedOutLinking}
    >
      {user ? (
        <SignedInProviders key={user.id} user={user}>
          <ScreenStack screens={getSignedInScreens(user.role)} />
        </SignedInProviders>
      ) : (
        <ScreenStack screens={SIGNED_OUT_SCREENS} />
      )}
    </NavigationContainer>
  )
}
