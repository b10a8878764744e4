import {fileURLToPath} from 'node:url';
import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';
import {sampleImageryPlugin} from './imagery/sampleImageryPlugin.mts';
import {syncDirectoryPlugin} from './sync/syncDirectoryPlugin.mts';

const resolvePath = (path: string) =>
  fileURLToPath(new URL(path, import.meta.url));

/** `.web.js` selects the libraries' own web builds. The app has no such file. */
const extensions = ['.web.js', '.mjs', '.js', '.mts', '.ts', '.tsx', '.json'];
/** React Native libraries publish JSX in .js files. */
const moduleTypes = {'.js': 'jsx'} as const;

export default defineConfig(({mode}) => ({
  root: resolvePath('.'),
  envDir: resolvePath('..'),
  envPrefix: ['IMAGERY_', 'ROUTE_SERVER_'],
  cacheDir: resolvePath('../.cache/vite'),
  plugins: [react(), sampleImageryPlugin, syncDirectoryPlugin],
  define: {__DEV__: mode !== 'production', global: 'globalThis'},
  resolve: {extensions, alias: {'react-native': 'react-native-web'}},
  optimizeDeps: {rolldownOptions: {moduleTypes, resolve: {extensions}}},
  worker: {format: 'es'},
  build: {
    outDir: resolvePath('../.cache/web'),
    emptyOutDir: true,
    rolldownOptions: {moduleTypes},
  },
  server: {
    host: '127.0.0.1',
    // Cross-origin isolation lets the model runtime use threads.
    headers: {
      'Cross-Origin-Opener-Policy': 'same-origin',
      'Cross-Origin-Embedder-Policy': 'require-corp',
    },
  },
}));
