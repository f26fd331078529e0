// Bundles the web app into the folder that the argument names.
// Vite does it, as Metro would put whatever the buyer's and the supplier's scripts share into the first load.
import { resolve } from 'node:path';

import { build } from 'vite';

import { cutIconFont } from './iconFont';

await build({
  configFile: false,
  root: 'mobile',
  base: '/app/',
  logLevel: 'error',
  resolve: {
    alias: { ...(await cutIconFont()), 'react-native': 'react-native-web', '@': resolve('mobile') },
    extensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.js', '.json'],
  },
  define: {
    // What Expo's and React Native's libraries expect of their bundler.
    __DEV__: 'false',
    global: 'globalThis',
    'process.env.EXPO_OS': '"web"',
    // Expo holds two direct calls that a browser never reaches. They would keep every name from being shortened.
    eval: 'globalThis.eval',
  },
  build: {
    outDir: resolve(process.argv[2]!),
    emptyOutDir: true,
    // The content security policy allows no font in a data: address.
    assetsInlineLimit: (file) => file.endsWith('.png'),
    chunkSizeWarningLimit: 1200,
    rolldownOptions: {
      moduleTypes: { '.js': 'jsx' },
      // expo-modules-core imports some of its types as if they were values.
      shimMissingExports: true,
      output: {
        // The service worker knows a script by its name from one release to the next.
        chunkFileNames: ({ isDynamicEntry }) => `assets/${isDynamicEntry ? '[name]' : 'shared'}-[hash].js`,
      },
    },
  },
});
