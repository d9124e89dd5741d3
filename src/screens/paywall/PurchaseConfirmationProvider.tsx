import { createContext, use, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { MessageDialog } from '@/components/MessageDialog'
import { useModal } from '@/components/useModal'
import { useSetting } from '@/screens/shared/useSetting'

const PurchaseConfirmationContext = createContext<(() => void) | null>(null)

/** Renders outside the navigator, so the confirmation outlives the Paywall. */
export function PurchaseConfirmationProvider({
  children,
}: {
  children: ReactNode
}): ReactElement {
  const { t } = useTranslation()
  const dialog = useModal()
  const messageKey = useSetting('keepHistory') ? 'historyOn' : 'historyOff'

  return (
    <PurchaseConfirmationContext value={dialog.open}>
      {children}
      <MessageDialog
        modal={dialog}
        title={t('paywall.confirmation.title')}
        message={t(`paywall.confirmation.${messageKey}`)}
      />
    </PurchaseConfirmationContext>
  )
}

export function useShowPurchaseConfirmation(): () => void {
  const showConfirmation = use(PurchaseConfirmationContext)
  if (!showConfirmation) {
    throw new Error(
      'useShowPurchaseConfirmation requires a PurchaseConfirmationProvider'
    )
  }
  return showConfirmation
}
