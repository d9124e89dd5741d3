import type { StoragePath } from '@/services/file-storage/FileStorage'
import type { LibraryItem, Recording } from './LibraryItem'

export function getItemTitle(item: LibraryItem): string {
  return item.type === 'phrase' ? (item.label ?? item.text) : item.title
}

export function getRecordingPath({
  id,
  audioFormat,
}: Pick<Recording, 'id' | 'audioFormat'>): StoragePath {
  return `recordings/${id}.${audioFormat}`
}
