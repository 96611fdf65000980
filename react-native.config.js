module.exports = {
  // iOS receives pushes directly from APNs, so Firebase is linked on Android only.
  dependencies: {
    '@react-native-firebase/app': {platforms: {ios: null}},
    '@react-native-firebase/messaging': {platforms: {ios: null}},
  },
};
