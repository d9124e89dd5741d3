import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ANIMATION_DURATION_MS } from '@/components/theme/tokens'
import { useTheme } from '@/components/theme/useTheme'
import { AboutScreen } from '@/screens/about/AboutScreen'
import { CallAudioScreen } from '@/screens/call-audio/CallAudioScreen'
import { CloudSyncScreen } from '@/screens/cloud-sync/CloudSyncScreen'
import { FavouritesScreen } from '@/screens/favourites/FavouritesScreen'
import { GreetingPickerScreen } from '@/screens/greeting-picker/GreetingPickerScreen'
import { GreetingsScreen } from '@/screens/greetings/GreetingsScreen'
import { HistorySessionScreen } from '@/screens/history/session/HistorySessionScreen'
import { LargeTextScreen } from '@/screens/large-text/LargeTextScreen'
import { LegalScreen } from '@/screens/legal/LegalScreen'
import { LicensesScreen } from '@/screens/licenses/LicensesScreen'
import { OnboardingScreen } from '@/screens/onboarding/OnboardingScreen'
import { PaywallScreen } from '@/screens/paywall/PaywallScreen'
import { PhraseEditorScreen } from '@/screens/phrase-editor/PhraseEditorScreen'
import { PronunciationEditorScreen } from '@/screens/pronunciation-editor/PronunciationEditorScreen'
import { RecorderScreen } from '@/screens/recorder/RecorderScreen'
import { RecordingEditorScreen } from '@/screens/recording-editor/RecordingEditorScreen'
import { useSetting } from '@/screens/shared/useSetting'
import { HoldMessageEditorScreen } from '@/screens/typing/HoldMessageEditorScreen'
import { TypingScreen } from '@/screens/typing/TypingScreen'
import { VoicePickerScreen } from '@/screens/voices/VoicePickerScreen'
import { getScreenTitle } from './getScreenTitle'
import { GreetingOverlay } from './GreetingOverlay'
import { HeaderCloseButton } from './HeaderCloseButton'
import { TabNavigator } from './TabNavigator'
import type { RootStackParamList } from './types'

const Stack = createNativeStackNavigator<RootStackParamList>()

const HEADER_OPTIONS: NativeStackNavigationOptions = {
  headerShadowVisible: false,
  headerTitleAlign: 'center',
  headerBackButtonDisplayMode: 'minimal',
  // The menu would skip the prompt about unsaved work.
  headerBackButtonMenuEnabled: false,
}

/** These look modal but are pushed, so that they can open further screens. */
const TASK_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: ANIMATION_DURATION_MS,
  gestureEnabled: false,
  headerBackVisible: false,
  headerLeft: () => <HeaderCloseButton />,
}

export function RootNavigator(): ReactElement {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const isOnboardingDone = useSetting('onboardingDone')

  return (
    <Stack.Navigator
      screenOptions={({ route }) => ({
        ...HEADER_OPTIONS,
        headerTintColor: colors.text,
        title: getScreenTitle(route, t),
      })}
      screenLayout={({ children, options }) => (
        <>
          {children}
          {options.headerShown !== false && <GreetingOverlay />}
        </>
      )}
    >
      <Stack.Group screenOptions={{ headerShown: false }}>
        {isOnboardingDone ? (
          <Stack.Screen name="Tabs" component={TabNavigator} />
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Group>
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="CallAudio" component={CallAudioScreen} />
      <Stack.Screen name="CloudSync" component={CloudSyncScreen} />
      <Stack.Screen name="Favourites" component={FavouritesScreen} />
      <Stack.Screen name="GreetingPicker" component={GreetingPickerScreen} />
      <Stack.Screen name="Greetings" component={GreetingsScreen} />
      <Stack.Screen name="HistorySession" component={HistorySessionScreen} />
      <Stack.Screen name="Legal" component={LegalScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
      <Stack.Screen name="Typing" component={TypingScreen} />
      <Stack.Screen name="VoicePicker" component={VoicePickerScreen} />
      <Stack.Group screenOptions={TASK_OPTIONS}>
        <Stack.Screen
          name="HoldMessageEditor"
          component={HoldMessageEditorScreen}
        />
        <Stack.Screen name="LargeText" component={LargeTextScreen} />
        <Stack.Screen name="PhraseEditor" component={PhraseEditorScreen} />
        <Stack.Screen
          name="PronunciationEditor"
          component={PronunciationEditorScreen}
        />
        <Stack.Screen name="Recorder" component={RecorderScreen} />
        <Stack.Screen
          name="RecordingEditor"
          component={RecordingEditorScreen}
        />
        <Stack.Screen
          name="Paywall"
          component={PaywallScreen}
          options={{ headerTitle: () => null }}
        />
      </Stack.Group>
    </Stack.Navigator>
  )
}
