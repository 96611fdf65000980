const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

const config = mergeConfig(getDefaultConfig(__dirname), {
  // The server's virtual environment has thousands of files that Metro would watch.
  resolver: {blockList: /[\\/]server[\\/]\.venv[\\/]/},
});

module.exports = withNativeWind(config, {
  input: './global.css',
  // NativeWind's default of 14 would make text smaller than the design's sizes.
  inlineRem: 16,
});
