import { toEmailUrl, toPhoneUrl } from "./contact-urls"

test.each([
  ["+52 55 5550 0201", "tel:+525555500201"],
  ["(555) 010-0199 ext. 12", "tel:5550100199"],
  ["+44 (0)20 7946 0000", "tel:+442079460000"],
  ["(+52) 55.5550.0201", "tel:+525555500201"],
])("the phone %s dials %s", (phone, expectedUrl) => {
  expect(toPhoneUrl(phone)).toBe(expectedUrl)
})

test("an e-mail address cannot add a header to its URL", () => {
  expect(toEmailUrl("a?cc=b@example.com")).toBe("mailto:a%3Fcc%3Db@example.com")
})
