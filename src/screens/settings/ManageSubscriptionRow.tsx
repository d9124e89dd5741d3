import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Icon } from '@/components/Icon'
import { ListRow } from '@/components/ListRow'
import { iconSizes } from '@/components/theme/tokens'
import { useRuntime } from '@/runtime/RuntimeContext'
import { useSystemRequest } from '@/screens/shared/useSystemRequest'

/** Also for free users: a subscription with a failed payment can still renew. */
export function ManageSubscriptionRow(): ReactElement {
  const { t } = useTranslation()
  const { billing } = useRuntime().services
  const { sendRequest, failureDialog } = useSystemRequest(
    billing.openSubscriptionManagement
  )

  return (
    <>
      <ListRow
        icon="credit-card"
        title={t('paywall.active.manage')}
        accessory={
          <Icon name="arrow-up-right" size={iconSizes.sm} color="textMuted" />
        }
        onPress={sendRequest}
      />
      {failureDialog}
    </>
  )
}
