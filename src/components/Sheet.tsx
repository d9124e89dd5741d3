import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { AppText } from './AppText'
import { Button } from './Button'
import { ModalCard } from './ModalCard'
import { sizes, spacing } from './theme/tokens'
import type { ModalState } from './useModal'

interface SheetProps {
  modal: ModalState
  title: string
  /** A control beside Close, which stays visible while `children` scroll. */
  footerControl?: ReactNode
  children: ReactNode
}

export function Sheet({
  modal,
  title,
  footerControl,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation()

  return (
    <ModalCard modal={modal} label={title} position="bottom">
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <AppText
          role="heading"
          aria-level={2}
          variant="title"
          numberOfLines={3}
        >
          {title}
        </AppText>
        {children}
      </ScrollView>
      <View style={styles.footer}>
        <Button
          label={t('common.close')}
          variant="neutral"
          onPress={modal.close}
          style={styles.closeButton}
        />
        {footerControl}
      </View>
    </ModalCard>
  )
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.sm,
    paddingHorizontal: sizes.cardPadding,
    paddingTop: spacing.lg,
  },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    padding: sizes.cardPadding,
    paddingTop: spacing.sm,
  },
  closeButton: { flexGrow: 1 },
})
