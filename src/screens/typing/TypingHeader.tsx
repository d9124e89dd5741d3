import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { IconCircle } from '@/components/IconCircle'
import { Section } from '@/components/Section'
import { spacing } from '@/components/theme/tokens'
import { ThemedText } from '@/components/ThemedText'
import { PreviewUnavailableNotice } from '@/screens/shared/PreviewUnavailableNotice'
import { useSetting } from '@/screens/shared/useSetting'
import { TypingOptions } from './TypingOptions'

function AddWordButton(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()

  return (
    <Button
      size="compact"
      variant="tinted"
      icon="plus"
      label={t('typing.pronunciations.add')}
      onPress={() => navigation.navigate('PronunciationEditor', {})}
    />
  )
}

function EmptyListCard(): ReactElement {
  const { t } = useTranslation()

  return (
    <Card>
      <View style={styles.emptyMessage}>
        <IconCircle icon="speech" size={48} />
        <ThemedText variant="bodyStrong" align="center">
          {t('typing.pronunciations.emptyTitle')}
        </ThemedText>
        <ThemedText variant="caption" color="textMuted" align="center">
          {t('typing.pronunciations.emptyMessage')}
        </ThemedText>
      </View>
      <AddWordButton />
    </Card>
  )
}

/** Everything above the first pronunciation row. */
export function TypingHeader(): ReactElement {
  const { t } = useTranslation()
  const isListEmpty = useSetting('pronunciations').length === 0

  return (
    <View style={styles.header}>
      <TypingOptions />
      <Section title={t('typing.pronunciations.title')}>
        {isListEmpty ? <EmptyListCard /> : <AddWordButton />}
        {!isListEmpty && <PreviewUnavailableNotice />}
      </Section>
    </View>
  )
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingVertical: spacing.sm },
  emptyMessage: { alignItems: 'center', gap: spacing.xs, padding: spacing.xs },
})
