import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { RowGroup } from '@/components/RowGroup'
import { Section } from '@/components/Section'
import { StepRow } from '@/components/StepRow'

const STEP_NAMES = ['speaker', 'volume', 'join'] as const

export function SpeakerSteps(): ReactElement {
  const { t } = useTranslation()

  return (
    <Section title={t('callAudio.steps.speakerTitle')}>
      <RowGroup>
        {STEP_NAMES.map((stepName, index) => (
          <StepRow
            key={stepName}
            stepNumber={index + 1}
            title={t(`callAudio.steps.${stepName}.title`)}
            caption={t(`callAudio.steps.${stepName}.message`)}
          />
        ))}
      </RowGroup>
    </Section>
  )
}
