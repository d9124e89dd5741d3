import { useNavigation } from '@react-navigation/native'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { IconButton } from '@/components/IconButton'
import { ListRow } from '@/components/ListRow'
import { PlayButton } from '@/components/PlayButton'
import { spacing } from '@/components/theme/tokens'
import type { Pronunciation } from '@/features/settings/settingsSchema'
import { useRuntime } from '@/runtime/RuntimeContext'
import { usePreview } from '@/screens/shared/usePreview'

interface PronunciationRowProps extends Pronunciation {
  onDelete: (word: string) => void
}

export const PronunciationRow = memo(function PronunciationRow({
  word,
  spokenText,
  onDelete,
}: PronunciationRowProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { playback } = useRuntime()
  const sourceId = `pronunciation:${word}`
  const { canPreview, isPlaying, togglePreview } = usePreview(sourceId, () =>
    playback.previewContent({ kind: 'typed', text: word }, sourceId)
  )
  const previewLabel = isPlaying
    ? t('playback.stopItem', { title: word })
    : t('typing.pronunciations.preview', { word })

  function openEditor(): void {
    navigation.navigate('PronunciationEditor', { word })
  }

  return (
    <ListRow
      title={word}
      caption={spokenText}
      numberOfLines={2}
      onPress={openEditor}
      leadingControl={
        <PlayButton
          isPlaying={isPlaying}
          label={previewLabel}
          disabled={!canPreview}
          onPress={togglePreview}
        />
      }
      trailingControl={
        <>
          <IconButton
            icon="pencil"
            iconSize={20}
            label={t('typing.pronunciations.edit', { word })}
            onPress={openEditor}
          />
          <IconButton
            icon="trash-2"
            iconSize={20}
            label={t('typing.pronunciations.delete', { word })}
            onPress={() => onDelete(word)}
            style={styles.lastControl}
          />
        </>
      }
    />
  )
})

const styles = StyleSheet.create({
  // Aligns the icon with the card's padding.
  lastControl: { marginRight: -spacing.sm },
})
