import { useRef, useState } from 'react'
import { useLibraryWrite, type LibraryWrite } from './useLibraryWrite'

export interface EditorCommit extends LibraryWrite {
  /** Stays true after a success, while the screen closes. */
  isCommitting: boolean
  /** Runs a save or a deletion, then closes. A repeated tap is ignored. */
  commitAndClose: (operation: () => Promise<unknown>) => Promise<void>
}

export function useEditorCommit(closeScreen: () => void): EditorCommit {
  const libraryWrite = useLibraryWrite()
  const [isCommitting, setIsCommitting] = useState(false)
  // A second tap can arrive before the state above has rendered.
  const isCommittingRef = useRef(false)

  async function commitAndClose(
    operation: () => Promise<unknown>
  ): Promise<void> {
    if (isCommittingRef.current) return
    isCommittingRef.current = true
    setIsCommitting(true)
    if (await libraryWrite.runWrite(operation)) {
      closeScreen()
      return
    }
    isCommittingRef.current = false
    setIsCommitting(false)
  }

  return { ...libraryWrite, isCommitting, commitAndClose }
}
