const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { readdirSync } = require('node:fs');
const path = require('node:path');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'dev/testing/**', 'e2e/**'];
const FEATURES = readdirSync(path.join(__dirname, 'mobile/src/features'));
const SHARED_DIRECTORIES = [
  'api',
  'components',
  'hooks',
  'i18n',
  'lib',
  'quran',
  'services',
  'storage',
  'theme',
];

const IMPORT_ZONES = [
  { target: './mobile', from: './dev', message: 'The app never imports dev/.' },
  {
    target: './mobile/src/features',
    from: './mobile/src/app',
    message: 'Features never import routes.',
  },
  {
    target: SHARED_DIRECTORIES.map((name) => `./mobile/src/${name}`),
    from: ['./mobile/src/features', './mobile/src/app'],
    message: 'Shared code never imports features or routes.',
  },
  ...FEATURES.map((feature) => ({
    target: [
      './mobile/src/app',
      ...FEATURES.filter((name) => name !== feature).map((name) => `./mobile/src/features/${name}`),
    ],
    from: `./mobile/src/features/${feature}`,
    except: ['./index.ts'],
    message: 'Import a feature through its index.ts.',
  })),
];

const RESTRICTED_SYNTAX = [
  {
    selector: 'Property[key.name=/^(margin|padding|border)(Top|Bottom)?(Left|Right)/]',
    message: 'Use start and end, which mirror in right-to-left layouts.',
  },
  {
    selector:
      'JSXAttribute[name.name=/^(label|title|subtitle|message|description|placeholder|aria-label|accessibilityLabel|accessibilityHint)$/] > Literal',
    message: 'User text and accessibility labels come from the locale files.',
  },
  {
    selector:
      'JSXOpeningElement[name.name=/^(View|Row|Column|Card)$/]:has(JSXAttribute[name.name="accessible"]):not(:has(JSXAttribute[name.name=/^(aria-label|role)$/]))',
    message: 'An accessible group needs a role or an aria-label.',
  },
  {
    selector:
      'JSXOpeningElement[name.name="Image"]:not(:has(JSXAttribute[name.name=/^(alt|aria-hidden)$/]))',
    message: 'An image needs alt or aria-hidden.',
  },
];

module.exports = defineConfig([
  {
    ignores: [
      '**/dist/',
      '**/.expo/',
      'corpus/build/',
      'server/',
      'mobile/src/api/generated/',
      'mobile/{ios,android}/',
    ],
  },
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: path.join(__dirname, 'mobile/tsconfig.json') } },
    },
    rules: {
      // tsc checks these.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          'newlines-between': 'always',
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-empty': 'error',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      // Metro evaluates a required module on first use, which keeps editions and locales lazy.
      '@typescript-eslint/no-require-imports': 'off',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { varsIgnorePattern: '^_', argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX],
    },
  },
  {
    files: ['mobile/src/features/**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Pressable', 'TouchableOpacity', 'Switch', 'Button', 'Modal', 'Alert'],
          message:
            'Use the design system: its controls require a role and follow the layout direction.',
        },
      ],
    },
  },
]);
