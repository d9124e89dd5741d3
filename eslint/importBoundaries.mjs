/** A feature imports only from the groups before its own. */
const FEATURE_GROUPS = [
  ['settings', 'premium', 'library'],
  ['voices', 'phrases', 'recordings'],
  ['playback'],
  ['calls'],
  ['greetings', 'history'],
  ['sync', 'prediction'],
  ['composer'],
]

/** A directory of src/ imports only from the layers before its own. */
const LAYERS = [
  ['utils'],
  ['services', 'i18n'],
  ['api', 'database', 'components'],
  ['features'],
  ['runtime'],
]

function createOrderZones(groups, parentDirectory) {
  return groups.flatMap((group, groupIndex) =>
    group.flatMap((name) =>
      groups
        .slice(groupIndex)
        .flat()
        .filter((otherName) => otherName !== name)
        .map((otherName) => ({
          target: `${parentDirectory}/${name}`,
          from: `${parentDirectory}/${otherName}`,
        }))
    )
  )
}

export const IMPORT_ZONES = [
  ...createOrderZones(FEATURE_GROUPS, './src/features'),
  ...createOrderZones(LAYERS, './src'),
  {
    target: LAYERS.flat().map((name) => `./src/${name}`),
    from: ['./src/screens', './src/navigation'],
  },
  { target: './src/features', from: './src/components' },
  { target: ['./src', './App.tsx', './index.js'], from: './dev' },
]

/** Only device implementations may import these. */
export const DEVICE_IMPORT_PATTERNS = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@sentry/react-native',
  'react-native-audio-api',
  'react-native-bootsplash',
  'react-native-callkeep',
  'react-native-fs',
  'react-native-haptic-feedback',
  'react-native-localize',
  'react-native-permissions',
  'react-native-sqlite-storage',
  'react-native-tts',
  '@modules/*',
  '**/createDevice*',
]
