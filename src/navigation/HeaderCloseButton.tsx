import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/IconButton'

export function HeaderCloseButton(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()

  function closeScreen(): void {
    // A repeated tap during the transition must not close the screen below.
    if (navigation.isFocused()) navigation.goBack()
  }

  return (
    <IconButton
      icon="x"
      iconColor="text"
      label={t('common.close')}
      onPress={closeScreen}
    />
  )
}
