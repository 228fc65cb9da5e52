import js from '@eslint/js';
import expo from 'eslint-plugin-expo';
import lingui from 'eslint-plugin-lingui';
import node from 'eslint-plugin-n';
import hooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.{test,spec,native-test}.*', 'tests/**', 'apps/mobile/testing/**'];
const SOURCE = [
  '{packages,apps}/*/src/**/*.{ts,tsx}',
  'apps/mobile/scripts/*.mts',
  'bench/**/*.ts',
];
const SCREENS = [
  'apps/mobile/src/{app,features,ui}/**/*.{ts,tsx}',
  'apps/office/src/**/*.{ts,tsx}',
];

export default defineConfig(
  globalIgnores([
    '**/dist*/',
    '**/.expo/',
    '.toolchain/',
    'test-results/',
    'apps/mobile/{android,ios}/',
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  { files: ['**/*.{js,cjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['launcher/*.js'],
    ignores: TESTS,
    plugins: { n: node },
    settings: { n: { version: '>=20.12' } },
    rules: {
      'n/no-unsupported-features/es-syntax': 'error',
      'n/no-unsupported-features/node-builtins': 'error',
    },
  },
  {
    files: ['apps/mobile/*.js', 'apps/mobile/testing/**', '**/*.native-test.*'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: SOURCE,
    ignores: TESTS,
    extends: [typescript.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', 'apps/*/tsconfig*.json', 'apps/mobile/scripts/tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-invalid-void-type': 'off',
    },
  },
  {
    files: ['apps/{mobile,office}/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [hooks.configs.flat.recommended],
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: { expo },
    rules: { 'expo/no-env-var-destructuring': 'error', 'expo/no-dynamic-env-var': 'error' },
  },
  {
    files: SCREENS,
    ignores: TESTS,
    extends: [lingui.configs['flat/recommended']],
    rules: {
      'lingui/no-expression-in-message': 'off',
      'lingui/no-unlocalized-strings': [
        'error',
        {
          // Codes, routes, colours and units have no space and no capital. The last is a date's pattern.
          ignore: [
            '^[^A-Z\\s]\\S*$',
            '^[^A-Za-z]*(kg|t|ha)?[^A-Za-z]*$',
            '^(Inter_|rgba\\()',
            '^[dDMY\\s]+$',
          ],
          ignoreFunctions: ['Error', 'StyleSheet.create', '*.format'],
          ignoreNames: ['flex', 'fontFamily', 'valueFormat'],
        },
      ],
    },
  },
);
