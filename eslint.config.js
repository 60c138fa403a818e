const expoConfig = require('eslint-config-expo/flat')
const { defineConfig } = require('eslint/config')

const TEST_FILES = ['**/*.test.{ts,tsx}', 'testing/**', 'e2e/**']
const SHIPPED_PATHS = [
  'App.tsx',
  'index.ts',
  'navigation',
  'screens',
  'components',
  'lib',
  'functions/src',
]

/** Each layer, and the paths that it must not import. */
const FORBIDDEN_IMPORTS = {
  'lib/domain': [
    'lib/database',
    'lib/commands',
    'lib/hooks',
    'lib/sync',
    'lib/firebase',
    'lib/device',
    'lib/i18n',
  ],
  'lib/database': ['lib/commands', 'lib/hooks', 'lib/sync', 'lib/firebase'],
  'lib/commands': ['lib/hooks', 'lib/sync', 'lib/firebase'],
  'lib/sync': ['lib/hooks', 'lib/commands'],
  lib: ['screens', 'navigation'],
  components: ['screens'],
}

const zones = Object.entries(FORBIDDEN_IMPORTS).map(([target, from]) => ({ target, from }))
zones.push({ target: SHIPPED_PATHS, from: ['dev', 'testing', 'bench', 'e2e'] })

const NATIVE_STORAGE_IMPORTS = ['firebase/*', '@react-native-async-storage/*']

module.exports = defineConfig([
  {
    ignores: [
      '**/dist',
      '**/.expo',
      'functions/build',
      'android',
      'ios',
      'screenshots',
      'test-results',
    ],
  },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-namespace': 'error',
      'import/no-restricted-paths': ['error', { zones }],
    },
  },
  {
    files: ['screens/**', 'components/**'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: NATIVE_STORAGE_IMPORTS, message: 'Use a hook from lib/hooks.' },
            {
              group: ['**/lib/database/**'],
              allowTypeImports: true,
              message: 'Use a hook from lib/hooks.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['lib/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', 'expo*', ...NATIVE_STORAGE_IMPORTS] },
      ],
    },
  },
])
