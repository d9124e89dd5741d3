import type { ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Section } from '@/components/Section'
import { SegmentedControl } from '@/components/SegmentedControl'
import { CATEGORIES, type Category } from '@/features/library/LibraryItem'

/** Edits `category` in the enclosing `FormProvider`. */
export function CategoryField(): ReactElement {
  const { t } = useTranslation()
  const { field } = useController<{ category: Category }>({ name: 'category' })
  const label = t('library.editor.category')

  return (
    <Section title={label}>
      <SegmentedControl
        label={label}
        options={CATEGORIES.map((category) => ({
          value: category,
          label: t(`library.categories.${category}`),
        }))}
        value={field.value}
        onValueChange={field.onChange}
      />
    </Section>
  )
}
