import { useTranslation } from 'react-i18next'
import { useInjectionPermission } from '@/screens/shared/useInjectionPermission'

/** Returns the translated status for a row that opens the Call audio screen. */
export function useCallAudioSummary(): string {
  const { t } = useTranslation()
  const permission = useInjectionPermission()

  if (permission === 'unsupported') return t('callAudio.summary.speaker')
  if (permission === 'granted') return t('callAudio.summary.ready')
  return t('callAudio.summary.needsSetup')
}
