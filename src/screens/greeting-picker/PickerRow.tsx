import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Icon } from '@/components/Icon'
import { ListRow } from '@/components/ListRow'
import { PlayButton } from '@/components/PlayButton'
import { getItemTitle } from '@/features/library/itemProperties'
import type { LibraryItem } from '@/features/library/LibraryItem'
import { getItemContent } from '@/features/playback/getItemContent'
import { useRuntime } from '@/runtime/RuntimeContext'
import { formatRecordingDetails } from '@/screens/shared/library/formatRecording'
import { ItemBadges } from '@/screens/shared/library/ItemBadges'
import { usePreview } from '@/screens/shared/usePreview'

interface PickerRowProps {
  item: LibraryItem
  isSelected: boolean
  onSelect: (item: LibraryItem) => void
}

function ItemPreviewButton({ item }: { item: LibraryItem }): ReactElement {
  const { t } = useTranslation()
  const { playback } = useRuntime()
  const sourceId = `preview:${item.id}`
  const { canPreview, isPlaying, togglePreview } = usePreview(sourceId, () =>
    playback.previewContent(getItemContent(item), sourceId)
  )
  const isPlayable = item.type === 'phrase' || item.mediaState === 'available'

  return (
    <PlayButton
      isPlaying={isPlaying}
      label={t(isPlaying ? 'playback.stopItem' : 'playback.previewItem', {
        title: getItemTitle(item),
      })}
      disabled={!canPreview || !isPlayable}
      onPress={togglePreview}
    />
  )
}

export function PickerRow({
  item,
  isSelected,
  onSelect,
}: PickerRowProps): ReactElement {
  const { i18n } = useTranslation()
  const title = getItemTitle(item)
  const caption =
    item.type === 'phrase' ? item.text : formatRecordingDetails(item, i18n)

  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      title={title}
      caption={caption === title ? undefined : caption}
      numberOfLines={2}
      badge={<ItemBadges item={item} />}
      accessory={isSelected && <Icon name="circle-check" color="accentText" />}
      leadingControl={<ItemPreviewButton item={item} />}
      onPress={() => onSelect(item)}
    />
  )
}
