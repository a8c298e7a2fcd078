import { formatFileSize, formatMoney } from "./contract-format"

test.each([
  ["4300.00", "USD", "$4,300.00"],
  ["4300", "JPY", "¥4,300"],
  ["0.50", "MXN", "MX$0.50"],
  ["999999999999.999", "KWD", "KWD\u00a0999,999,999,999.999"],
])("%s %s shows as %s", (amount, currency, expected) => {
  expect(formatMoney(amount, currency)).toBe(expected)
})

test.each([
  [600, "1 KB"],
  [2_621_440, "2.5 MB"],
])("%d bytes show as %s", (byteCount, expected) => {
  expect(formatFileSize(byteCount)).toBe(expected)
})
