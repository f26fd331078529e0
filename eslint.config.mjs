import { readdirSync } from 'node:fs';

import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import typescript from 'typescript-eslint';

const TESTS = ['**/test/**', 'e2e/**', '*.config.ts'];

/** Each folder may import only from those that its list does not name. */
const forbid = (base, rules) =>
  Object.entries(rules).flatMap(([target, others]) =>
    others.map((from) => ({ target: `${base}/${target}`, from: `${base}/${from}` })),
  );

const appLayers = forbid('mobile', {
  components: ['screens', 'navigation', 'stores', 'services'],
  hooks: ['screens', 'navigation', 'components'],
  stores: ['screens', 'navigation', 'components', 'hooks'],
  services: ['screens', 'navigation', 'components', 'hooks', 'stores'],
  utils: ['screens', 'navigation', 'components', 'hooks', 'stores', 'services'],
  screens: ['stores', 'services'],
});
// Components take props and fetch nothing; only the ticking clock is theirs to read.
const componentHooks = { target: 'mobile/components', from: 'mobile/hooks', except: ['./core/useClock.ts'] };

/** The server's floors, lowest first. Each imports only from those below it, types included. */
const serverFloors = ['platform', 'purchase', 'features', 'documents', 'app'];
const serverLayers = forbid(
  'server/src',
  Object.fromEntries(serverFloors.map((floor, index) => [floor, serverFloors.slice(index + 1)])),
);
const unplaced = readdirSync(new URL('server/src', import.meta.url)).find((name) => !serverFloors.includes(name));
if (unplaced) throw new Error(`Move server/src/${unplaced} onto one of the floors: ${serverFloors.join(', ')}.`);

export default defineConfig(
  globalIgnores(['dist', '.cache', '**/.expo', 'mobile/android', 'mobile/ios', 'data', 'demo-data', 'test-results']),
  expo,
  {
    settings: {
      // Otherwise the search for cycles parses every package that is imported.
      'import/ignore': ['node_modules', '\\.json$'],
      'import/resolver': {
        typescript: { project: ['tsconfig.json', 'mobile/tsconfig.json'], noWarnOnMultipleProjects: true },
      },
    },
    languageOptions: { globals: { __dirname: 'readonly' } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...appLayers, componentHooks, ...serverLayers] }],
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [
            { pattern: '@tender/*', group: 'external' },
            { pattern: '@/**', group: 'internal' },
          ],
          distinctGroup: false,
        },
      ],
      // The compiler checks these better.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parser: typescript.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-unnecessary-type-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
    },
  },
  // The rule maps all that a file imports anew for each file that nothing imports, as every test is.
  { ignores: TESTS, rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] } },
  {
    files: ['server/src/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ImportExpression:not([source.value=/^\\./])',
          message:
            'In the bundle, a late import of a CommonJS package gives only `default`. Import the package at the top of a module of ours, and load that late.',
        },
      ],
    },
  },
  // A jest mock's factory cannot use imports.
  { files: ['mobile/test/support/device.ts'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
);
