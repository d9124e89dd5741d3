import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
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
    <ModalCard
      modal={modal}
      title={title}
      position="bottom"
      footer={
        <View style={styles.footer}>
          <Button
            label={t('common.close')}
            variant="neutral"
            onPress={modal.close}
            style={styles.closeButton}
          />
          {footerControl}
        </View>
      }
    >
      {children}
    </ModalCard>
  )
}

const styles = StyleSheet.create({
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
