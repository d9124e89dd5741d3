export const CATEGORIES = ['general', 'greeting', 'goodbye'] as const
export type Category = (typeof CATEGORIES)[number]

export const AUDIO_FORMATS = ['m4a', 'mp3', 'wav', 'aac'] as const
export type AudioFormat = (typeof AUDIO_FORMATS)[number]

/** Only a pulled or restored recording can lack its file. */
type MediaState = 'available' | 'downloading' | 'missing'

/** The fields that the library assigns when it saves an item. */
export interface ItemMetadata {
  /** The position among favourites, which phrases and recordings share. */
  sortIndex: number
  createdAt: string
  updatedAt: string
}

export interface PhraseFields {
  type: 'phrase'
  id: string
  label: string | null
  text: string
  category: Category
  voiceId: string | null
  favourite: boolean
}

export interface RecordingFields {
  type: 'recording'
  id: string
  title: string
  audioFormat: AudioFormat
  sha256: string
  durationSec: number
  source: 'recorded' | 'imported'
  mediaState: MediaState
  category: Category
  favourite: boolean
}

export type ItemFields = PhraseFields | RecordingFields
export type Phrase = PhraseFields & ItemMetadata
export type Recording = RecordingFields & ItemMetadata
export type LibraryItem = Phrase | Recording
export type ItemType = LibraryItem['type']

/** All that remains of a deleted item, kept so that the deletion syncs. */
export interface Tombstone {
  type: ItemType
  id: string
  updatedAt: string
}
