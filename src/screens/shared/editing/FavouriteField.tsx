import type { ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { SwitchRow } from '@/components/SwitchRow'

/** Edits `favourite` in the enclosing `FormProvider`. */
export function FavouriteField(): ReactElement {
  const { t } = useTranslation()
  const { field } = useController<{ favourite: boolean }>({ name: 'favourite' })

  return (
    <SwitchRow
      icon="star"
      title={t('library.editor.favourite')}
      caption={t('library.editor.favouriteCaption')}
      value={field.value}
      onValueChange={field.onChange}
    />
  )
}
