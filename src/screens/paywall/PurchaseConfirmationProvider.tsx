import {
  createContext,
  use,
  useCallback,
  useEffect,
  type ReactElement,
  type ReactNode,
} from 'react'
import { useTranslation } from 'react-i18next'
import { MessageDialog } from '@/components/MessageDialog'
import { useModal } from '@/components/useModal'
import { useRuntime } from '@/runtime/RuntimeContext'
import { useSetting } from '@/screens/shared/useSetting'
import { useIsConfirmationDue } from './useIsConfirmationDue'

const PurchaseConfirmationContext = createContext<(() => void) | null>(null)

/** Renders outside the navigator, so the confirmation outlives the Paywall. */
export function PurchaseConfirmationProvider({
  children,
}: {
  children: ReactNode
}): ReactElement {
  const { t } = useTranslation()
  const { premium } = useRuntime()
  const { open: openDialog, ...dialog } = useModal()
  const isConfirmationDue = useIsConfirmationDue()
  const messageKey = useSetting('keepHistory') ? 'historyOn' : 'historyOff'
  const showConfirmation = useCallback(() => {
    premium.markUpgradeConfirmed()
    openDialog()
  }, [openDialog, premium])

  useEffect(() => {
    if (isConfirmationDue) showConfirmation()
  }, [isConfirmationDue, showConfirmation])

  return (
    <PurchaseConfirmationContext value={showConfirmation}>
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
