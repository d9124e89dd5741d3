import { z } from 'zod'
import { CATEGORIES } from '@/features/library/LibraryItem'
import {
  MAX_TITLE_LENGTH,
  sanitizedTextSchema,
} from '@/features/library/textSchemas'
import { PREMIUM_LIMITS } from '@/features/premium/limits'

export const phraseInputSchema = z.object({
  /** Empty for no label. */
  label: sanitizedTextSchema.max(MAX_TITLE_LENGTH),
  text: sanitizedTextSchema.min(1).max(PREMIUM_LIMITS.phraseLength),
  category: z.enum(CATEGORIES),
  /** Null speaks the phrase in the user's usual voice. */
  voiceId: z.string().nullable(),
  favourite: z.boolean(),
})

export type PhraseInput = z.infer<typeof phraseInputSchema>
