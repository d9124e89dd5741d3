import type { ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { TextField } from '@/components/TextField'
import { MAX_TITLE_LENGTH } from '@/features/library/textSchemas'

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
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error, isDirty },
  } = useController<Record<typeof name, string>>({ name })
  const errorMessage =
    error?.type === 'too_small'
      ? t('library.editor.titleRequired')
      : t('common.tooLong', { limit: MAX_TITLE_LENGTH })

  return (
    <TextField
      ref={ref}
      label={t(`library.editor.${name}`)}
      value={value}
      error={error && errorMessage}
      onChangeText={onChange}
      onBlur={onBlur}
      enterKeyHint="done"
      // Only a suggested title is selected: a stray key must not erase typing.
      selectTextOnFocus={selectTextOnFocus && !isDirty}
    />
  )
}
