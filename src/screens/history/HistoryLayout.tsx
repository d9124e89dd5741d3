import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { Notice } from '@/components/Notice'
import { Screen } from '@/components/Screen'
import { ScreenTitle } from '@/components/ScreenTitle'
import { spacing } from '@/components/theme/tokens'
import { useRuntime } from '@/runtime/RuntimeContext'
import { DeletionDialog } from './DeletionDialog'
import type { Deletion } from './useDeletion'

interface HistoryLayoutProps {
  deletion: Deletion
  canDeleteAll: boolean
  children: ReactNode
}

export function HistoryLayout({
  deletion,
  canDeleteAll,
  children,
}: HistoryLayoutProps): ReactElement {
  const { t } = useTranslation()
  const { history } = useRuntime()
  const writeFailure = useStore(history.store, (state) => state.writeFailure)

  return (
    <>
      <Screen variant="tab" contentStyle={styles.content}>
        <ScreenTitle title={t('common.tabs.history')}>
          {canDeleteAll && (
            <Button
              size="compact"
              variant="dangerText"
              label={t('history.deleteAll.button')}
              onPress={() => deletion.dialog.open('all')}
            />
          )}
        </ScreenTitle>
        {deletion.failureNotice ??
          (writeFailure && (
            <Notice
              tone="warning"
              message={t(`history.writeFailure.${writeFailure}`)}
              onDismiss={history.dismissWriteFailure}
            />
          ))}
        {children}
      </Screen>
      <DeletionDialog deletion={deletion} />
    </>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
})
