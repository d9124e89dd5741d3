const { mergeConfig } = require('@react-native/metro-config')
const appConfig = require('../../metro.config')

module.exports = mergeConfig(appConfig, {
  server: {
    // A debug build always requests index.bundle. Serve this directory's entry.
    rewriteRequestUrl: (url) =>
      url.replace(/(\/dev\/phone)?\/index\.bundle/, '/dev/phone/index.bundle'),
  },
})
