import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Chip } from '@/components/Chip'
import { RepeatedTapBlocker } from '@/components/RepeatedTapBlocker'
import { spacing } from '@/components/theme/tokens'
import type { ModalController } from '@/components/useModal'
import type { Line } from '@/features/playback/Line'
import { useRuntime } from '@/runtime/RuntimeContext'
import { PlaybackSheet } from '@/screens/shared/PlaybackSheet'
import { getExcerpt } from '@/screens/shared/textPages'
import { getLineText } from './getLineText'
import { LineActions } from './LineActions'

interface LineMenuProps {
  menu: ModalController<Line>
}

/** A line's actions, which "Spell a word" replaces with the line's words. */
export function LineMenu({ menu }: LineMenuProps): ReactElement | null {
  const { t } = useTranslation()
  const { composer, services } = useRuntime()
  const [words, setWords] = useState<string[] | null>(null)
  if (words && !menu.isOpen) setWords(null)
  if (!menu.value) return null

  function selectWord(word: string): void {
    composer.speakSpelling(word)
    services.haptics.triggerFeedback('send')
    menu.close()
  }

  const text = getExcerpt(getLineText(menu.value))
  return (
    <PlaybackSheet
      modal={menu}
      title={words ? t('talk.menu.spell') : t('talk.menu.title', { text })}
    >
      {words ? (
        <View style={styles.words}>
          {words.map((word) => (
            <Chip
              key={word}
              label={word}
              aria-label={t('talk.menu.spellWord', { word })}
              onPress={() => selectWord(word)}
            />
          ))}
        </View>
      ) : (
        <LineActions
          content={menu.value.content}
          menu={menu}
          onSpell={setWords}
        />
      )}
      {/* A repeated tap must not speak the row or word under the finger. */}
      <RepeatedTapBlocker key={words ? 'words' : 'actions'} />
    </PlaybackSheet>
  )
}

const styles = StyleSheet.create({
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
})
