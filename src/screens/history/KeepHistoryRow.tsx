import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { sizes } from '@/components/theme/tokens'
import { useRuntime } from '@/runtime/RuntimeContext'
import { PremiumSwitchRow } from '@/screens/shared/PremiumSwitchRow'
import { useSetting } from '@/screens/shared/useSetting'
import { useDeletion } from './useDeletion'

/** Turning it off takes effect at once, then offers to delete the saved calls. */
export function KeepHistoryRow(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { history, settings } = useRuntime()
  const keepHistory = useSetting('keepHistory')
  const { dialog, confirmDeletion, failureNotice } = useDeletion()

  async function offerDeletion(): Promise<void> {
    // A file that cannot be read may still hold calls.
    const hasSessions = await history.hasSessions().catch(() => true)
    const isStillDisabled = !settings.store.getState().keepHistory
    if (hasSessions && isStillDisabled && navigation.isFocused())
      dialog.open('all')
  }

  function handleValueChange(value: boolean): void {
    settings.updateSettings({ keepHistory: value })
    if (!value) void offerDeletion()
  }

  return (
    <View>
      <PremiumSwitchRow
        icon="history"
        title={t('history.keep.title')}
        value={keepHistory}
        onValueChange={handleValueChange}
      />
      {failureNotice && <View style={styles.notice}>{failureNotice}</View>}
      <ConfirmDialog
        modal={dialog}
        title={t('history.keep.offerTitle')}
        message={t('history.keep.offerMessage')}
        confirmLabel={t('common.delete')}
        cancelLabel={t('history.keep.offerCancel')}
        isDestructive
        onConfirm={confirmDeletion}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  notice: { padding: sizes.cardPadding, paddingTop: 0 },
})
