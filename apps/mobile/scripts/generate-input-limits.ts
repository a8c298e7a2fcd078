// Extracts the bounds of every *Input schema from openapi.yaml, so that forms and server share them.
import { readFileSync, writeFileSync } from "node:fs"
import { parse } from "yaml"

type Schema = { properties: Record<string, Record<string, unknown>> }

const LIMIT_KEYWORDS = ["minLength", "maxLength", "minimum", "maximum", "minItems", "maxItems"]

function extractLimits(schema: Schema): Record<string, unknown> {
  const entries = Object.entries(schema.properties).flatMap(([name, property]) => {
    const limits = Object.entries(property).filter(([keyword]) => LIMIT_KEYWORDS.includes(keyword))
    return limits.length > 0 ? [[name, Object.fromEntries(limits)]] : []
  })
  return Object.fromEntries(entries)
}

const contract = parse(readFileSync("../api/openapi.yaml", "utf8"))
const limitsBySchema = Object.entries<Schema>(contract.components.schemas)
  .filter(([name]) => name.endsWith("Input"))
  .map(([name, schema]) => [name, extractLimits(schema)])

writeFileSync(
  "src/api/input-limits.gen.ts",
  `// Generated from openapi.yaml by \`npm run generate\`. Do not edit.
export const INPUT_LIMITS = ${JSON.stringify(Object.fromEntries(limitsBySchema), null, 2)} as const
`,
)
