import { useEffect, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Notice } from '@/components/Notice'
import { RowGroup } from '@/components/RowGroup'
import { useRuntime } from '@/runtime/RuntimeContext'
import { PremiumSwitchRow } from '@/screens/shared/PremiumSwitchRow'
import { useSetting } from '@/screens/shared/useSetting'
import { REPEAT_INTERVAL_MS } from '@/utils/createTapGuard'

interface AutoPlaySettingProps {
  hasGreeting: boolean
}

/** True for `REPEAT_INTERVAL_MS` after `value` changes. */
function useHasJustChanged(value: boolean): boolean {
  const [delayedValue, setDelayedValue] = useState(value)
  useEffect(() => {
    const timer = setTimeout(() => setDelayedValue(value), REPEAT_INTERVAL_MS)
    return () => clearTimeout(timer)
  }, [value])
  return value !== delayedValue
}

export function AutoPlaySetting({
  hasGreeting,
}: AutoPlaySettingProps): ReactElement {
  const { t } = useTranslation()
  const { services, settings } = useRuntime()
  const isEnabled = useSetting('autoPlayGreeting')
  // Filling the slot moves this row under the button that was just tapped.
  const isTapIgnored = useHasJustChanged(hasGreeting)
  const captionKey = isEnabled && !hasGreeting ? 'needsGreeting' : 'caption'

  return (
    <>
      <RowGroup style={isTapIgnored && styles.inert}>
        <PremiumSwitchRow
          title={t('greetings.autoPlay.title')}
          caption={t(`greetings.autoPlay.${captionKey}`)}
          value={isEnabled}
          onValueChange={(autoPlayGreeting) =>
            settings.updateSettings({ autoPlayGreeting })
          }
        />
      </RowGroup>
      {services.device.platform === 'android' && (
        <Notice tone="info" message={t('greetings.autoPlay.androidAdvice')} />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
})
