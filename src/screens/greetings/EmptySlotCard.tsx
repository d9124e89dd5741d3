import { useNavigation } from '@react-navigation/native'
import type { TFunction } from 'i18next'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { TextField } from '@/components/TextField'
import { sizes } from '@/components/theme/tokens'
import { ThemedText } from '@/components/ThemedText'
import type { GreetingSlot } from '@/features/greetings/GreetingSlot'
import { phraseInputSchema } from '@/features/phrases/phraseInput'
import { PREMIUM_LIMITS } from '@/features/premium/limits'
import { useRuntime } from '@/runtime/RuntimeContext'
import { useEditorCommit } from '@/screens/shared/editing/useEditorCommit'
import { WriteFailureNotice } from '@/screens/shared/editing/WriteFailureNotice'
import { SlotActions } from './SlotActions'

interface EmptySlotCardProps {
  slot: GreetingSlot
  text: string
  onChangeText: (text: string) => void
  onSaved: () => void
}

/** The free plan's limits are checked on saving, which opens the Paywall. */
function getTextError(text: string, t: TFunction): string | undefined {
  const issue = phraseInputSchema.shape.text.safeParse(text).error?.issues[0]
  if (!issue) return undefined
  return issue.code === 'too_small'
    ? t('common.textRequired')
    : t('common.tooLong', { limit: PREMIUM_LIMITS.phraseLength })
}

/** Offers editable wording. Nothing is saved until the user chooses it. */
export function EmptySlotCard({
  slot,
  text,
  onChangeText,
  onSaved,
}: EmptySlotCardProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { greetings } = useRuntime()
  const commit = useEditorCommit(onSaved)
  const error = getTextError(text, t)

  function saveText(): void {
    void commit.commitAndClose(() => greetings.saveSlotText(slot, text))
  }

  return (
    <Card>
      <ThemedText color="textMuted">{t(`greetings.${slot}.empty`)}</ThemedText>
      <TextField
        label={t(`greetings.${slot}.field`)}
        isLabelHidden
        multiline
        value={text}
        error={error}
        onChangeText={onChangeText}
        style={styles.input}
      />
      <WriteFailureNotice write={commit} />
      <SlotActions>
        <Button
          size="compact"
          label={t('greetings.use')}
          aria-label={t(`greetings.${slot}.use`)}
          disabled={error !== undefined}
          isLoading={commit.isCommitting}
          onPress={saveText}
        />
        <Button
          size="compact"
          variant="text"
          label={t('greetings.pick')}
          aria-label={t(`greetings.${slot}.pick`)}
          onPress={() => navigation.navigate('GreetingPicker', { slot })}
        />
      </SlotActions>
    </Card>
  )
}

const styles = StyleSheet.create({
  input: { minHeight: sizes.largeControl },
})
