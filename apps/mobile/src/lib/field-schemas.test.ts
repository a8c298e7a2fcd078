import { createDecimalSchema, createTextSchema, emailSchema } from "./field-schemas"

const textSchema = createTextSchema({ minLength: 1, maxLength: 3 })

test("text length counts code points after trimming", () => {
  expect(textSchema.parse(" 😀😀😀 ")).toBe("😀😀😀")
})

test("text over the limit gets a message that names it", () => {
  expect(textSchema.safeParse("abcd").error.issues[0].message).toBe("Use at most 3 characters.")
})

test("an e-mail address is trimmed and lowercased", () => {
  expect(emailSchema.parse(" Name@Example.com ")).toBe("name@example.com")
})

test("too many decimal places get a message that names the limit", () => {
  expect(createDecimalSchema(2).safeParse("0.125").error.issues[0].message).toBe(
    "Use at most 2 decimal places.",
  )
})
