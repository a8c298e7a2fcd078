import AsyncStorage from "@react-native-async-storage/async-storage"
import { type Dispatch, type SetStateAction, useEffect, useState } from "react"
import { useCurrentUser } from "@/api/session-context"

type MessageDraft = {
  text: string
  setText: Dispatch<SetStateAction<string>>
  /** The text exists in memory only, so leaving the screen would lose it. */
  isUnsaved: boolean
}

/** The composer's text, stored per user and conversation so that it outlives the screen and the app. */
export function useMessageDraft(conversationId: string): MessageDraft {
  const storageKey = `loggia:message-draft:${useCurrentUser().id}:${conversationId}`
  const [text, setText] = useState("")
  const [isRestored, setIsRestored] = useState(false)
  const [hasWriteFailed, setHasWriteFailed] = useState(false)

  useEffect(() => {
    AsyncStorage.getItem(storageKey).then(
      (storedText) => {
        setText((typedText) => (storedText ?? "") + typedText)
        setIsRestored(true)
      },
      () => setIsRestored(false),
    )
  }, [storageKey])

  useEffect(() => {
    if (!isRestored) return
    const write = text
      ? AsyncStorage.setItem(storageKey, text)
      : AsyncStorage.removeItem(storageKey)
    write.then(
      () => setHasWriteFailed(false),
      () => setHasWriteFailed(true),
    )
  }, [storageKey, text, isRestored])

  return { text, setText, isUnsaved: text !== "" && (hasWriteFailed || !isRestored) }
}
