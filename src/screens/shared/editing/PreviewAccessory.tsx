import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ThemedText } from '@/components/ThemedText'
import type { TextContent } from '@/features/playback/Line'
import { PreviewButton } from '../PreviewButton'

interface PreviewAccessoryProps {
  content: TextContent
  limit: number
}

/** Preview and a character count, for the `accessory` of a text field. */
export function PreviewAccessory({
  content,
  limit,
}: PreviewAccessoryProps): ReactElement {
  const { t } = useTranslation()
  const { length } = content.text

  return (
    <>
      <PreviewButton content={content} disabled={length === 0} />
      <ThemedText
        variant="caption"
        color={length > limit ? 'danger' : 'textMuted'}
      >
        {t('common.characterCount', { length, limit })}
      </ThemedText>
    </>
  )
}
