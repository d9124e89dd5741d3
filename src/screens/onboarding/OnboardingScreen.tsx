import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { ContentColumn } from '@/components/ContentColumn'
import { ScreenContainer } from '@/components/ScreenContainer'
import { scrollScreenStyles } from '@/components/scrollScreenStyles'
import { createSwipeHandlers } from './createSwipeHandlers'
import { OnboardingHeader } from './OnboardingHeader'
import { StepActions } from './StepActions'
import { StepContent } from './StepContent'
import { useOnboardingProgress } from './useOnboardingProgress'

export function OnboardingScreen(): ReactElement {
  const progress = useOnboardingProgress()
  const swipeHandlers = createSwipeHandlers({
    onSwipeLeft: progress.showNextStep,
    onSwipeRight: progress.showPreviousStep,
  })

  return (
    <ScreenContainer variant="full">
      <OnboardingHeader progress={progress} />
      <View style={styles.page} {...swipeHandlers}>
        <StepContent progress={progress} />
      </View>
      <ContentColumn style={scrollScreenStyles.footer}>
        <StepActions step={progress.step} onComplete={progress.showNextStep} />
      </ContentColumn>
    </ScreenContainer>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1 },
})
