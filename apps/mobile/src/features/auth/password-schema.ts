import { z } from "zod"
import { INPUT_LIMITS } from "@/api/input-limits.gen"
import { countCharacters } from "@/lib/text"

const { minLength, maxLength } = INPUT_LIMITS.PasswordChangeInput.newPassword

export const NEW_PASSWORD_HINT = `At least ${minLength} characters. A few words work well.`

/** A password is never trimmed. The server adds the limit in bytes. */
export const newPasswordSchema = z
  .string()
  .refine((text) => countCharacters(text) >= minLength, `Use at least ${minLength} characters.`)
  .refine((text) => countCharacters(text) <= maxLength, `Use at most ${maxLength} characters.`)
