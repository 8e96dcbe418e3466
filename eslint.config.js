const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];
const PRODUCTION_FILES = ['index.ts', '{app,src,modules}/**/*.{ts,tsx}'];

/** A layer may import only the layers after it. */
const LAYERS = ['app', 'src/components', 'src/hooks', 'src/providers', 'src/stores', 'src/domain'];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1) })),
  { target: 'src/services', from: LAYERS.slice(0, -1) },
  { target: 'src/domain', from: ['src/services', 'src/theme', 'src/i18n'] },
  {
    target: [...LAYERS, 'src/AppRoot.tsx'],
    from: 'src/services',
    except: ['types.ts'],
    message: 'Only entry points import adapters.',
  },
  { target: LAYERS, from: 'modules', message: 'Only adapters import native modules.' },
  {
    target: ['index.ts', 'app', 'src', 'modules'],
    from: ['dev', 'tests', 'benchmarks', 'scripts'],
    message: 'Production code must work with dev/ deleted.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'test-results/']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/internal-regex': '^@/' },
    rules: {
      curly: ['error', 'multi-line'],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'i18next/no-literal-string': 'error',
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
          name,
          message: 'The app talks to the Mac only.',
        })),
        ...['window', 'document', '__DEV__'].map((name) => ({
          name,
          message: 'Hand platform differences in through Services.',
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXAttribute[name.name="style"] > JSXExpressionContainer > :function',
          message: 'NativeWind drops a function style on Android.',
        },
        {
          selector:
            'JSXOpeningElement[name.object.name="Animated"] > JSXAttribute[name.name="className"]',
          message: 'className is not applied to Animated components on every platform.',
        },
      ],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@expo|@react-native|node:|buffer$|zustand)',
              message: 'domain/ is plain TypeScript. Take platform features as interfaces.',
            },
          ],
        },
      ],
    },
  },
]);
