import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { Icon } from '@/components/Icon'
import { ListRow } from '@/components/ListRow'
import { RowGroup } from '@/components/RowGroup'
import { useModal } from '@/components/useModal'
import { PlaybackSheet } from '@/screens/shared/PlaybackSheet'
import type { VoiceCatalog } from './useVoiceCatalog'

interface LanguageFilterProps {
  catalog: VoiceCatalog
}

export function LanguageFilter({
  catalog,
}: LanguageFilterProps): ReactElement | null {
  const { t } = useTranslation()
  const menu = useModal()
  const { voices, languages, selectedLanguage, selectLanguage } = catalog
  const allLanguages = {
    code: null,
    name: t('voices.filter.all'),
    voiceCount: voices.length,
  }
  const selectedOption = selectedLanguage ?? allLanguages

  if (languages.length === 0) return null
  return (
    <>
      <Button
        size="compact"
        variant="neutral"
        trailingIcon="chevron-down"
        label={selectedLanguage?.name ?? t('voices.filter.allShort')}
        aria-label={t('voices.filter.label', { language: selectedOption.name })}
        onPress={() => menu.open()}
      />
      <PlaybackSheet modal={menu} title={t('voices.filter.title')}>
        <RowGroup variant="plain" role="radiogroup">
          {[allLanguages, ...languages].map((option) => (
            <ListRow
              key={option.code ?? 'allLanguages'}
              role="radio"
              aria-checked={option === selectedOption}
              icon={
                option === selectedOption ? (
                  'circle-check'
                ) : (
                  <Icon name="circle" color="controlBorder" />
                )
              }
              title={option.name}
              value={t('voices.filter.voiceCount', {
                count: option.voiceCount,
              })}
              onPress={() => {
                selectLanguage(option.code)
                menu.close()
              }}
            />
          ))}
        </RowGroup>
      </PlaybackSheet>
    </>
  )
}
