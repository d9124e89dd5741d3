import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '@/components/Notice'
import { RowGroup } from '@/components/RowGroup'
import { useRuntime } from '@/runtime/RuntimeContext'
import { PremiumSwitchRow } from '@/screens/shared/PremiumSwitchRow'
import { useSetting } from '@/screens/shared/useSetting'

interface AutoPlaySettingProps {
  hasGreeting: boolean
}

export function AutoPlaySetting({
  hasGreeting,
}: AutoPlaySettingProps): ReactElement {
  const { t } = useTranslation()
  const { services, settings } = useRuntime()
  const isEnabled = useSetting('autoPlayGreeting')
  const captionKey = isEnabled && !hasGreeting ? 'needsGreeting' : 'caption'

  return (
    <>
      <RowGroup>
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
