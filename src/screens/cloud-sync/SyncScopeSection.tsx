import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ListRow } from '@/components/ListRow'
import { RowGroup } from '@/components/RowGroup'
import { Section } from '@/components/Section'
import { useCloudName } from '@/screens/shared/useCloudName'

const SCOPES = [
  { name: 'library', icon: 'library-big' },
  { name: 'settings', icon: 'sliders-horizontal' },
  { name: 'excluded', icon: 'shield-check' },
] as const

export function SyncScopeSection(): ReactElement {
  const { t } = useTranslation()
  const cloudName = useCloudName()

  return (
    <Section title={t('sync.scope.title')}>
      <RowGroup>
        {SCOPES.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`sync.scope.${name}.title`)}
            caption={t(`sync.scope.${name}.caption`, { cloudName })}
          />
        ))}
      </RowGroup>
    </Section>
  )
}
