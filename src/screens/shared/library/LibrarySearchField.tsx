import { startTransition, useState, type ReactElement } from 'react'
import { SearchField } from '@/components/SearchField'

interface LibrarySearchFieldProps {
  label: string
  initialQuery: string
  onQueryChange: (query: string) => void
}

/** A keystroke renders only this field; the rows follow in a transition. */
export function LibrarySearchField({
  label,
  initialQuery,
  onQueryChange,
}: LibrarySearchFieldProps): ReactElement {
  const [text, setText] = useState(initialQuery)

  function handleChangeText(nextText: string): void {
    setText(nextText)
    startTransition(() => onQueryChange(nextText))
  }

  return (
    <SearchField label={label} value={text} onChangeText={handleChangeText} />
  )
}
