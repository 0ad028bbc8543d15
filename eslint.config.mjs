import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';
import { dependencyDirectionRule } from './dev/lint/dependency-direction.mjs';

const TEST_FILES = ['**/*.{spec,test}.{ts,tsx}'];

const REACT_AND_EXPO = {
  regex: '^(@?react|@?expo|@reduxjs/)',
  message: 'This layer also runs in Node, so it imports no React or Expo.',
};
const DEVICE_LIBRARIES = {
  regex:
    '^(expo-(crypto|document-picker|file-system|image-manipulator|image-picker|location|media-library|network|print|secure-store|sharing|sqlite)|react-native-(maps|view-shot|webview)|@react-native-firebase/.*)(/|$)',
  message: 'Only platform/native imports device libraries. Use useServices().',
};
const NODE_MODULES = {
  regex: '^node:',
  message: 'This code runs on Hermes, which has no Node modules.',
};

const WEB_BRANCH = {
  selector:
    "BinaryExpression[left.object.name='Platform'][left.property.name='OS'][right.value='web']",
  message: 'The app has no web branch. Pass a stand-in from dev/ instead.',
};
const COLOR_LITERAL = {
  selector: 'Literal[value=/^(#([0-9a-f]{3}|[0-9a-f]{6,8})$|rgba?\\()/i]',
  message: 'Colours are defined in frontend/src/theme.',
};

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

export default defineConfig(
  globalIgnores([
    '**/{dist,coverage,.expo,test-results,playwright-report}/',
    '**/*.generated.ts',
    'frontend/{android,ios}/',
    'backend/storage/',
  ]),
  eslint.configs.recommended,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    plugins: {
      standbook: { rules: { 'dependency-direction': dependencyDirectionRule } },
    },
    rules: {
      'standbook/dependency-direction': 'error',
      eqeqeq: ['error', 'always', { null: 'ignore' }],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: {
      globals: {
        __dirname: 'readonly',
        console: 'readonly',
        jest: 'readonly',
        module: 'writable',
        process: 'readonly',
        require: 'readonly',
      },
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-misused-promises': [
        'error',
        // The other checks of this option resolve the contextual type of every
        // JSX attribute and object property, which dominates the run time.
        { checksVoidReturn: { attributes: false, properties: false } },
      ],
      '@typescript-eslint/no-require-imports': [
        'error',
        { allow: ['\\.(png|ttf)$'] },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // An async function without await still turns a throw into a rejection.
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['{frontend,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['{frontend,domain}/src/**', 'frontend/app/**'],
    ignores: [...TEST_FILES, '**/testing/**'],
    rules: {
      ...restrictImports(DEVICE_LIBRARIES, NODE_MODULES),
      'no-console': 'error',
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage'],
      'no-restricted-syntax': ['error', WEB_BRANCH, COLOR_LITERAL],
    },
  },
  {
    files: ['frontend/src/theme/**'],
    rules: { 'no-restricted-syntax': ['error', WEB_BRANCH] },
  },
  {
    files: ['frontend/src/platform/native/**'],
    ignores: TEST_FILES,
    rules: restrictImports(NODE_MODULES),
  },
  {
    files: ['domain/src/**', 'frontend/src/{api,database,sync}/**'],
    ignores: [...TEST_FILES, '**/testing/**'],
    rules: restrictImports(REACT_AND_EXPO, NODE_MODULES),
  },
  {
    // Jest's matchers and mocks and supertest's response bodies are typed `any`.
    files: [...TEST_FILES, '**/jest*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-unsafe-argument': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
      '@typescript-eslint/no-unsafe-return': 'off',
      '@typescript-eslint/unbound-method': 'off',
    },
  },
);
