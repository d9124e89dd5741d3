import { useNavigation } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { useRuntime } from '@/runtime/RuntimeContext'
import { useFontScale } from '../useFontScale'

/** At a font scale of 1. With less height, only the title shows. */
const MIN_EMPTY_STATE_HEIGHT = 250

export function EmptyTranscript(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const hasGreeting = useStore(
    useRuntime().greetings.store,
    (state) => state.greeting !== null
  )
  const minHeight = MIN_EMPTY_STATE_HEIGHT * useFontScale()
  const [isCompact, setIsCompact] = useState(false)

  return (
    <View
      onLayout={({ nativeEvent }) =>
        setIsCompact(nativeEvent.layout.height < minHeight)
      }
      style={styles.container}
    >
      {isCompact ? (
        <AppText color="textMuted" align="center">
          {t('talk.empty.title')}
        </AppText>
      ) : (
        <EmptyState
          icon="message-square-text"
          title={t('talk.empty.title')}
          message={t('talk.empty.message')}
        >
          {!hasGreeting && (
            <Button
              size="compact"
              variant="tinted"
              label={t('talk.empty.action')}
              onPress={() => navigation.navigate('Greetings')}
            />
          )}
        </EmptyState>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
})
