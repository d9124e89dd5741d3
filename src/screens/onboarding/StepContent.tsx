import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import {
  AccessibilityInfo,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native'
import { AppText } from '@/components/AppText'
import { ContentColumn } from '@/components/ContentColumn'
import { spacing } from '@/components/theme/tokens'
import { StepIllustration } from './illustrations/StepIllustration'
import { PageIndicator } from './PageIndicator'
import type { OnboardingProgress } from './useOnboardingProgress'

/** Both are window heights divided by the font scale. */
const MIN_HEIGHT_FOR_DISPLAY_TITLE = 640
const MIN_HEIGHT_FOR_ILLUSTRATION = 300

export function StepContent({
  progress,
}: {
  progress: OnboardingProgress
}): ReactElement {
  const { t } = useTranslation()
  const { step, stepIndex, stepCount } = progress
  const { width, height, fontScale } = useWindowDimensions()
  const isLandscape = width > height
  const isCompact = height / fontScale < MIN_HEIGHT_FOR_DISPLAY_TITLE
  const title = t(`onboarding.steps.${step.name}.title`)
  const message = t(`onboarding.steps.${step.name}.message`)

  // Screen reader focus stays on the button while the step changes.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}\n${message}`)
  }, [title, message])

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
          isLandscape && isCompact && styles.row,
        ]}
      >
        {height / fontScale >= MIN_HEIGHT_FOR_ILLUSTRATION && (
          <StepIllustration stepName={step.name} />
        )}
        <View
          style={[
            styles.body,
            isCompact && styles.compactBody,
            isLandscape && isCompact && styles.rowItem,
          ]}
        >
          <View style={styles.text}>
            <AppText
              role="heading"
              variant={isCompact ? 'title' : 'display'}
              align="center"
            >
              {title}
            </AppText>
            <AppText color="textMuted" align="center">
              {message}
            </AppText>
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
  text: { gap: spacing.sm },
})
