import type { NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import type { GreetingSlot } from '@/features/greetings/GreetingSlot'

export type TabParamList = {
  Talk: undefined
  Library: undefined
  Voices: undefined
  History: undefined
  Settings: undefined
}

export type RootStackParamList = {
  Onboarding: undefined
  Tabs: NavigatorScreenParams<TabParamList> | undefined
  LargeText: { text: string }
  CallAudio: undefined
  PhraseEditor: {
    phraseId?: string
    initialText?: string
    /** The result of `VoicePicker`. A null id removes the override. */
    pickedVoice?: { id: string | null }
  }
  VoicePicker: { voiceId: string | null }
  Recorder: { draftId: string } | undefined
  RecordingEditor: { recordingId: string }
  Favourites: undefined
  Greetings: undefined
  GreetingPicker: { slot: GreetingSlot }
  HistorySession: { sessionId: string }
  Typing: undefined
  HoldMessageEditor: undefined
  PronunciationEditor: { word?: string }
  CloudSync: undefined
  Paywall: undefined
  About: undefined
  Legal: { page: 'privacy' | 'terms' }
  Licenses: undefined
}

export type StackScreenProps<Route extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Route>

declare global {
  // React Navigation types `useNavigation` from this declaration.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
