import { getRecordingPath } from '@/features/library/itemProperties'
import type { LibraryItem } from '@/features/library/LibraryItem'
import type { LineContent } from './Line'

export function getItemContent(item: LibraryItem): LineContent {
  if (item.type === 'phrase') {
    return {
      kind: 'phrase',
      text: item.text,
      voiceId: item.voiceId ?? undefined,
    }
  }
  return {
    kind: 'recording',
    recordingId: item.id,
    title: item.title,
    path: getRecordingPath(item),
    durationSec: item.durationSec,
  }
}
