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

function createGroupItems(
  group: VoiceGroup,
  voices: (VoiceDescription | null)[]
): VoiceListItem[] {
  const voiceItems = voices.map((voice, index): VoiceListItem => ({
    type: 'voice',
    key: voice ? `voice:${voice.id}` : 'defaultOption',
    voice,
    isFirst: index === 0,
    isLast: index === voices.length - 1,
  }))
  return [{ type: 'heading', key: group, group }, ...voiceItems]
}

/** Personal comes first where it is supported, because System can fill the screen. */
export function createListItems(
  { system, personal, premium }: GroupedVoices,
  isPersonalVoiceSupported: boolean
): VoiceListItem[] {
  const personalItems = createGroupItems('personal', personal)
  if (personal.length === 0) {
    personalItems.push({
      type: 'personalVoiceStatus',
      key: 'personalVoiceStatus',
    })
  }
  const otherItems = [
    ...createGroupItems('system', [null, ...system]),
    ...(premium.length > 0 ? createGroupItems('premium', premium) : []),
  ]
  return isPersonalVoiceSupported
    ? [...personalItems, ...otherItems]
    : [...otherItems, ...personalItems]
}
