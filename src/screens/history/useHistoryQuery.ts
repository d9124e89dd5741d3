import { useCallback, useState } from 'react'
import {
  getHistoryFailure,
  type HistoryFailure,
} from '@/features/history/HistoryFailure'
import { useHistoryRefresh } from './useHistoryRefresh'

/** Both fields are absent while the first read is pending. */
interface QueryState<Data> {
  data?: Data
  failure?: HistoryFailure
}

interface HistoryQuery<Data> extends QueryState<Data> {
  refreshData: () => Promise<void>
}

/** Keeps the result of the memoized `readData` current. */
export function useHistoryQuery<Data>(
  readData: () => Promise<Data>
): HistoryQuery<Data> {
  const [state, setState] = useState<QueryState<Data>>({})

  const refreshData = useCallback(async () => {
    try {
      setState({ data: await readData() })
    } catch (error) {
      setState({ failure: getHistoryFailure(error) })
    }
  }, [readData])

  useHistoryRefresh(refreshData)
  return { ...state, refreshData }
}
