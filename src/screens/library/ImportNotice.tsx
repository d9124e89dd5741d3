import { useNavigation } from '@react-navigation/native'
import type { i18n as I18n } from 'i18next'
import prettyBytes from 'pretty-bytes'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { FREE_LIMITS } from '@/features/premium/limits'
import {
  MAX_IMPORT_BYTES,
  type ImportResult,
} from '@/features/recordings/import/importAudioFile'
import type { ImportFailure } from '@/features/recordings/import/ImportError'
import { formatDuration } from '@/i18n/formatDuration'
import { AnnouncedNotice } from '@/screens/shared/AnnouncedNotice'
import { useIsPremium } from '@/screens/shared/useIsPremium'

const SIZE_PRECISION_BYTES = 100_000

function formatSize(sizeBytes: number, { t, language }: I18n): string {
  // Rounded up, so that a file over the limit never reads as equal to it.
  const roundedBytes =
    Math.ceil(sizeBytes / SIZE_PRECISION_BYTES) * SIZE_PRECISION_BYTES
  // pretty-bytes localizes the number but not the unit.
  return prettyBytes(roundedBytes, { locale: language }).replace(
    /B$/,
    t('library.import.byteSymbol')
  )
}

function getFailureMessage(failure: ImportFailure, i18n: I18n): string {
  switch (failure.reason) {
    case 'tooLarge':
      return i18n.t('library.import.failures.tooLarge', {
        size: formatSize(failure.sizeBytes, i18n),
        limit: formatSize(MAX_IMPORT_BYTES, i18n),
      })
    case 'tooLong':
      return i18n.t('library.import.failures.tooLong', {
        duration: formatDuration(Math.ceil(failure.durationSec)),
        limit: FREE_LIMITS.recordingDurationSec,
      })
    default:
      return i18n.t(`library.import.failures.${failure.reason}`)
  }
}

interface ImportNoticeProps {
  result: ImportResult | null
  onDismiss: () => void
}

export function ImportNotice({
  result,
  onDismiss,
}: ImportNoticeProps): ReactElement | null {
  const { t, i18n } = useTranslation()
  const navigation = useNavigation()
  const isPremium = useIsPremium()
  if (!result || result.status === 'cancelled') return null

  if (result.status === 'imported') {
    return (
      <AnnouncedNotice
        tone="success"
        message={t('library.import.success', { title: result.recording.title })}
        onDismiss={onDismiss}
      />
    )
  }
  const { reason } = result.failure
  const isPlanLimit = reason === 'tooLong' || reason === 'limitExceeded'
  if (isPlanLimit && isPremium) return null
  const upgradeAction = {
    label: t('common.upgrade'),
    onPress: () => navigation.navigate('Paywall'),
  }
  return (
    <AnnouncedNotice
      tone={isPlanLimit ? 'warning' : 'danger'}
      message={getFailureMessage(result.failure, i18n)}
      action={isPlanLimit ? upgradeAction : undefined}
      onDismiss={onDismiss}
    />
  )
}
