import js from '@eslint/js'
import { defineConfig, globalIgnores } from 'eslint/config'
import prettier from 'eslint-config-prettier'
import { importX } from 'eslint-plugin-import-x'
import jest from 'eslint-plugin-jest'
import reactHooks from 'eslint-plugin-react-hooks'
import globals from 'globals'
import tseslint from 'typescript-eslint'
import { HERMES_RULES } from './eslint/hermesRules.mjs'
import {
  DEVICE_IMPORT_PATTERNS,
  IMPORT_ZONES,
} from './eslint/importBoundaries.mjs'

const JEST_FILES = ['**/*.test.{ts,tsx}']
const TEST_FILES = [...JEST_FILES, '**/*.spec.ts']
const APP_FILES = ['index.js', 'App.tsx', 'src/**/*.{ts,tsx}']

export default defineConfig(
  globalIgnores(['android', 'build', 'ios', 'server', 'src/api/generated']),
  js.configs.recommended,
  importX.flatConfigs.typescript,
  {
    rules: {
      eqeqeq: 'error',
      'import-x/no-duplicates': 'error',
      'import-x/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          // A native mock must be registered before the service that loads it.
          pathGroups: [
            { pattern: '@dev/**', group: 'internal', position: 'before' },
          ],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: {
      globals: globals.node,
      parser: tseslint.parser,
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: {
        project: ['./tsconfig.json', './tsconfig.tools.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['App.tsx', '{src,dev}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      ...HERMES_RULES,
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      // A log line could contain typed text.
      'no-console': 'error',
    },
  },
  {
    files: APP_FILES,
    ignores: [...TEST_FILES, 'index.js', 'src/services/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: DEVICE_IMPORT_PATTERNS }],
    },
  },
  { files: TEST_FILES, extends: [tseslint.configs.recommended] },
  { files: JEST_FILES, extends: [jest.configs['flat/recommended']] },
  prettier
)
