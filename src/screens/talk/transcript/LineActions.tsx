import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ListRow } from '@/components/ListRow'
import { RowGroup } from '@/components/RowGroup'
import type { ModalState } from '@/components/useModal'
import { findSpellableWords } from '@/features/composer/spelling/findSpellableWords'
import type { LineContent } from '@/features/playback/Line'
import { useSpeakLine } from '../useSpeakLine'

const SLOWER_RATE_MULTIPLIER = 0.7

interface LineActionsProps {
  content: LineContent
  menu: ModalState
  onSpell: (words: string[]) => void
}

export function LineActions({
  content,
  menu,
  onSpell,
}: LineActionsProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const speakLine = useSpeakLine()

  function repeatContent(repeatedContent: LineContent): void {
    speakLine(repeatedContent, 'lineMenu:repeat')
    menu.close()
  }

  const repeatRow = (
    <ListRow
      icon="rotate-ccw"
      title={t('talk.menu.repeat')}
      onPress={() => repeatContent(content)}
    />
  )
  if (content.kind === 'recording')
    return <RowGroup variant="plain">{repeatRow}</RowGroup>

  const { text } = content
  const words = findSpellableWords(text)
  return (
    <RowGroup variant="plain">
      {repeatRow}
      <ListRow
        icon="turtle"
        title={t('talk.menu.repeatSlower')}
        onPress={() =>
          repeatContent({ ...content, rateMultiplier: SLOWER_RATE_MULTIPLIER })
        }
      />
      <ListRow
        icon="spell-check"
        title={t('talk.menu.spell')}
        disabled={words.length === 0}
        onPress={() => onSpell(words)}
      />
      <ListRow
        icon="maximize-2"
        title={t('talk.menu.largeText')}
        onPress={() =>
          menu.closeAndRun(() => navigation.navigate('LargeText', { text }))
        }
      />
      <ListRow
        icon="bookmark-plus"
        title={t('talk.menu.save')}
        onPress={() =>
          menu.closeAndRun(() =>
            navigation.navigate('PhraseEditor', { initialText: text })
          )
        }
      />
    </RowGroup>
  )
}
