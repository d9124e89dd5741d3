import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Card } from '@/components/Card'
import { IconCircle } from '@/components/IconCircle'
import { spacing } from '@/components/theme/tokens'
import { useTheme } from '@/components/theme/useTheme'
import { ThemedText } from '@/components/ThemedText'
import type { DeliveryStatus } from './getDeliveryStatus'

const APPEARANCES = {
  injecting: { icon: 'phone-call', color: 'success' },
  ready: { icon: 'check', color: 'success' },
  injectionUnavailable: { icon: 'volume-2', color: 'warning' },
  needsSetup: { icon: 'settings-2', color: 'warning' },
  olderIos: { icon: 'volume-2', color: 'accent' },
  android: { icon: 'volume-2', color: 'accent' },
} as const

export function DeliveryStatusCard({
  status,
}: {
  status: DeliveryStatus
}): ReactElement {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { icon, color } = APPEARANCES[status]

  return (
    <Card role="status" style={{ backgroundColor: colors[`${color}Tint`] }}>
      <View style={styles.header}>
        <IconCircle icon={icon} color="onAccent" backgroundColor={color} />
        <ThemedText
          role="heading"
          aria-level={2}
          variant="title"
          style={styles.title}
        >
          {t(`callAudio.status.${status}.title`)}
        </ThemedText>
      </View>
      <ThemedText>{t(`callAudio.status.${status}.message`)}</ThemedText>
    </Card>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
})
