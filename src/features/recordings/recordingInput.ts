import { z } from 'zod'
import { CATEGORIES } from '@/features/library/LibraryItem'
import {
  MAX_TITLE_LENGTH,
  sanitizedTextSchema,
} from '@/features/library/textSchemas'

export const recordingInputSchema = z.object({
  title: sanitizedTextSchema.min(1).max(MAX_TITLE_LENGTH),
  category: z.enum(CATEGORIES),
  favourite: z.boolean(),
})

export type RecordingInput = z.infer<typeof recordingInputSchema>
