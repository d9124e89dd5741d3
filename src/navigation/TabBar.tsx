import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs'
import { useContext, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, Pressable, useWindowDimensions, View } from 'react-native'
import { Icon } from '@/components/Icon'
import { createThemedStyles } from '@/components/theme/createThemedStyles'
import { sizes, spacing } from '@/components/theme/tokens'
import { ThemedText } from '@/components/ThemedText'

const TABS = {
  Talk: { icon: 'message-square-text', labelKey: 'common.tabs.talk' },
  Library: { icon: 'library-big', labelKey: 'common.tabs.library' },
  Voices: { icon: 'audio-lines', labelKey: 'common.tabs.voices' },
  History: { icon: 'history', labelKey: 'common.tabs.history' },
  Settings: { icon: 'settings', labelKey: 'common.tabs.settings' },
} as const

type TabName = keyof typeof TABS

/** Five labels share one row. iOS shows a larger label on long press. */
const MAX_LABEL_FONT_SCALE = 1.3
const INDICATOR_HEIGHT = 30

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles()
  const reportHeight = useContext(BottomTabBarHeightCallbackContext)
  const safeAreaPadding = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  }

  function selectTab(route: { key: string; name: string }): void {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    })
    if (!event.defaultPrevented) {
      navigation.navigate(route.name)
    }
  }

  return (
    <View
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, safeAreaPadding]}
    >
      <View
        // No `role` value maps to the tab bar trait of iOS.
        accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'}
        style={styles.tabs}
      >
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            name={route.name as TabName}
            isSelected={index === state.index}
            onPress={() => selectTab(route)}
          />
        ))}
      </View>
    </View>
  )
}

interface TabProps {
  name: TabName
  isSelected: boolean
  onPress: () => void
}

function Tab({ name, isSelected, onPress }: TabProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const isWideWindow = useWindowDimensions().width > sizes.maxContentWidth
  const label = t(TABS[name].labelKey)
  const color = isSelected ? 'accentText' : 'textMuted'

  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={[styles.tab, isWideWindow && styles.horizontalTab]}
    >
      {({ pressed }) => (
        <>
          <View
            style={[
              styles.indicator,
              isSelected && styles.selected,
              pressed && styles.pressed,
            ]}
          >
            <Icon name={TABS[name].icon} color={color} />
          </View>
          <ThemedText
            variant="small"
            color={color}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            style={styles.label}
          >
            {label}
          </ThemedText>
        </>
      )}
    </Pressable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  tabs: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    rowGap: 2,
    columnGap: spacing.xxs,
    minHeight: sizes.minTouchTarget,
    paddingVertical: spacing.xs,
  },
  horizontalTab: { flexDirection: 'row' },
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 54,
    height: INDICATOR_HEIGHT,
    borderRadius: INDICATOR_HEIGHT / 2,
    backgroundColor: colors.background,
  },
  selected: { backgroundColor: colors.accentTint },
  pressed: { backgroundColor: colors.accentTintPressed },
  label: { flexShrink: 1 },
}))
