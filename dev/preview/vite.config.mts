import {transformAsync} from '@babel/core';
import tailwindcss from 'tailwindcss';
import {defineConfig, type Plugin} from 'vite';

// Libraries ship their browser implementations as .web files.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

// react-native-markdown-display and react-native-css-interop ship JSX in .js files.
const moduleTypes = {'.js': 'jsx'} as const;

// Metro applies this transform through Babel. Without it, gesture callbacks never run.
const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: /node_modules\/(react-native-(reanimated|gesture-handler)|@gorhom\/bottom-sheet)\/.*\.js$/,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        parserOpts: {plugins: ['jsx']},
        plugins: ['react-native-worklets/plugin'],
      });
      return {code: result?.code ?? source, map: null};
    },
  },
};

export default defineConfig(({mode}) => ({
  plugins: [workletsPlugin],
  define: {
    __DEV__: JSON.stringify(mode !== 'production'),
    global: 'globalThis',
  },
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    // Omits jsnext:main, which would register moment's locale on a second moment instance.
    mainFields: ['browser', 'module', 'main'],
    extensions,
  },
  oxc: {jsx: {runtime: 'automatic', importSource: 'nativewind'}},
  css: {postcss: {plugins: [tailwindcss()]}},
  optimizeDeps: {
    rolldownOptions: {
      moduleTypes,
      resolve: {extensions},
      plugins: [workletsPlugin],
    },
  },
  build: {
    outDir: '../../build/preview',
    emptyOutDir: true,
    // The preview is only served over loopback, so its chunk size has no cost.
    chunkSizeWarningLimit: Infinity,
    // Libraries have "use client" directives, which only apply to server components.
    rolldownOptions: {
      moduleTypes,
      checks: {pluginTimings: false, moduleLevelDirective: false},
    },
  },
  server: {host: '127.0.0.1', strictPort: true},
  clearScreen: false,
}));
