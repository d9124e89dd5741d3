import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { ContentColumn } from '@/components/ContentColumn'
import { spacing } from '@/components/theme/tokens'
import { ThemedText } from '@/components/ThemedText'
import { useAnnouncement } from '@/components/useAnnouncement'
import { StepIllustration } from './illustrations/StepIllustration'
import { PageIndicator } from './PageIndicator'
import { useOnboardingLayout } from './useOnboardingLayout'
import type { OnboardingProgress } from './useOnboardingProgress'

export function StepContent({
  progress,
}: {
  progress: OnboardingProgress
}): ReactElement {
  const { t } = useTranslation()
  const { step, stepIndex, stepCount } = progress
  const { isCompact, isHorizontal, hasIllustration } = useOnboardingLayout()
  const title = t(`onboarding.steps.${step.name}.title`)
  const message = t(`onboarding.steps.${step.name}.message`)

  // Screen reader focus stays on the button while the step changes.
  useAnnouncement(`${title}\n${message}`)

  return (
    <ScrollView
      key={stepIndex}
      tabIndex={0}
      alwaysBounceVertical={false}
      contentContainerStyle={styles.scrollContent}
    >
      <ContentColumn
        style={[
          styles.content,
          isCompact && styles.compactContent,
          isHorizontal && styles.row,
        ]}
      >
        {hasIllustration && <StepIllustration stepName={step.name} />}
        <View
          style={[
            styles.body,
            isCompact && styles.compactBody,
            isHorizontal && styles.rowItem,
          ]}
        >
          <View style={styles.text}>
            <ThemedText
              role="heading"
              variant={isCompact ? 'title' : 'display'}
              align="center"
            >
              {title}
            </ThemedText>
            <ThemedText color="textMuted" align="center">
              {message}
            </ThemedText>
          </View>
          <PageIndicator pageIndex={stepIndex} pageCount={stepCount} />
        </View>
      </ContentColumn>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  compactContent: {
    gap: spacing.lg,
    paddingTop: 0,
    paddingBottom: spacing.xxs,
  },
  row: { flexDirection: 'row' },
  rowItem: { flex: 1 },
  body: { justifyContent: 'center', gap: spacing.xl },
  compactBody: { gap: spacing.md },
  text: { alignSelf: 'center', maxWidth: 420, gap: spacing.sm },
})
