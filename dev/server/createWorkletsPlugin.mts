import { transformAsync } from '@babel/core'
import type { Plugin } from 'vite'

const APP_SOURCE_PATTERN = /^(?!.*\/node_modules\/).*\.tsx?$/
const LIBRARY_PATTERN =
  /\/node_modules\/react-native-(gesture-handler|reanimated|worklets)\/.*\.js$/
const WORKLET_USE_PATTERN =
  /['"]worklet['"]|react-native-(gesture-handler|reanimated|worklets)/

/** Runs the Babel plugin that Reanimated needs, as Metro does for the phones. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: [APP_SOURCE_PATTERN, LIBRARY_PATTERN],
        code: WORKLET_USE_PATTERN,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: ['jsx', 'typescript'] },
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
          ],
        })
        return result?.code ? { code: result.code, map: result.map } : null
      },
    },
  }
}
