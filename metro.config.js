const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config')
const { withSentryConfig } = require('@sentry/react-native/metro')

const defaultConfig = getDefaultConfig(__dirname)
const { assetExts, sourceExts } = defaultConfig.resolver

const appConfig = mergeConfig(defaultConfig, {
  transformer: {
    babelTransformerPath:
      require.resolve('react-native-svg-transformer/react-native'),
  },
  resolver: {
    assetExts: assetExts.filter((extension) => extension !== 'svg'),
    sourceExts: [...sourceExts, 'svg'],
  },
})

// Sentry's browser-only packages are bundled unless they are excluded here.
module.exports = withSentryConfig(appConfig, {
  includeWebFeedback: false,
  includeWebReplay: false,
})
