import { v4 as createUuid } from 'uuid'
import type { Library } from '@/features/library/createLibrary'
import type { Phrase } from '@/features/library/LibraryItem'
import type { Premium } from '@/features/premium/createPremium'
import {
  canAddPhrase,
  getMaxPhraseLength,
  LimitExceededError,
} from '@/features/premium/limits'
import { findPhrase } from './findPhrase'
import { phraseInputSchema, type PhraseInput } from './phraseInput'

export interface Phrases {
  /**
   * Replaces the phrase `phraseId`, or creates one. An edit to a phrase that
   * another device has deleted meanwhile is saved as a new phrase. Rejects with
   * a `LimitExceededError` when the plan does not allow the save.
   */
  savePhrase: (input: PhraseInput, phraseId?: string) => Promise<Phrase>
}

interface PhrasesDependencies {
  library: Library
  premium: Premium
}

export function createPhrases({
  library,
  premium,
}: PhrasesDependencies): Phrases {
  return {
    savePhrase: (input, phraseId) =>
      library.saveItem(({ itemsById, phrases }) => {
        const fields = phraseInputSchema.parse(input)
        const { isPremium } = premium.store.getState()
        const savedPhrase = findPhrase(itemsById, phraseId)
        if (!savedPhrase && !canAddPhrase(isPremium, phrases.length)) {
          throw new LimitExceededError('phraseCount')
        }
        if (
          fields.text.length >
          getMaxPhraseLength(isPremium, savedPhrase?.text.length ?? 0)
        ) {
          throw new LimitExceededError('phraseLength')
        }
        return {
          ...fields,
          type: 'phrase',
          id: savedPhrase?.id ?? createUuid(),
          label: fields.label || null,
        }
      }),
  }
}
