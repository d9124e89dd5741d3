import { useState, type ReactElement, type ReactNode } from 'react'
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { ContentColumn } from './ContentColumn'
import { ScreenContainer } from './ScreenContainer'
import { scrollScreenStyles as styles } from './scrollScreenStyles'
import { spacing } from './theme/tokens'
import { useTheme } from './theme/useTheme'

/** Below the caret, this fits the field's padding and one line of error. */
const CARET_BOTTOM_MARGIN = spacing.xxl + spacing.lg

interface FormScreenProps {
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode
  children: ReactNode
}

/** A stack screen that scrolls the focused field clear of the keyboard. */
export function FormScreen({
  footer,
  children,
}: FormScreenProps): ReactElement {
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const [footerHeight, setFooterHeight] = useState(0)

  return (
    <ScreenContainer variant="stack">
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + CARET_BOTTOM_MARGIN}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <ContentColumn style={styles.content}>{children}</ContentColumn>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        style={{ backgroundColor: colors.background }}
      >
        {footer ? (
          <ContentColumn style={styles.footer}>{footer}</ContentColumn>
        ) : null}
      </KeyboardStickyView>
    </ScreenContainer>
  )
}
