import { INPUT_LIMITS } from "@/api/input-limits.gen"
import type { Message } from "@/api/schema"
import { countCharacters, formatCount, joinCaption } from "@/lib/text"

/** What a partner calls the staff side of their conversation. */
export const MANAGEMENT_TITLE = "Center management"

const { maxLength } = INPUT_LIMITS.MessageInput.text

/** Formats a message as one paragraph for a row or a banner. */
export function formatPreview({ text, imageKey }: Message, senderLabel?: string): string {
  const preview = joinCaption(imageKey && "Photo", text.replace(/\s+/g, " "))
  return senderLabel ? `${senderLabel}: ${preview}` : preview
}

export function getLengthError(text: string): string | undefined {
  const excessCount = countCharacters(text) - maxLength
  if (excessCount <= 0) return undefined
  return `A message holds ${maxLength} characters. Remove ${formatCount(excessCount, "character")} to send it.`
}
