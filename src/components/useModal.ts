import { use, useCallback, useEffect, useRef, useState } from 'react'
import { KeyboardController } from 'react-native-keyboard-controller'
import { ModalDismissalContext } from './ModalDismissalContext'

/** Android emits no dismissal event, so the callback also runs on a timeout. */
const DISMISSAL_TIMEOUT_MS = 150

export interface ModalState {
  isOpen: boolean
  /** Closes the modal, then restores the keyboard if `open` hid it. */
  close: () => void
  /**
   * Closes the modal and runs `callback` after its dismissal. iOS ignores a
   * screen or modal that is presented while another is being dismissed.
   */
  closeAndRun: (callback: () => void) => void
  /** The `onDismiss` handler of the native modal. */
  handleDismiss: () => void
}

export interface ModalController<Value = void> extends ModalState {
  /** The argument of the latest `open` call, retained after closing. */
  value: Value | undefined
  open: (value: Value) => void
}

/** State for a `Sheet` or `ConfirmDialog`. Its functions are stable. */
export function useModal<Value = void>(): ModalController<Value> {
  const [state, setState] = useState<{
    isOpen: boolean
    value: Value | undefined
  }>({ isOpen: false, value: undefined })
  const wasKeyboardVisibleRef = useRef(false)
  const pendingCallbackRef = useRef<() => void>(undefined)
  const timeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined)

  const open = useCallback((value: Value) => {
    wasKeyboardVisibleRef.current = KeyboardController.isVisible()
    void KeyboardController.dismiss()
    setState({ isOpen: true, value })
  }, [])

  const hideModal = useCallback(() => {
    setState((current) => ({ ...current, isOpen: false }))
  }, [])

  const handleDismiss = useCallback(() => {
    clearTimeout(timeoutRef.current)
    const callback = pendingCallbackRef.current
    pendingCallbackRef.current = undefined
    callback?.()
  }, [])

  const closeAndRun = useCallback(
    (callback: () => void) => {
      pendingCallbackRef.current = callback
      timeoutRef.current = setTimeout(handleDismiss, DISMISSAL_TIMEOUT_MS)
      hideModal()
    },
    [handleDismiss, hideModal]
  )

  const close = useCallback(() => {
    closeAndRun(() => {
      if (wasKeyboardVisibleRef.current) {
        KeyboardController.setFocusTo('current')
      }
    })
  }, [closeAndRun])

  // Not `close`, which could focus a field on a screen that is no longer shown.
  const dismissals = use(ModalDismissalContext)
  useEffect(
    () => (state.isOpen ? dismissals?.subscribe(hideModal) : undefined),
    [dismissals, hideModal, state.isOpen]
  )

  return { ...state, open, close, closeAndRun, handleDismiss }
}
