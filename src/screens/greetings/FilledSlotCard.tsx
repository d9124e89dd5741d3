import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { IconCircle } from '@/components/IconCircle'
import { RowContent } from '@/components/RowContent'
import { ThemedText } from '@/components/ThemedText'
import type { GreetingSlot } from '@/features/greetings/GreetingSlot'
import type { LibraryItem } from '@/features/library/LibraryItem'
import { getItemContent } from '@/features/playback/getItemContent'
import { useRuntime } from '@/runtime/RuntimeContext'
import { formatRecordingDetails } from '@/screens/shared/library/formatRecording'
import { ItemBadges } from '@/screens/shared/library/ItemBadges'
import { PreviewButton } from '@/screens/shared/PreviewButton'
import { SlotActions } from './SlotActions'

const MAX_TEXT_LINE_COUNT = 8

interface FilledSlotCardProps {
  slot: GreetingSlot
  item: LibraryItem
}

export function FilledSlotCard({
  slot,
  item,
}: FilledSlotCardProps): ReactElement {
  const { t, i18n } = useTranslation()
  const navigation = useNavigation()
  const { greetings, playback } = useRuntime()

  function clearSlot(): void {
    // The button that stops a preview disappears with this card.
    playback.stopPreview()
    greetings.setSlotItem(slot, null)
  }

  return (
    <Card>
      {item.type === 'phrase' ? (
        <ThemedText variant="speech" numberOfLines={MAX_TEXT_LINE_COUNT}>
          {item.text}
        </ThemedText>
      ) : (
        <RowContent
          icon={<IconCircle icon="mic" />}
          title={item.title}
          caption={formatRecordingDetails(item, i18n)}
          badge={<ItemBadges item={item} />}
        />
      )}
      <SlotActions>
        <PreviewButton
          content={getItemContent(item)}
          disabled={
            item.type === 'recording' && item.mediaState !== 'available'
          }
        />
        {/* Nested, so that these two wrap together. */}
        <SlotActions>
          <Button
            size="compact"
            variant="text"
            label={t('greetings.change')}
            aria-label={t(`greetings.${slot}.change`)}
            onPress={() => navigation.navigate('GreetingPicker', { slot })}
          />
          <Button
            size="compact"
            variant="plain"
            label={t('greetings.clear')}
            aria-label={t(`greetings.${slot}.clear`)}
            onPress={clearSlot}
          />
        </SlotActions>
      </SlotActions>
    </Card>
  )
}
