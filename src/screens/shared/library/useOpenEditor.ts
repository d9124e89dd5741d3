import { useNavigation } from '@react-navigation/native'
import type { LibraryItem } from '@/features/library/LibraryItem'

export function useOpenEditor(): (item: LibraryItem) => void {
  const navigation = useNavigation()

  return ({ type, id }) => {
    if (type === 'phrase') navigation.navigate('PhraseEditor', { phraseId: id })
    else navigation.navigate('RecordingEditor', { recordingId: id })
  }
}
