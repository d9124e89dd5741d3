import { z } from 'zod'

export const MIN_VOICE_MULTIPLIER = 0.5
export const MAX_VOICE_MULTIPLIER = 2
export const MAX_HOLD_MESSAGE_LENGTH = 200
export const MAX_PRONUNCIATION_LENGTH = 80

const voiceMultiplierSchema = z
  .number()
  .min(MIN_VOICE_MULTIPLIER)
  .max(MAX_VOICE_MULTIPLIER)

const itemRefSchema = z.object({
  type: z.enum(['phrase', 'recording']),
  id: z.string(),
})

export const settingsSchema = z.object({
  /** Null selects the system default voice. */
  voiceId: z.string().nullable().default(null),
  /** True when `voiceId` is a Personal Voice, whose id may differ by device. */
  usePersonalVoice: z.boolean().default(false),
  rate: voiceMultiplierSchema.default(1),
  pitch: voiceMultiplierSchema.default(1),
  volume: z.number().min(0).max(1).default(1),
  greetingRef: itemRefSchema.nullable().default(null),
  goodbyeRef: itemRefSchema.nullable().default(null),
  autoJoin: z.boolean().default(false),
  autoPlayGreeting: z.boolean().default(false),
  showSuggestions: z.boolean().default(true),
  speakEachSentence: z.boolean().default(false),
  autoPlayHoldMessage: z.boolean().default(false),
  /** The wording of "One moment". Null selects the built-in wording. */
  holdMessage: z
    .string()
    .min(1)
    .max(MAX_HOLD_MESSAGE_LENGTH)
    .nullable()
    .default(null),
  syncEnabled: z.boolean().default(false),
  keepHistory: z.boolean().default(true),
  onboardingDone: z.boolean().default(false),
})

export type SettingValues = z.infer<typeof settingsSchema>
export type SettingName = keyof SettingValues

export const DEFAULT_SETTINGS: SettingValues = settingsSchema.parse({})

/**
 * The defaults until storage has been read. Onboarding must not cover Talk, and
 * History must not store a call for a user who may have turned it off.
 */
export const FALLBACK_SETTINGS: SettingValues = {
  ...DEFAULT_SETTINGS,
  keepHistory: false,
  onboardingDone: true,
}

/** These are never synced. */
export const DEVICE_SETTING_NAMES: readonly string[] = [
  'syncEnabled',
  'keepHistory',
  'onboardingDone',
] satisfies SettingName[]

export const pronunciationSchema = z.object({
  word: z.string().trim().min(1).max(MAX_PRONUNCIATION_LENGTH),
  spokenText: z.string().trim().min(1).max(MAX_PRONUNCIATION_LENGTH),
})

export type Pronunciation = z.infer<typeof pronunciationSchema>
