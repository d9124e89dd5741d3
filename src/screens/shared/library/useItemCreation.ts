import { useFocusEffect, useNavigation } from '@react-navigation/native'
import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { ItemType } from '@/features/library/LibraryItem'
import { canAddPhrase, canAddRecording } from '@/features/premium/limits'
import type { ImportResult } from '@/features/recordings/import/importAudioFile'
import { useRuntime } from '@/runtime/RuntimeContext'

/** Both actions open the Paywall instead when the plan's limit is reached. */
export interface ItemCreation {
  createItem: () => void
  importRecording: () => Promise<void>
  isImporting: boolean
  importResult: ImportResult | null
  clearImportResult: () => void
}

export function useItemCreation(itemType: ItemType): ItemCreation {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { library, premium, recordings } = useRuntime()
  const [isImporting, setIsImporting] = useState(false)
  const [importResult, setImportResult] = useState<ImportResult | null>(null)

  useFocusEffect(useCallback(() => () => setImportResult(null), []))

  function canAddItem(type: ItemType): boolean {
    const { isPremium } = premium.store.getState()
    const state = library.store.getState()
    return type === 'phrase'
      ? canAddPhrase(isPremium, state.phrases.length)
      : canAddRecording(isPremium, state.recordings.length)
  }

  function createItem(): void {
    if (!canAddItem(itemType)) navigation.navigate('Paywall')
    else if (itemType === 'phrase') navigation.navigate('PhraseEditor', {})
    else navigation.navigate('Recorder')
  }

  async function importRecording(): Promise<void> {
    if (!canAddItem('recording')) {
      navigation.navigate('Paywall')
      return
    }
    setImportResult(null)
    setIsImporting(true)
    const defaultTitle = t('library.import.defaultTitle')
    setImportResult(await recordings.importRecording(defaultTitle))
    setIsImporting(false)
  }

  return {
    createItem,
    importRecording,
    isImporting,
    importResult,
    clearImportResult: () => setImportResult(null),
  }
}
