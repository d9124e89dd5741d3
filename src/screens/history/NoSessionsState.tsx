import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { useRuntime } from '@/runtime/RuntimeContext'
import { useSetting } from '@/screens/shared/useSetting'

export function NoSessionsState(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { settings } = useRuntime()
  const keepHistory = useSetting('keepHistory')
  const variant = keepHistory ? 'empty' : 'off'

  function handlePress(): void {
    if (keepHistory) navigation.navigate('Tabs', { screen: 'Talk' })
    else settings.updateSettings({ keepHistory: true })
  }

  return (
    <EmptyState
      icon={keepHistory ? 'history' : 'circle-pause'}
      title={t(`history.${variant}.title`)}
      message={t(`history.${variant}.message`)}
    >
      <Button
        size="compact"
        variant="tinted"
        label={t(`history.${variant}.action`)}
        onPress={handlePress}
      />
    </EmptyState>
  )
}
