import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/IconButton'
import { ListRow } from '@/components/ListRow'
import { RowGroupItem } from '@/components/RowGroupItem'
import type { MoveDirection } from '@/features/library/favouriteOrder'
import { getItemTitle } from '@/features/library/itemProperties'
import type { LibraryItem } from '@/features/library/LibraryItem'

interface FavouriteRowProps {
  item: LibraryItem
  isFirst: boolean
  isLast: boolean
  onMove: (direction: MoveDirection) => void
}

export function FavouriteRow({
  item,
  isFirst,
  isLast,
  onMove,
}: FavouriteRowProps): ReactElement {
  const { t } = useTranslation()
  const title = getItemTitle(item)

  return (
    <RowGroupItem isFirst={isFirst} isLast={isLast}>
      <ListRow
        icon={item.type === 'phrase' ? 'message-square-text' : 'mic'}
        title={title}
        numberOfLines={2}
        trailingControl={
          <>
            <IconButton
              variant="text"
              icon="arrow-up"
              label={t('library.favourites.earlier', { title })}
              disabled={isFirst}
              onPress={() => onMove('earlier')}
            />
            <IconButton
              variant="text"
              icon="arrow-down"
              label={t('library.favourites.later', { title })}
              disabled={isLast}
              onPress={() => onMove('later')}
            />
          </>
        }
      />
    </RowGroupItem>
  )
}
