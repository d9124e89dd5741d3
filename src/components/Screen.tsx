import type { ReactElement } from 'react'
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native'
import { ContentColumn } from './ContentColumn'
import { ScreenContainer, type ScreenContainerProps } from './ScreenContainer'
import { spacing } from './theme/tokens'

export interface ScreenProps extends ScreenContainerProps {
  contentStyle?: StyleProp<ViewStyle>
}

/** A screen that does not scroll, or that contains its own list. */
export function Screen({
  variant,
  contentStyle,
  children,
}: ScreenProps): ReactElement {
  return (
    <ScreenContainer variant={variant}>
      <ContentColumn style={[styles.content, contentStyle]}>
        {children}
      </ContentColumn>
    </ScreenContainer>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingTop: spacing.sm },
})
