import type { RouteProp } from '@react-navigation/native'
import type { TFunction } from 'i18next'
import type { RootStackParamList } from './types'

type StackRoute = {
  [Name in keyof RootStackParamList]: RouteProp<RootStackParamList, Name>
}[keyof RootStackParamList]

const FIXED_TITLE_KEYS = {
  About: 'navigation.titles.about',
  CallAudio: 'navigation.titles.callAudio',
  CloudSync: 'navigation.titles.cloudSync',
  Favourites: 'navigation.titles.favourites',
  Greetings: 'navigation.titles.greetings',
  HistorySession: 'common.tabs.history',
  HoldMessageEditor: 'navigation.titles.holdMessage',
  LargeText: 'navigation.titles.largeText',
  Licenses: 'navigation.titles.licenses',
  Onboarding: 'common.appName',
  Paywall: 'navigation.titles.paywall',
  Recorder: 'navigation.titles.newRecording',
  RecordingEditor: 'navigation.titles.editRecording',
  Tabs: 'common.appName',
  Typing: 'navigation.titles.typing',
  VoicePicker: 'navigation.titles.voicePicker',
} as const

export function getScreenTitle(route: StackRoute, t: TFunction): string {
  switch (route.name) {
    case 'GreetingPicker':
      return t(`navigation.titles.${route.params.slot}Picker`)
    case 'Legal':
      return t(`navigation.titles.${route.params.page}`)
    case 'PhraseEditor':
      return t(
        `navigation.titles.${route.params.phraseId ? 'edit' : 'new'}Phrase`
      )
    case 'PronunciationEditor':
      return t(
        `navigation.titles.${route.params.word ? 'edit' : 'new'}Pronunciation`
      )
    default:
      return t(FIXED_TITLE_KEYS[route.name])
  }
}
