// Metro defers a named import to its first use. It would evaluate a default import at launch.
import { encodedModel } from '@/assets/prediction/english.json'
import type { Steps } from '../StepScheduler'
import { decodeLanguageModel, type LanguageModel } from './languageModel'

export function loadEnglishModel(): Steps<LanguageModel> {
  return decodeLanguageModel(encodedModel)
}
