import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'

interface LockedStateProps {
  hasSessions: boolean
}

export function LockedState({ hasSessions }: LockedStateProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()

  return (
    <EmptyState
      icon="lock"
      title={t(`history.locked.${hasSessions ? 'savedTitle' : 'title'}`)}
      message={t(`history.locked.${hasSessions ? 'savedMessage' : 'message'}`)}
    >
      <Button
        size="compact"
        label={t('common.upgrade')}
        onPress={() => navigation.navigate('Paywall')}
      />
    </EmptyState>
  )
}
