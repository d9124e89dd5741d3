module.exports = {
  dependencies: {
    // On Android it cannot observe other apps' calls, and it throws at load.
    'react-native-callkeep': { platforms: { android: null } },
  },
}
