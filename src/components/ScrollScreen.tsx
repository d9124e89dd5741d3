import type { ReactElement, ReactNode } from 'react'
import { ScrollView } from 'react-native'
import { ContentColumn } from './ContentColumn'
import type { ScreenProps } from './Screen'
import { ScreenContainer } from './ScreenContainer'
import { scrollScreenStyles as styles } from './scrollScreenStyles'

interface ScrollScreenProps extends ScreenProps {
  /** Stays at the bottom while `children` scroll. */
  footer?: ReactNode
}

export function ScrollScreen({
  variant,
  contentStyle,
  footer,
  children,
}: ScrollScreenProps): ReactElement {
  return (
    <ScreenContainer variant={variant}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <ContentColumn style={[styles.content, contentStyle]}>
          {children}
        </ContentColumn>
      </ScrollView>
      {footer ? (
        <ContentColumn style={styles.footer}>{footer}</ContentColumn>
      ) : null}
    </ScreenContainer>
  )
}
