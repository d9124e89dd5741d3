import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ListRow } from '@/components/ListRow'
import { RowGroup } from '@/components/RowGroup'
import { Section } from '@/components/Section'
import { config } from '@/config'
import { useProviderNames } from '@/screens/shared/useProviderNames'

const TOPIC_ICONS = {
  typing: 'shield-check',
  library: 'cloud',
  crashReports: 'bug',
  purchases: 'receipt-text',
} as const

function TopicRow({
  topic,
}: {
  topic: keyof typeof TOPIC_ICONS
}): ReactElement {
  const { t } = useTranslation()
  const providerNames = useProviderNames()

  return (
    <ListRow
      icon={TOPIC_ICONS[topic]}
      title={t(`about.summary.${topic}.title`)}
      caption={t(`about.summary.${topic}.body`, providerNames)}
    />
  )
}

export function PrivacySummary(): ReactElement {
  const { t } = useTranslation()

  return (
    <Section title={t('about.summary.title')}>
      <RowGroup>
        <TopicRow topic="typing" />
        <TopicRow topic="library" />
        {config.sentryDsn !== null && <TopicRow topic="crashReports" />}
        <TopicRow topic="purchases" />
      </RowGroup>
    </Section>
  )
}
