import js from '@eslint/js'
import reactHooks from 'eslint-plugin-react-hooks'
import globals from 'globals'
import tseslint from 'typescript-eslint'

// A layer may import the layers after it, never those before it.
const LAYERS = [
  ['platform'],
  ['screens'],
  ['features'],
  ['components'],
  ['services'],
  ['navigation', 'i18n', 'types', 'utils'],
]

function restrictImports(files, higherLayers) {
  const patterns = [
    {
      regex: '^(\\.\\.?/)+(dev|test|bench)/',
      message: 'Stand-ins are passed in by an entry point, never imported.',
    },
    ...higherLayers.map((layer) => ({
      regex: `^(@/|\\./src/|(\\.\\./)+)${layer}/`,
      message: `src/${layer} is a higher layer than this file.`,
    })),
  ]
  return {
    files,
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  }
}

export default [
  { ignores: ['**/build/', 'ios/', 'android/', 'test-results/', '.dev-*/'] },
  js.configs.recommended,
  ...tseslint.configs.recommended,
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
    ...reactHooks.configs.flat.recommended,
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  restrictImports(['App.tsx'], ['platform']),
  ...LAYERS.map((directories, index) =>
    restrictImports(
      directories.map((directory) => `src/${directory}/**/*.{ts,tsx}`),
      LAYERS.slice(0, index).flat()
    )
  ),
]
