import { useNavigation } from '@react-navigation/native'
import type { ComponentProps, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { FREE_LIMITS } from '@/features/premium/limits'
import type {
  Recorder,
  RecorderFailure,
  StopReason,
} from '@/features/recordings/recorder/Recorder'
import { useRuntime } from '@/runtime/RuntimeContext'
import { AnnouncedNotice } from '@/screens/shared/AnnouncedNotice'
import { useCallPhase } from '@/screens/shared/useCallPhase'
import { useIsPremium } from '@/screens/shared/useIsPremium'

type NoticeProps = ComponentProps<typeof AnnouncedNotice>

interface RecorderNoticeProps {
  recorder: Recorder
}

/** Says why recording failed, stopped or is unavailable. */
export function RecorderNotice({
  recorder,
}: RecorderNoticeProps): ReactElement | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { permissions } = useRuntime().services
  const state = useStore(recorder.store)
  const isInCall = useCallPhase() !== 'idle'
  const isPremium = useIsPremium()

  function getFailureNotice(failure: RecorderFailure): NoticeProps {
    const { operation, isStorageFull } = failure
    const retryOperation =
      operation === 'stop' ? recorder.retryStop : recorder.startRecording
    return {
      tone: 'danger',
      message: t(
        isStorageFull
          ? `recorder.failures.storageFull.${operation}`
          : `recorder.failures.${operation}`
      ),
      action: {
        label: t('common.retry'),
        onPress: () => void retryOperation(),
      },
    }
  }

  function getStopNotice(reason: StopReason | null): NoticeProps | null {
    if (reason === null || reason === 'user') return null
    const message = t(`recorder.stopReasons.${reason}`, {
      limit: FREE_LIMITS.recordingDurationSec,
    })
    if (reason !== 'limit' || isPremium) return { tone: 'info', message }
    const onPress = (): void => navigation.navigate('Paywall')
    return {
      tone: 'warning',
      message,
      action: { label: t('common.upgrade'), onPress },
    }
  }

  function getUnavailableNotice(): NoticeProps | null {
    if (isInCall) return { tone: 'info', message: t('recorder.inCall.message') }
    if (!state.isMicrophoneDenied) return null
    return {
      tone: 'warning',
      message: t('recorder.denied.message'),
      action: {
        label: t('common.openSettings'),
        onPress: () => void permissions.openAppSettings(),
      },
    }
  }

  function getNotice(): NoticeProps | null {
    if (state.phase !== 'idle') return null
    if (state.failure) return getFailureNotice(state.failure)
    if (state.draft?.durationSec === 0) {
      return { tone: 'danger', message: t('recorder.failures.unreadable') }
    }
    return getStopNotice(state.stopReason) ?? getUnavailableNotice()
  }

  const notice = getNotice()
  return notice && <AnnouncedNotice {...notice} />
}
