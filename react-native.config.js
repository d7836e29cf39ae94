// Both libraries serve Android only. On iOS, notify-kit would replace the notification delegate
// that expo-notifications installs.
module.exports = {
  dependencies: {
    'react-native-background-actions': { platforms: { ios: null } },
    'react-native-notify-kit': { platforms: { ios: null } },
  },
};
