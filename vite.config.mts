import { fileURLToPath } from 'node:url'
import react from '@vitejs/plugin-react'
import { defineConfig } from 'vite'
import { createWorkletsPlugin } from './dev/server/createWorkletsPlugin.mts'

// ".web.js" selects the libraries' own web files. The app's TypeScript has no web variants.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json']
const SERVED_PATHS = ['App.tsx', 'dev', 'modules', 'node_modules', 'src']

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url))
}

export default defineConfig(({ mode }) => ({
  root: resolvePath('dev'),
  cacheDir: resolvePath('node_modules/.vite/preview'),
  clearScreen: false,
  plugins: [createWorkletsPlugin(), react()],
  define: {
    __DEV__: JSON.stringify(mode === 'development'),
    global: 'globalThis',
    'process.env.JEST_WORKER_ID': 'undefined',
  },
  resolve: {
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      { find: /^@\//, replacement: resolvePath('src/') },
    ],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    // A cache from before a new import would make the first load reload the page.
    force: true,
    rolldownOptions: {
      resolve: { extensions: EXTENSIONS },
      plugins: [createWorkletsPlugin()],
    },
  },
  server: { cors: false, fs: { allow: SERVED_PATHS.map(resolvePath) } },
}))
