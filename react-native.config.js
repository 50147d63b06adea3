module.exports = {
  dependencies: {
    // Its iOS part needs the extension to open the app, which iOS 18 forbids. ios/PunnetShare replaces it.
    'react-native-share-menu': { platforms: { ios: null } },
  },
};
