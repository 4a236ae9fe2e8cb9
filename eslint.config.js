import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', 'frontend/test/**'];
const DEV_IMPORTS = {
  regex: '(^|/)dev/|^@shelfgrade/dev-',
  message: 'Shipped code must not import from dev/.',
};
const FRONTEND_IMPORTS = {
  regex: '/frontend(/|$)',
  message: 'Only dev/ may import from frontend/.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'backend/deploy/', 'output/', '**/expo-env.d.ts']),
  {
    files: ['frontend/**/*.{ts,tsx}', 'dev/app/**/*.{ts,tsx}'],
    extends: [expoConfig],
    // The type checker covers these rules, and they parse every imported package.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  typescriptEslint.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      curly: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['frontend/**/*.js', 'dev/app/*.js', 'frontend/**/*.test.{ts,tsx}'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  restrictImports(
    ['core/**'],
    [
      DEV_IMPORTS,
      FRONTEND_IMPORTS,
      {
        regex: '/backend(/|$)|^(node:|react|expo|firebase)',
        message: 'core/ is pure logic: no I/O, React or Firebase.',
      },
    ],
  ),
  restrictImports(['backend/**'], [DEV_IMPORTS, FRONTEND_IMPORTS]),
  restrictImports(
    ['frontend/**'],
    [
      DEV_IMPORTS,
      {
        regex: '^@shelfgrade/backend/src/api/router$',
        allowTypeImports: true,
        message: 'frontend/ may import the router as a type only.',
      },
      {
        regex: '/backend(?!/src/api/router$)(/|$)',
        message: 'frontend/ imports only the router type from backend/.',
      },
    ],
  ),
);
