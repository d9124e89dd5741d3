import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Icon } from '@/components/Icon'
import { ListRow } from '@/components/ListRow'
import { MessageDialog } from '@/components/MessageDialog'
import { iconSizes } from '@/components/theme/tokens'
import { useModal } from '@/components/useModal'
import { useRuntime } from '@/runtime/RuntimeContext'
import { usePendingAction } from '@/screens/cloud-sync/usePendingAction'

/** Also for free users: a subscription with a failed payment can still renew. */
export function ManageSubscriptionRow(): ReactElement {
  const { t } = useTranslation()
  const { billing } = useRuntime().services
  const failureDialog = useModal()
  const { runAction } = usePendingAction(() =>
    billing.openSubscriptionManagement().catch(() => failureDialog.open())
  )

  return (
    <>
      <ListRow
        icon="credit-card"
        title={t('paywall.active.manage')}
        accessory={
          <Icon name="arrow-up-right" size={iconSizes.sm} color="textMuted" />
        }
        onPress={runAction}
      />
      <MessageDialog
        modal={failureDialog}
        title={t('common.systemRequestFailed.title')}
        message={t('common.systemRequestFailed.message')}
      />
    </>
  )
}
