import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { FREE_LIMITS } from '@/features/premium/limits'
import { AnnouncedNotice } from '../AnnouncedNotice'
import { useIsPremium } from '../useIsPremium'
import type { LibraryWrite } from './useLibraryWrite'

export interface WriteFailureNoticeProps {
  write: LibraryWrite
  action?: { label: string; onPress: () => void }
}

export function WriteFailureNotice({
  write: { failure, clearFailure },
  action,
}: WriteFailureNoticeProps): ReactElement | null {
  const { t } = useTranslation()
  const isPremium = useIsPremium()
  if (!failure) return null

  const isPlanLimit = failure in FREE_LIMITS
  if (isPlanLimit && isPremium) return null
  return (
    <AnnouncedNotice
      tone={isPlanLimit ? 'warning' : 'danger'}
      message={t(`library.writeFailures.${failure}`, { ...FREE_LIMITS })}
      action={action}
      onDismiss={clearFailure}
    />
  )
}
