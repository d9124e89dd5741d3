import { useNavigation } from '@react-navigation/native'
import type { TFunction } from 'i18next'
import type { ReactElement } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { TextField } from '@/components/TextField'
import { ThemedText } from '@/components/ThemedText'
import { sanitizeText } from '@/features/library/textSchemas'
import type { PhraseInput } from '@/features/phrases/phraseInput'
import {
  FREE_LIMITS,
  getMaxPhraseLength,
  PREMIUM_LIMITS,
} from '@/features/premium/limits'
import { PreviewButton } from '@/screens/shared/PreviewButton'
import { useIsPremium } from '@/screens/shared/useIsPremium'

function getLengthError(limit: number, t: TFunction): string {
  const premiumLimit = PREMIUM_LIMITS.phraseLength
  if (limit >= premiumLimit) return t('common.tooLong', { limit })
  return limit > FREE_LIMITS.phraseLength
    ? t('library.editor.cannotGrow', { limit })
    : t('library.editor.overFreeLimit', { limit, premiumLimit })
}

interface PhraseTextFieldProps {
  /** The length of the stored text, or 0 for a new phrase. */
  savedLength: number
  autoFocus: boolean
}

/** Has no `maxLength`, so that pasted text is flagged and never cut. */
export function PhraseTextField({
  savedLength,
  autoFocus,
}: PhraseTextFieldProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController<PhraseInput, 'text'>({ name: 'text' })
  const voiceId = useWatch<PhraseInput, 'voiceId'>({ name: 'voiceId' })

  const text = sanitizeText(value)
  const limit = getMaxPhraseLength(useIsPremium(), savedLength)
  const isOverLimit = text.length > limit
  const requiredError =
    error?.type === 'too_small' ? t('common.textRequired') : undefined

  return (
    <TextField
      ref={ref}
      label={t('library.editor.text')}
      variant="speech"
      multiline
      autoFocus={autoFocus}
      value={value}
      error={isOverLimit ? getLengthError(limit, t) : requiredError}
      onChangeText={onChange}
      onBlur={onBlur}
      accessory={
        <>
          <PreviewButton
            content={{ kind: 'phrase', text, voiceId: voiceId ?? undefined }}
            disabled={text === ''}
          />
          {isOverLimit && limit < PREMIUM_LIMITS.phraseLength && (
            <Button
              size="compact"
              variant="text"
              label={t('common.upgrade')}
              onPress={() => navigation.navigate('Paywall')}
            />
          )}
          <ThemedText
            variant={isOverLimit ? 'captionStrong' : 'caption'}
            color={isOverLimit ? 'danger' : 'textMuted'}
          >
            {t('common.characterCount', { length: text.length, limit })}
          </ThemedText>
        </>
      }
    />
  )
}
