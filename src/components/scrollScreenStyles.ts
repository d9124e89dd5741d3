import { StyleSheet } from 'react-native'
import { spacing } from './theme/tokens'

/** Shared by `ScrollScreen` and `FormScreen`. */
export const scrollScreenStyles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
})
