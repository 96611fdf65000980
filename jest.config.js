module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['src', 'dev', 'scripts', 'test'],
  resolver: './test/jestResolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./test/libraryMocks.js', './test/setup.ts'],
  // These packages are published as untranspiled ES modules.
  transformIgnorePatterns: [
    'node_modules/(?!(react-native[^/]*|@react-native[^/]*|@react-navigation|@gorhom|@dr.pogodin|nativewind|react-freeze|lodash-es)/)',
  ],
  // A test's first render also transpiles React Native, which is slow with a cold cache.
  testTimeout: 300_000,
  // A worker with a large heap exits too slowly, and Jest reports that as a leak.
  workerIdleMemoryLimit: '512MB',
};
