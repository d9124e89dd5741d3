import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button } from '@/components/Button'
import { ContentColumn } from '@/components/ContentColumn'
import { IconButton } from '@/components/IconButton'
import { Logo } from '@/components/Logo'
import { spacing } from '@/components/theme/tokens'
import { ThemedText } from '@/components/ThemedText'
import type { OnboardingProgress } from './useOnboardingProgress'

export function OnboardingHeader({
  progress,
}: {
  progress: OnboardingProgress
}): ReactElement {
  const { t } = useTranslation()

  return (
    <ContentColumn style={styles.header}>
      {progress.stepIndex === 0 ? (
        <>
          <Logo size={30} />
          <ThemedText variant="title" numberOfLines={1} style={styles.appName}>
            {t('common.appName')}
          </ThemedText>
        </>
      ) : (
        <IconButton
          icon="arrow-left"
          iconColor="text"
          label={t('common.back')}
          onPress={progress.showPreviousStep}
        />
      )}
      <Button
        size="compact"
        variant="text"
        label={t('onboarding.skip')}
        onPress={progress.finishOnboarding}
        style={styles.skipButton}
      />
    </ContentColumn>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  appName: { flexShrink: 1 },
  skipButton: { marginLeft: 'auto' },
})
