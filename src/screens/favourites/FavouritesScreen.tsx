import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { Screen } from '@/components/Screen'
import { spacing } from '@/components/theme/tokens'
import type { StackScreenProps } from '@/navigation/types'
import { useRuntime } from '@/runtime/RuntimeContext'
import { LoadStatus } from '@/screens/shared/library/LoadStatus'
import { FavouriteList } from './FavouriteList'

export function FavouritesScreen({
  navigation,
}: StackScreenProps<'Favourites'>): ReactElement {
  const { t } = useTranslation()
  const { status, favourites } = useStore(useRuntime().library.store)

  function renderContent(): ReactElement {
    if (status !== 'ready') return <LoadStatus status={status} />
    if (favourites.length > 0) return <FavouriteList favourites={favourites} />
    return (
      <EmptyState
        icon="star"
        title={t('library.favourites.emptyTitle')}
        message={t('library.favourites.emptyMessage')}
      >
        <Button
          size="compact"
          label={t('library.favourites.openLibrary')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Library' })}
        />
      </EmptyState>
    )
  }

  return (
    <Screen variant="stack" contentStyle={styles.content}>
      {renderContent()}
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
})
