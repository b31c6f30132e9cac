const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

const devImports = {
  regex: '^(@|\\.{1,2}(/\\.\\.)*)/(dev|e2e)(/|$)',
  message: 'Only dev/, e2e/ and tests may import from dev/ or e2e/.',
};
const routeImports = {
  regex: '^(@|\\.\\.(/\\.\\.)*)/app/',
  message: 'Imports point from app/ to features/ to shared/.',
};
const featureImports = {
  regex: '^(@|\\.\\.(/\\.\\.)*)/features/',
  message: 'Imports point from app/ to features/ to shared/.',
};
const featureInternalImports = {
  regex: '^@/features/[^/]+/',
  message:
    "Import another feature through its index.ts, and this feature's files by relative path.",
};
const barrelImports = {
  regex: '^(lucide-react-native|@expo-google-fonts/poppins)$',
  allowTypeImports: true,
  message: 'Import each icon or font weight by its own path: the barrel adds megabytes.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [devImports, barrelImports, ...patterns] }],
    },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'server/', 'shared/api/generated/']),
  expoConfig,
  {
    rules: {
      // These rules parse every imported module to check what TypeScript already checks.
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // Playwright calls a fixture's callback `use`, which is not React's, and needs `{}` as a parameter.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
  restrictImports(['index.ts', 'root.tsx', 'background-steps.ts', 'app/**'], []),
  restrictImports(['features/**'], [routeImports, featureInternalImports]),
  restrictImports(['shared/**', 'config/**', 'modules/**'], [routeImports, featureImports]),
]);
