import {defineConfig} from 'vite';
import {HOST, PORT_OFFSET, PORTS} from '../addresses.js';

// Libraries ship `.web.js` files, and react-native-toast-message ships JSX in `.js` files.
const extensions = ['.web.js', '.mjs', '.js', '.jsx', '.json'];
const moduleTypes = {'.js': 'jsx'};

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  logLevel: 'warn',
  clearScreen: false,
  define: {
    __DEV__: mode !== 'production',
    global: 'globalThis',
    'process.env.ALCOVE_PORT_OFFSET': PORT_OFFSET,
  },
  resolve: {alias: [{find: /^react-native$/, replacement: 'react-native-web'}], extensions},
  optimizeDeps: {rolldownOptions: {moduleTypes, resolve: {extensions}}},
  build: {minify: false, chunkSizeWarningLimit: Infinity, rolldownOptions: {moduleTypes}},
  server: {host: HOST, port: PORTS.preview, strictPort: true},
}));
