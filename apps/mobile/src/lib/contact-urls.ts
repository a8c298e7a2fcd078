/** Returns the tel: URL of the first number in `phone`, without its extension or an optional "(0)". */
export function toPhoneUrl(phone: string): string {
  const [firstNumber = ""] = phone.match(/\+?\s*\d[\d\s().–-]*/) ?? []
  return `tel:${firstNumber.replace(/\(0\)|[^\d+]/g, "")}`
}

export function toEmailUrl(email: string): string {
  return `mailto:${email.split("@").map(encodeURIComponent).join("@")}`
}
