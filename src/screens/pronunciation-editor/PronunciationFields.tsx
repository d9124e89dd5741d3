import type { ReactElement } from 'react'
import { useFormContext, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { sanitizeText } from '@/features/library/textSchemas'
import {
  MAX_PRONUNCIATION_LENGTH,
  type Pronunciation,
} from '@/features/settings/settingsSchema'
import { PreviewAccessory } from '@/screens/shared/editing/PreviewAccessory'
import { ValidatedTextField } from '@/screens/shared/editing/ValidatedTextField'

// Autocorrect would replace names and phonetic spellings.
const FIELD_PROPS = {
  limit: MAX_PRONUNCIATION_LENGTH,
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
} as const

interface PronunciationFieldsProps {
  autoFocus: boolean
}

export function PronunciationFields({
  autoFocus,
}: PronunciationFieldsProps): ReactElement {
  const { t } = useTranslation()
  const { control, setFocus } = useFormContext<Pronunciation>()
  const spokenText = sanitizeText(useWatch({ control, name: 'spokenText' }))

  return (
    <>
      <ValidatedTextField
        {...FIELD_PROPS}
        name="word"
        label={t('typing.editor.word')}
        requiredMessage={t('typing.editor.wordRequired')}
        autoFocus={autoFocus}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('spokenText')}
      />
      <ValidatedTextField
        {...FIELD_PROPS}
        name="spokenText"
        label={t('typing.editor.spokenText')}
        requiredMessage={t('typing.editor.spokenTextRequired')}
        enterKeyHint="done"
        accessory={
          <PreviewAccessory
            content={{ kind: 'typed', text: spokenText, pronunciations: [] }}
            limit={MAX_PRONUNCIATION_LENGTH}
          />
        }
      />
    </>
  )
}
