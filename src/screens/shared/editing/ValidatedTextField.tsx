import type { ComponentProps, ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { TextField } from '@/components/TextField'

interface ValidatedTextFieldProps extends ComponentProps<typeof TextField> {
  /** A string field of the enclosing form. */
  name: string
  /** The schema's maximum length. Longer text is flagged, never truncated. */
  limit: number
  requiredMessage: string
}

export function ValidatedTextField({
  name,
  limit,
  requiredMessage,
  ...fieldProps
}: ValidatedTextFieldProps): ReactElement {
  const { t } = useTranslation()
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController<Record<string, string>>({ name })
  const errorMessage =
    error?.type === 'too_small'
      ? requiredMessage
      : t('common.tooLong', { limit })

  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      error={error && errorMessage}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  )
}
