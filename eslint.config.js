const { readdirSync } = require('node:fs');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Layers from the entry point downward. A layer imports only from itself and later layers. */
const LAYERS = [
  ['./src/App.tsx'],
  ['./src/bootstrap'],
  ['./src/navigation'],
  ['./src/screens'],
  ['./src/components'],
  ['./src/api', './src/stores'],
  ['./src/services'],
  ['./src/utils', './src/styles', './src/i18n'],
];

/** Declaration-only modules, which every layer may import. */
const TYPE_MODULES = {
  './src/navigation': ['./types.ts'],
  './src/api': ['./types.ts'],
};

const layerZones = LAYERS.flatMap((layer, index) =>
  LAYERS.slice(0, index)
    .flat()
    .map((upperPath) => ({ target: layer, from: upperPath, except: TYPE_MODULES[upperPath] })),
);

const screenAreaZones = readdirSync(`${__dirname}/src/screens`).map((area) => ({
  target: `./src/screens/${area}`,
  from: './src/screens',
  except: [`./${area}`],
  message: 'Move code that two screen areas use to src/components.',
}));

const productionZones = [
  { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e'] },
  {
    target: LAYERS.flat().filter((path) => path !== './src/services'),
    from: './src/services/device',
    message: 'Reach the device through useServices().',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'playwright-report', 'src/api/schema.ts']),
  expoConfig,
  {
    rules: {
      'import/order': ['error', { alphabetize: { order: 'asc' }, 'newlines-between': 'always' }],
      // tsc reports these faults; the plugin would parse every dependency to find them again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...screenAreaZones, ...productionZones] },
      ],
    },
  },
  {
    files: ['*.config.js', 'dev/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // Playwright names a fixture's callback `use`, which this rule takes for React's hook.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);
