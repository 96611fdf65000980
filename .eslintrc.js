module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    '/build/',
    '/server/',
    '/test-results/',
    '/vendor/',
    'src/api/schema.d.ts',
  ],
  overrides: [
    {files: ['test/**'], env: {jest: true}},
    {
      files: ['*.mts'],
      parser: '@typescript-eslint/parser',
    },
    {
      files: ['index.js', 'src/**/*.ts', 'src/**/*.tsx'],
      excludedFiles: ['*.test.ts', '*.test.tsx'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            paths: [
              {
                name: 'lodash-es',
                message: 'Metro does not tree-shake: import lodash-es/<name>.',
              },
            ],
            patterns: [
              {
                group: ['**/dev/**', '**/test/**', 'react-native-web'],
                message: 'Production code must not import development code.',
              },
            ],
          },
        ],
      },
    },
  ],
};
