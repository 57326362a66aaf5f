module.exports = {
  dependencies: {
    // Only the Linux test of the Lua module uses this engine. The app runs on Hermes.
    '@react-native-community/javascriptcore': { platforms: { android: null, ios: null } },
  },
};
