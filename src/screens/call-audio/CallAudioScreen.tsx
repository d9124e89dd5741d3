import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { ListRow } from '@/components/ListRow'
import { RowGroup } from '@/components/RowGroup'
import { ScrollScreen } from '@/components/ScrollScreen'
import { Section } from '@/components/Section'
import { useRuntime } from '@/runtime/RuntimeContext'
import { useCallPhase } from '@/screens/shared/useCallPhase'
import { DeliveryStatusCard } from './DeliveryStatusCard'
import { getDeliveryStatus, isSpeakerRequired } from './getDeliveryStatus'
import { InjectionSteps } from './InjectionSteps'
import { SpeakerSteps } from './SpeakerSteps'
import { TroubleshootingChecklist } from './TroubleshootingChecklist'

export function CallAudioScreen(): ReactElement {
  const { t } = useTranslation()
  const { calls, services } = useRuntime()
  const audioStatus = useStore(calls.audio.store)
  const callPhase = useCallPhase()
  const deliveryStatus = getDeliveryStatus(
    audioStatus,
    services.device.platform,
    callPhase
  )

  return (
    <ScrollScreen variant="stack">
      <DeliveryStatusCard status={deliveryStatus} />
      {audioStatus.injectionPermission === 'unsupported' ? (
        <SpeakerSteps />
      ) : (
        <InjectionSteps permission={audioStatus.injectionPermission} />
      )}
      <TroubleshootingChecklist
        audioStatus={audioStatus}
        isSpeakerRequired={isSpeakerRequired(deliveryStatus)}
      />
      <Section title={t('callAudio.keypad.section')}>
        <RowGroup>
          <ListRow
            icon="grip"
            title={t('callAudio.keypad.title')}
            caption={t('callAudio.keypad.message')}
          />
        </RowGroup>
      </Section>
    </ScrollScreen>
  )
}
