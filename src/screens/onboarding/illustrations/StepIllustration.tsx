import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Icon } from '@/components/Icon'
import type { OnboardingStep } from '../useOnboardingSteps'
import { IllustrationPanel } from './IllustrationPanel'
import {
  ButtonShape,
  CanvasText,
  ChipRow,
  ComposerCard,
  RingedIcon,
  StatusCard,
  Waveform,
} from './shapes'

const TEXT_OPTIONS = { keyPrefix: 'onboarding.illustrations' } as const

function TypingScene(): ReactElement {
  const { t } = useTranslation('translation', TEXT_OPTIONS)

  return (
    <>
      <ComposerCard text={t('typedText')} />
      <Waveform />
      <StatusCard
        icon="phone-call"
        color="success"
        overline={t('theyHear')}
        title={t('heardText')}
      />
    </>
  )
}

function SpeakingScene(): ReactElement {
  const { t } = useTranslation('translation', TEXT_OPTIONS)

  return (
    <>
      <ChipRow
        chips={[
          { icon: 'check', label: t('yes') },
          { icon: 'x', label: t('no') },
          { icon: 'hourglass', label: t('hold') },
        ]}
      />
      <ChipRow
        chips={[
          { icon: 'star', label: t('repeat') },
          { icon: 'mic', label: t('recording') },
        ]}
      />
      <Waveform heightScale={0.8} />
      <StatusCard
        icon="audio-lines"
        color="accent"
        overline={t('speaking')}
        title={t('spokenText')}
      />
    </>
  )
}

function CallsScene({ usesSpeaker }: { usesSpeaker: boolean }): ReactElement {
  const { t } = useTranslation('translation', TEXT_OPTIONS)

  return (
    <>
      <ChipRow
        chips={[
          { icon: 'phone', label: t('phoneCall') },
          { icon: 'video', label: t('videoCall') },
        ]}
      />
      <Icon name="arrow-down" color="accentText" />
      <StatusCard
        icon="phone-incoming"
        color="accent"
        title={t('callDetected')}
      >
        <ButtonShape>
          <CanvasText variant="label" color="onAccent">
            {t('join')}
          </CanvasText>
        </ButtonShape>
      </StatusCard>
      <Icon name="arrow-down" color="accentText" />
      <StatusCard
        icon={usesSpeaker ? 'volume-2' : 'phone-call'}
        color="success"
        overline={t('inCall')}
        title={t(usesSpeaker ? 'onSpeaker' : 'readyToSpeak')}
      />
    </>
  )
}

const PERMISSION_SCENES = {
  microphone: { icon: 'mic', cardIcon: 'stop-filled', color: 'danger' },
  personalVoice: {
    icon: 'user-round',
    cardIcon: 'audio-lines',
    color: 'accent',
  },
  callAudio: { icon: 'audio-lines', cardIcon: 'phone-call', color: 'success' },
} as const

function PermissionScene({
  name,
}: {
  name: keyof typeof PERMISSION_SCENES
}): ReactElement {
  const { t } = useTranslation('translation', TEXT_OPTIONS)
  const { icon, cardIcon, color } = PERMISSION_SCENES[name]

  return (
    <>
      <RingedIcon icon={icon} />
      <Waveform heightScale={0.6} />
      <StatusCard
        icon={cardIcon}
        color={color}
        overline={t(`${name}.overline`)}
        title={t(`${name}.title`)}
      />
    </>
  )
}

const SCENES: Record<OnboardingStep['name'], ReactElement> = {
  typing: <TypingScene />,
  speaking: <SpeakingScene />,
  calls: <CallsScene usesSpeaker={false} />,
  speakerCalls: <CallsScene usesSpeaker />,
  microphone: <PermissionScene name="microphone" />,
  personalVoice: <PermissionScene name="personalVoice" />,
  callAudio: <PermissionScene name="callAudio" />,
  callAudioSwitch: <PermissionScene name="callAudio" />,
}

export function StepIllustration({
  stepName,
}: {
  stepName: OnboardingStep['name']
}): ReactElement {
  return <IllustrationPanel>{SCENES[stepName]}</IllustrationPanel>
}
