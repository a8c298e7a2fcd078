import { type ReactNode, useEffect, useState } from "react"
import { TextInput, View } from "react-native"
import { usePalette } from "@/theme/use-palette"
import { IconButton } from "./button"
import { Icon } from "./icon"
import type { ActiveFilter } from "./paged-list"

const DEBOUNCE_MS = 250
const MAX_SEARCH_LENGTH = 120

export type Search = {
  /** The trimmed text for the `q` parameter; undefined while the field is empty. */
  term: string | undefined
  setTerm: (term: string | undefined) => void
  activeFilter: ActiveFilter | undefined
}

export function useSearch(): Search {
  const [term, setTerm] = useState<string>()
  const activeFilter = term
    ? { description: `“${term}”`, clearFilter: () => setTerm(undefined) }
    : undefined
  return { term, setTerm, activeFilter }
}

type SearchFieldProps = { search: Search; placeholder: string; autoFocus?: boolean }

/** Holds the typed text itself, and updates `search` after a pause in typing. */
export function SearchField({
  search: { term, setTerm },
  placeholder,
  autoFocus,
}: SearchFieldProps): ReactNode {
  const [text, setText] = useState(term ?? "")
  const palette = usePalette()

  useEffect(() => {
    const timer = setTimeout(() => setTerm(text.trim() || undefined), DEBOUNCE_MS)
    return () => clearTimeout(timer)
  }, [text, setTerm])

  useEffect(() => {
    if (term === undefined) setText("")
  }, [term])

  return (
    <View className="mx-page my-1 min-h-12 flex-row items-center gap-2 rounded-photo bg-surface pl-3.5">
      <Icon name="search-outline" size={20} tone="muted" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={text}
        onChangeText={setText}
        placeholder={placeholder}
        placeholderTextColor={palette.foregroundMuted}
        cursorColor={palette.primary}
        maxLength={MAX_SEARCH_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-12 min-w-0 flex-1 py-0 pl-0 pr-2 font-medium text-[16px] text-foreground"
      />
      {text !== "" && (
        <IconButton
          icon="close-circle"
          tone="muted"
          label="Clear search"
          onPress={() => setText("")}
        />
      )}
    </View>
  )
}

type SearchToggleProps = { isSearching: boolean; onPress: () => void }

/** The header button of a list that shows its SearchField on demand. */
export function SearchToggle({ isSearching, onPress }: SearchToggleProps): ReactNode {
  return (
    <IconButton
      icon={isSearching ? "close" : "search-outline"}
      label={isSearching ? "Close search" : "Search"}
      onPress={onPress}
    />
  )
}
