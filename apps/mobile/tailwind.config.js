const path = require("node:path")
const { FONT_FAMILIES, PAGE_MARGIN, PALETTES, RADII, TEXT_STYLES } = require("./src/theme/tokens")

const toKebabCase = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)
const toRgbChannels = (hex) =>
  hex
    .match(/\w\w/g)
    .map((pair) => Number.parseInt(pair, 16))
    .join(" ")
const mapTokens = (tokens, toEntry) =>
  Object.fromEntries(
    Object.entries(tokens).map(([name, value]) => toEntry(toKebabCase(name), value)),
  )
const toVariables = (palette) =>
  mapTokens(palette, (name, hex) => [`--${name}`, toRgbChannels(hex)])

module.exports = {
  content: [path.join(__dirname, "src/**/*.{ts,tsx}")],
  darkMode: "class",
  presets: [require("nativewind/preset")],
  // Each weight is its own font family, so font-medium, font-semibold and font-bold select a family.
  corePlugins: { fontWeight: false },
  theme: {
    extend: {
      colors: mapTokens(PALETTES.light, (name) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
      fontFamily: FONT_FAMILIES,
      fontSize: mapTokens(TEXT_STYLES, (name, { size, lineHeight, trackingEm }) => [
        name,
        [`${size}px`, { lineHeight: `${lineHeight}px`, letterSpacing: `${size * trackingEm}px` }],
      ]),
      borderRadius: mapTokens(RADII, (name, radius) => [name, `${radius}px`]),
      spacing: { page: `${PAGE_MARGIN}px` },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ":root": toVariables(PALETTES.light),
        "@media (prefers-color-scheme: dark)": { ":root": toVariables(PALETTES.dark) },
      }),
  ],
}
