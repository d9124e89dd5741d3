import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '@/components/Notice'
import { useVoicesState } from '@/screens/shared/useVoicesState'

export function FallbackNotice(): ReactElement | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const fallbackReason = useVoicesState('fallbackReason')
  const paywallAction = {
    label: t('common.upgrade'),
    onPress: (): void => navigation.navigate('Paywall'),
  }

  if (!fallbackReason) return null
  return (
    <Notice
      tone="warning"
      title={t('voices.fallback.title')}
      message={t(`voices.fallback.${fallbackReason}`)}
      action={fallbackReason === 'locked' ? paywallAction : undefined}
    />
  )
}
