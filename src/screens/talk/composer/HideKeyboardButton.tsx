import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import { useStore } from 'zustand'
import { IconButton } from '@/components/IconButton'
import { useRuntime } from '@/runtime/RuntimeContext'

/** The keyboard covers the tabs, and an iPhone's has no key that hides it. */
export function HideKeyboardButton(): ReactElement | null {
  const { t } = useTranslation()
  const isFocused = useStore(
    useRuntime().composer.store,
    (state) => state.isFocused
  )

  if (!isFocused) return null
  return (
    <IconButton
      variant="tinted"
      icon="keyboard-off"
      label={t('talk.hideKeyboard')}
      onPress={() => Keyboard.dismiss()}
    />
  )
}
