const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

/** Each layer may import only its own directories and those of later layers. */
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['context'],
  ['services'],
  ['api', 'database'],
  ['utils', 'config', 'constants'],
];
const PRODUCT_DIRECTORIES = [...LAYERS.flat(), 'adapters'];
const TEST_FILES = ['**/*.test.{ts,tsx}'];
const toPaths = (directories) => directories.map((directory) => `./${directory}`);

const layerZones = LAYERS.map((directories, index) => ({
  target: toPaths(directories),
  from: toPaths([...LAYERS.slice(0, index).flat(), 'adapters']),
  message: 'A layer may import only later layers; entry points hand adapters in.',
}));
const productZone = {
  target: [...toPaths(PRODUCT_DIRECTORIES), './index.ts'],
  from: ['./dev', './e2e', './integration', './server'],
  message: 'Product code imports neither dev tooling nor the server.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'dev/.data/', '**/*.generated.ts']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptEslint.configs.recommended],
    // tsc resolves imports; these rules would parse every dependency a second time.
    rules: {
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['index.ts', `{${PRODUCT_DIRECTORIES.join(',')}}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    settings: { 'import/resolver': { typescript: true } },
    rules: { 'import/no-restricted-paths': ['error', { zones: [...layerZones, productZone] }] },
  },
  {
    // No React here: `useServer` and its like are test fixtures.
    files: ['server/**', 'integration/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
  {
    files: ['{services,api,database}/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|react-native|expo)(-|/|$)',
              message: 'Services also run in the background task and in Node, without React.',
            },
          ],
        },
      ],
    },
  },
]);
