import type { ReactElement } from 'react'
import { useIsPremium } from '@/screens/shared/useIsPremium'
import { LockedHistory } from './LockedHistory'
import { UnlockedHistory } from './UnlockedHistory'

export function HistoryScreen(): ReactElement {
  return useIsPremium() ? <UnlockedHistory /> : <LockedHistory />
}
