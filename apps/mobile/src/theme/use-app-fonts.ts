import Ionicons from "@expo/vector-icons/Ionicons"
import { DMSans_500Medium } from "@expo-google-fonts/dm-sans/500Medium"
import { DMSans_600SemiBold } from "@expo-google-fonts/dm-sans/600SemiBold"
import { DMSans_700Bold } from "@expo-google-fonts/dm-sans/700Bold"
import { useFonts } from "expo-font"
import { FONT_FAMILIES } from "./tokens"

/** Loads the text and icon fonts, and reports whether loading has ended. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONT_FAMILIES.medium]: DMSans_500Medium,
    [FONT_FAMILIES.semibold]: DMSans_600SemiBold,
    [FONT_FAMILIES.bold]: DMSans_700Bold,
    ...Ionicons.font,
  })
  return isLoaded || error !== null
}
