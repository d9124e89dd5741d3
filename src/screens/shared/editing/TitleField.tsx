import type { ReactElement } from 'react'
import { useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { MAX_TITLE_LENGTH } from '@/features/library/textSchemas'
import { ValidatedTextField } from './ValidatedTextField'

interface TitleFieldProps {
  /** A phrase's `label` or a recording's `title`, in the enclosing form. */
  name: 'label' | 'title'
  selectTextOnFocus?: boolean
}

export function TitleField({
  name,
  selectTextOnFocus,
}: TitleFieldProps): ReactElement {
  const { t } = useTranslation()
  const { dirtyFields } = useFormState<Record<typeof name, string>>({ name })

  return (
    <ValidatedTextField
      name={name}
      label={t(`library.editor.${name}`)}
      limit={MAX_TITLE_LENGTH}
      requiredMessage={t('library.editor.titleRequired')}
      enterKeyHint="done"
      // Only a suggested title is selected: a stray key must not erase typing.
      selectTextOnFocus={selectTextOnFocus && !dirtyFields[name]}
    />
  )
}
