import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ListRow } from '@/components/ListRow'
import { MessageDialog } from '@/components/MessageDialog'
import { Spinner } from '@/components/Spinner'
import { useModal } from '@/components/useModal'
import { useRuntime } from '@/runtime/RuntimeContext'
import { useShowPurchaseConfirmation } from '@/screens/paywall/PurchaseConfirmationProvider'
import { usePendingAction } from '@/screens/shared/usePendingAction'

const MESSAGE_KEYS = {
  notFound: 'paywall.outcomes.notFound',
  failed: 'paywall.outcomes.restoreFailed',
} as const

export function RestorePurchasesRow(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { premium } = useRuntime()
  const showConfirmation = useShowPurchaseConfirmation()
  const dialog = useModal<string>()
  const title = t('settings.restorePurchases')

  const { isPending, runAction } = usePendingAction(async () => {
    const status = await premium.restorePurchases()
    // A late response must not open a dialog over Talk.
    if (!navigation.isFocused()) return
    if (status === 'restored') showConfirmation()
    else dialog.open(t(MESSAGE_KEYS[status]))
  })

  return (
    <>
      <ListRow
        icon="receipt-text"
        title={title}
        accessory={isPending && <Spinner />}
        aria-busy={isPending}
        onPress={runAction}
      />
      <MessageDialog
        modal={dialog}
        title={title}
        message={dialog.value ?? ''}
      />
    </>
  )
}
