import { createContext, useContext } from "react"
import { PALETTES, type Palette } from "./tokens"

/** The semantic color of a text or an icon. */
export type Tone = "default" | "muted" | "primary" | "onPrimary" | "success" | "warning" | "danger"

const TONE_TOKENS: Record<Tone, keyof Palette> = {
  default: "foreground",
  muted: "foregroundMuted",
  primary: "primary",
  onPrimary: "primaryForeground",
  success: "success",
  warning: "warning",
  danger: "danger",
}

type ThemeName = keyof typeof PALETTES

export const ThemeNameContext = createContext<ThemeName>("light")

export function useThemeName(): ThemeName {
  return useContext(ThemeNameContext)
}

/** Returns color values for props that take no class name. */
export function usePalette(): Palette {
  return PALETTES[useThemeName()]
}

export function useToneColor(tone: Tone): string {
  return usePalette()[TONE_TOKENS[tone]]
}
