import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { IconCircle } from '@/components/IconCircle'
import { ListRow } from '@/components/ListRow'
import { RowGroup } from '@/components/RowGroup'
import { sizes, spacing } from '@/components/theme/tokens'
import { ThemedText } from '@/components/ThemedText'
import { useRuntime } from '@/runtime/RuntimeContext'
import { SystemRequestButton } from '@/screens/shared/SystemRequestButton'
import { useVoicesState } from '@/screens/shared/useVoicesState'

/** Explains why no Personal Voice is listed, and offers the next step. */
export function PersonalVoiceStatus(): ReactElement {
  const { t } = useTranslation()
  const { services, voices } = useRuntime()
  const authorization = useVoicesState('personalVoiceAuthorization')
  const canRequest = authorization === 'undetermined'
  const isUnavailable =
    authorization === 'denied' || authorization === 'unsupported'

  return (
    <View>
      <RowGroup>
        <ListRow
          title={t('voices.personal.title')}
          caption={t(`voices.personal.${authorization}`)}
          icon={
            <IconCircle
              icon={isUnavailable ? 'user-round-x' : 'user-round-plus'}
              size={sizes.minTouchTarget}
              color="textMuted"
              backgroundColor="background"
            />
          }
          trailingControl={
            authorization !== 'unsupported' && (
              <SystemRequestButton
                size="compact"
                variant="tinted"
                label={t(
                  canRequest ? 'voices.personal.setUp' : 'common.openSettings'
                )}
                onRequest={
                  canRequest
                    ? voices.requestPersonalVoice
                    : services.personalVoice.openSettings
                }
              />
            )
          }
        />
      </RowGroup>
      {!canRequest && (
        <ThemedText variant="caption" color="textMuted" style={styles.hint}>
          {t(`voices.personal.hints.${authorization}`)}
        </ThemedText>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.xxs, paddingTop: spacing.sm },
})
