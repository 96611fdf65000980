const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

// Metro loads a package's `react-native` entry, whereas Jest would load its `main` entry.
function selectNativeEntry(manifest) {
  const nativeEntry = manifest['react-native'];
  return typeof nativeEntry === 'string'
    ? {...manifest, main: nativeEntry}
    : manifest;
}

module.exports = (request, options) =>
  resolveWithReanimated(request, {
    ...options,
    packageFilter: selectNativeEntry,
  });
