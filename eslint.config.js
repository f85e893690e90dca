const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

// Each layer of the app may import only those after it.
const appLayers = ['app', 'components', 'hooks', 'contexts', 'stores', 'services', 'utils', 'constants'];
const layerZones = appLayers.slice(1).map((layer, index) => ({
  target: `./mobile/${layer}`,
  from: appLayers.slice(0, index + 1).map((higher) => `./mobile/${higher}`),
}));
const workspaceZones = [
  { target: './domain', from: ['./server', './mobile', './dev', './test'] },
  { target: './server', from: ['./mobile', './dev', './test'] },
  { target: './mobile', from: ['./server', './dev', './test'] },
];
const tests = ['**/*.test.{ts,tsx}', 'test/**'];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '**/expo-env.d.ts', 'mobile/ios/', 'mobile/android/'] },
  expo,
  {
    settings: {
      'import/resolver': { typescript: { project: `${__dirname}/mobile/tsconfig.json` } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': ['error', { groups: ['builtin', 'external', 'internal', 'parent', 'sibling'] }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: [...workspaceZones, ...layerZones] }],
    },
  },
  {
    files: ['domain/**'],
    ignores: tests,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(?!\\.|zod|dayjs)', message: 'domain does no I/O.' }] },
      ],
    },
  },
  {
    files: ['{domain,mobile}/**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "Literal[value=/[a-z]'[a-z]/], TemplateElement[value.raw=/[a-z]'[a-z]/]",
          message: 'Words on screen take a curly apostrophe: ’',
        },
      ],
    },
  },
  { files: ['server/**', 'test/**', 'dev/server/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
