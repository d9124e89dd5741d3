import {
  useNavigation,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native'
import { useEffect, useRef, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { useModal } from '@/components/useModal'
import { useUnsavedWork } from '@/navigation/UnsavedWorkContext'

interface DiscardOptions {
  title?: string
  message?: string
  cancelLabel?: string
  onDiscard?: () => void
}

interface DiscardGuard {
  /** Render it once, beside the screen's content. */
  discardDialog: ReactElement
  /** Closes the screen without asking, as after a save or a deletion. */
  closeScreen: () => void
}

/** Asks before the user leaves with unsaved work, and keeps Auto-Join from leaving. */
export function useDiscardGuard(
  hasUnsavedWork: boolean,
  options: DiscardOptions = {}
): DiscardGuard {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { key: routeKey } = useRoute()
  const unsavedRouteKeys = useUnsavedWork()
  const dialog = useModal<NavigationAction>()
  const isClosingRef = useRef(false)

  useEffect(() => {
    if (hasUnsavedWork) unsavedRouteKeys.add(routeKey)
    return () => void unsavedRouteKeys.delete(routeKey)
  }, [hasUnsavedWork, routeKey, unsavedRouteKeys])

  usePreventRemove(hasUnsavedWork, ({ data }) => {
    if (isClosingRef.current) navigation.dispatch(data.action)
    else dialog.open(data.action)
  })

  function closeScreen(): void {
    if (isClosingRef.current) return
    isClosingRef.current = true
    navigation.goBack()
  }

  function discardWork(): void {
    options.onDiscard?.()
    if (dialog.value) navigation.dispatch(dialog.value)
  }

  const discardDialog = (
    <ConfirmDialog
      modal={dialog}
      title={options.title ?? t('navigation.discard.title')}
      message={options.message ?? t('navigation.discard.message')}
      confirmLabel={t('navigation.discard.confirm')}
      cancelLabel={options.cancelLabel ?? t('navigation.discard.cancel')}
      isDestructive
      onConfirm={discardWork}
    />
  )
  return { discardDialog, closeScreen }
}
