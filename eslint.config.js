const { defineConfig, globalIgnores } = require('eslint/config')
const expoConfig = require('eslint-config-expo/flat')
const typescriptEslint = require('typescript-eslint')

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}']

const HERMES_MESSAGE = 'Hermes does not implement this API.'
const UNSUPPORTED_INTL_MEMBERS = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
]
const UNSUPPORTED_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...UNSUPPORTED_INTL_MEMBERS.map((property) => ({ object: 'Intl', property })),
]

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', '{,dev/}{ios,android}', 'dev/public']),
  expoConfig,
  {
    // TypeScript performs these checks, and the rules parse every imported package again.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    // The rule protects Metro's inlining of variables; this file runs in Node.
    files: ['app.config.ts'],
    rules: { 'expo/no-dynamic-env-var': 'off' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.strict],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      curly: ['error', 'multi-line'],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', { name: 'crypto', message: HERMES_MESSAGE }, 'Buffer'],
      'no-restricted-properties': [
        'error',
        ...UNSUPPORTED_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        ...['lucide-react-native', '@expo-google-fonts/prompt', 'libphonenumber-js'].map(
          (name) => ({
            name,
            allowTypeImports: true,
            message: 'Import a subpath; the package root inflates the bundle.',
          }),
        ),
      ],
    },
  },
])
