import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { IconName } from '@/components/Icon'
import { ListRow } from '@/components/ListRow'
import { RowGroup } from '@/components/RowGroup'
import { Section } from '@/components/Section'
import { SwitchRow } from '@/components/SwitchRow'
import { HOLD_MESSAGE_DELAY_MS } from '@/features/composer/startAutoHoldMessage'
import { useRuntime } from '@/runtime/RuntimeContext'
import { useSetting } from '@/screens/shared/useSetting'

interface OptionRowProps {
  name: 'showSuggestions' | 'speakEachSentence' | 'autoPlayHoldMessage'
  icon: IconName
}

function OptionRow({ name, icon }: OptionRowProps): ReactElement {
  const { t } = useTranslation()
  const { settings } = useRuntime()
  const isEnabled = useSetting(name)

  return (
    <SwitchRow
      icon={icon}
      title={t(`typing.${name}.title`)}
      caption={t(`typing.${name}.caption`, {
        delaySec: HOLD_MESSAGE_DELAY_MS / 1000,
      })}
      value={isEnabled}
      onValueChange={(value) => settings.updateSettings({ [name]: value })}
    />
  )
}

export function TypingOptions(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const holdMessage = useSetting('holdMessage') ?? t('talk.holdMessage')

  return (
    <>
      <Section title={t('typing.title')}>
        <RowGroup>
          <OptionRow name="showSuggestions" icon="text-cursor-input" />
          <OptionRow name="speakEachSentence" icon="audio-lines" />
        </RowGroup>
      </Section>
      <Section title={t('talk.quickReplies.hold')}>
        <RowGroup>
          <OptionRow name="autoPlayHoldMessage" icon="timer" />
          <ListRow
            icon="message-square-text"
            title={t('typing.holdMessage.title')}
            caption={holdMessage}
            numberOfLines={2}
            hasChevron
            onPress={() => navigation.navigate('HoldMessageEditor')}
          />
        </RowGroup>
      </Section>
    </>
  )
}
