import type { VoiceDescription } from '@/features/voices/describeVoices'
import type { GroupedVoices, VoiceGroup } from '@/features/voices/groupVoices'

interface VoiceItem {
  type: 'voice'
  /** Null is the default option. */
  voice: VoiceDescription | null
  isFirst: boolean
  isLast: boolean
}

export type VoiceListItem = { key: string } & (
  | VoiceItem
  | { type: 'heading'; group: VoiceGroup }
  | { type: 'personalVoiceStatus' }
)

interface ListOptions {
  isPersonalVoiceSupported: boolean
  isDefaultInSystemGroup: boolean
}

function createVoiceItems(voices: VoiceItem['voice'][]): VoiceListItem[] {
  return voices.map((voice, index) => ({
    type: 'voice',
    key: voice ? `voice:${voice.id}` : 'defaultOption',
    voice,
    isFirst: index === 0,
    isLast: index === voices.length - 1,
  }))
}

function addHeading(
  group: VoiceGroup,
  items: VoiceListItem[]
): VoiceListItem[] {
  if (items.length === 0) return []
  return [{ type: 'heading', key: group, group }, ...items]
}

/** Personal comes first where it is supported, because System can fill the screen. */
export function createListItems(
  { system, personal, premium }: GroupedVoices,
  { isPersonalVoiceSupported, isDefaultInSystemGroup }: ListOptions
): VoiceListItem[] {
  const leadingItems = isDefaultInSystemGroup ? [] : createVoiceItems([null])
  const systemVoices = isDefaultInSystemGroup ? [null, ...system] : system
  const personalItems = addHeading(
    'personal',
    personal.length > 0
      ? createVoiceItems(personal)
      : [{ type: 'personalVoiceStatus', key: 'personalVoiceStatus' }]
  )
  const otherItems = [
    ...addHeading('system', createVoiceItems(systemVoices)),
    ...addHeading('premium', createVoiceItems(premium)),
  ]
  return isPersonalVoiceSupported
    ? [...leadingItems, ...personalItems, ...otherItems]
    : [...leadingItems, ...otherItems, ...personalItems]
}
