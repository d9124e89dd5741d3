import { useNavigation } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { spacing } from '@/components/theme/tokens'
import { ThemedText } from '@/components/ThemedText'
import { useFontScale } from '@/components/useFontScale'
import { useRuntime } from '@/runtime/RuntimeContext'

const MIN_ILLUSTRATED_HEIGHT = 250
const MIN_MESSAGE_HEIGHT = 130

export function EmptyTranscript(): ReactElement {
  const [height, setHeight] = useState(Infinity)

  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={styles.container}
    >
      <Introduction height={height} />
    </View>
  )
}

function Introduction({ height }: { height: number }): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const fontScale = useFontScale()
  const hasGreeting = useStore(
    useRuntime().greetings.store,
    (state) => state.greeting !== null
  )
  const title = t('talk.empty.title')
  const message = t('talk.empty.message')
  const action = !hasGreeting && (
    <Button
      size="compact"
      variant="tinted"
      label={t('talk.empty.action')}
      onPress={() => navigation.navigate('Greetings')}
      style={styles.action}
    />
  )

  if (height >= MIN_ILLUSTRATED_HEIGHT) {
    return (
      <EmptyState icon="message-square-text" title={title} message={message}>
        {action}
      </EmptyState>
    )
  }
  const hasMessage = height >= MIN_MESSAGE_HEIGHT * fontScale
  return (
    <>
      <ThemedText color="textMuted" align="center">
        {hasMessage ? message : title}
      </ThemedText>
      {hasMessage && action}
    </>
  )
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.md,
    overflow: 'hidden',
  },
  action: { alignSelf: 'center' },
})
