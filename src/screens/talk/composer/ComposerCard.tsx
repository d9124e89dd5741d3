import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { IconButton } from '@/components/IconButton'
import { createThemedStyles } from '@/components/theme/createThemedStyles'
import { iconSizes, radii, spacing } from '@/components/theme/tokens'
import { useRuntime } from '@/runtime/RuntimeContext'
import { StopButton } from '@/screens/shared/StopButton'
import { COMPOSER_BUTTON_SIZE } from '../getTalkLayout'
import { DraftInput } from './DraftInput'
import { SuggestionBar } from './SuggestionBar'

interface ComposerCardProps {
  hasSuggestions: boolean
  maxLineCount: number
}

export const ComposerCard = memo(function ComposerCard({
  hasSuggestions,
  maxLineCount,
}: ComposerCardProps): ReactElement {
  const { t } = useTranslation()
  const { composer } = useRuntime()
  const styles = useStyles()
  const isFocused = useStore(composer.store, (state) => state.isFocused)

  return (
    <View
      testID="composer"
      style={[styles.card, isFocused && styles.focusedCard]}
    >
      <View style={styles.inputRow}>
        <DraftInput maxLineCount={maxLineCount} />
        <StopButton size={COMPOSER_BUTTON_SIZE} />
        <IconButton
          variant="primary"
          icon="send-horizontal"
          iconSize={iconSizes.lg}
          size={COMPOSER_BUTTON_SIZE}
          label={t('talk.send')}
          onPress={composer.sendDraft}
          style={styles.sendButton}
        />
      </View>
      {hasSuggestions && isFocused && <SuggestionBar />}
    </View>
  )
})

const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  focusedCard: { borderColor: colors.accent },
  inputRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.xs,
    padding: 5,
  },
  sendButton: { width: 58 },
}))
