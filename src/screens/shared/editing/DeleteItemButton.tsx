import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import type { LibraryItem } from '@/features/library/LibraryItem'

interface DeleteItemButtonProps {
  item: LibraryItem
  onDelete: (item: LibraryItem) => void
}

export function DeleteItemButton({
  item,
  onDelete,
}: DeleteItemButtonProps): ReactElement {
  const { t } = useTranslation()

  return (
    <Button
      size="compact"
      variant="dangerText"
      icon="trash-2"
      label={t(`library.${item.type}.delete`)}
      onPress={() => onDelete(item)}
    />
  )
}
