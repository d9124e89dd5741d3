const message = 'Hermes and React Native do not provide this API.'

const MISSING_GLOBALS = [
  'TextDecoder',
  'document',
  'localStorage',
  'structuredClone',
  'window',
]

const MISSING_STATIC_MEMBERS = {
  AbortSignal: ['any', 'timeout'],
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
}

const MISSING_METHODS = ['throwIfAborted', 'toSorted']

/** Node and Chromium have these APIs, so no test would catch their use. */
export const HERMES_RULES = {
  'no-restricted-globals': [
    'error',
    ...MISSING_GLOBALS.map((name) => ({ name, message })),
  ],
  'no-restricted-properties': [
    'error',
    ...MISSING_METHODS.map((property) => ({ property, message })),
    ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
      properties.map((property) => ({ object, property, message }))
    ),
  ],
  'no-restricted-syntax': [
    'error',
    { selector: 'Literal[regex.flags=/v/]', message },
  ],
}
