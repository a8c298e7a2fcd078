const light = {
  background: "#FFFFFF",
  foreground: "#161733",
  foregroundMuted: "#62637A",
  border: "#E7E7EF",
  borderInput: "#8B8CA3",
  primary: "#4338D6",
  primaryForeground: "#FFFFFF",
  primarySurface: "#EEEDFF",
  surface: "#F3F3F9",
  success: "#087859",
  warning: "#9A5205",
  danger: "#BA3B2E",
  /** The top edge of the hero artwork. */
  heroBackground: "#D6D8FF",
}

export type Palette = typeof light

const dark: Palette = {
  background: "#111225",
  foreground: "#F7F7FF",
  foregroundMuted: "#B3B5CE",
  border: "#292B45",
  borderInput: "#6F7191",
  primary: "#ADA9FF",
  primaryForeground: "#16143C",
  primarySurface: "#26264D",
  surface: "#1F213A",
  success: "#63DFB8",
  warning: "#FFC078",
  danger: "#FF948A",
  heroBackground: "#0E1028",
}

export const PALETTES = { light, dark }

export const FONT_FAMILIES = {
  medium: "DMSans_500Medium",
  semibold: "DMSans_600SemiBold",
  bold: "DMSans_700Bold",
}

export const TEXT_STYLES = {
  display: { size: 48, lineHeight: 52, trackingEm: -0.05 },
  title: { size: 30, lineHeight: 36, trackingEm: -0.045 },
  heading: { size: 21, lineHeight: 26, trackingEm: -0.04 },
  body: { size: 16, lineHeight: 22, trackingEm: -0.012 },
  caption: { size: 14, lineHeight: 20, trackingEm: -0.012 },
  label: { size: 12, lineHeight: 15, trackingEm: -0.012 },
}

export const RADII = { chip: 12, photo: 14, button: 18, sheet: 28 }

export const PAGE_MARGIN = 22
