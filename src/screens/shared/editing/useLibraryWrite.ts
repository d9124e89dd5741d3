import { useNavigation } from '@react-navigation/native'
import { useCallback, useState } from 'react'
import { LimitExceededError, type Limits } from '@/features/premium/limits'
import { StorageFullError } from '@/services/StorageFullError'

export type WriteFailure = keyof Limits | 'storageFull' | 'unknown'

export interface LibraryWrite {
  failure: WriteFailure | null
  clearFailure: () => void
  /** Resolves to whether `operation` succeeded. A plan limit opens the Paywall. */
  runWrite: (operation: () => Promise<unknown>) => Promise<boolean>
}

function getWriteFailure(error: unknown): WriteFailure {
  if (error instanceof LimitExceededError) return error.limit
  return error instanceof StorageFullError ? 'storageFull' : 'unknown'
}

export function useLibraryWrite(): LibraryWrite {
  const navigation = useNavigation()
  const [failure, setFailure] = useState<WriteFailure | null>(null)

  const runWrite = useCallback(
    async (operation: () => Promise<unknown>) => {
      setFailure(null)
      try {
        await operation()
        return true
      } catch (error) {
        setFailure(getWriteFailure(error))
        if (error instanceof LimitExceededError) navigation.navigate('Paywall')
        return false
      }
    },
    [navigation]
  )

  return { failure, clearFailure: () => setFailure(null), runWrite }
}
