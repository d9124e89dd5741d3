import { FlashList } from '@shopify/flash-list'
import { useMemo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Button } from '@/components/Button'
import { Screen } from '@/components/Screen'
import { sizes, spacing } from '@/components/theme/tokens'
import { ThemedText } from '@/components/ThemedText'
import { useFontScale } from '@/components/useFontScale'
import type { StackScreenProps } from '@/navigation/types'
import { StopButton } from '@/screens/shared/StopButton'
import { splitPages } from '@/screens/shared/textPages'
import { createTapGuard } from '@/utils/createTapGuard'
import { getLargeFontSize } from './getLargeFontSize'

const LINE_HEIGHT_RATIO = 1.2

export function LargeTextScreen({
  route,
}: StackScreenProps<'LargeText'>): ReactElement {
  const { t } = useTranslation()
  const { width, height } = useWindowDimensions()
  const [isFlipped, setIsFlipped] = useState(false)
  const [acceptTap] = useState(createTapGuard)
  const { text } = route.params
  const pages = useMemo(() => splitPages(text), [text])
  const fontSize = getLargeFontSize(pages[0] ?? '', {
    width: Math.min(width, sizes.maxContentWidth) - 2 * spacing.lg,
    height,
    fontScale: useFontScale(),
  })

  function toggleFlip(): void {
    if (acceptTap('flip')) setIsFlipped(!isFlipped)
  }

  return (
    <Screen variant="stack" contentStyle={styles.content}>
      <View
        testID="large-text"
        style={[styles.fill, isFlipped && styles.flipped]}
      >
        <FlashList
          tabIndex={0}
          data={pages}
          renderItem={({ item }) => (
            // `fontSize` already includes the system font scale.
            <ThemedText
              variant="display"
              allowFontScaling={false}
              style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}
            >
              {item.trim()}
            </ThemedText>
          )}
        />
      </View>
      <View style={styles.footer}>
        <Button
          variant="tinted"
          icon="refresh-cw"
          label={t(
            isFlipped ? 'talk.largeText.flipBack' : 'talk.largeText.flip'
          )}
          onPress={toggleFlip}
          style={styles.fill}
        />
        <StopButton size={sizes.largeControl} />
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingBottom: spacing.md },
  fill: { flex: 1 },
  flipped: { transform: [{ rotate: '180deg' }] },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
})
