module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['server/', 'dist/', 'src/services/generated/', '*.generated.*', 'playwright-report/'],
  parserOptions: { ecmaVersion: 'latest' },
  rules: {
    // `void promise` marks a promise that is deliberately not awaited.
    'no-void': 'off',
    // Styles that depend on theme colours or safe-area insets are computed inline.
    'react-native/no-inline-styles': 'off',
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
  },
  overrides: [
    { files: ['*.mts'], parser: '@typescript-eslint/parser', rules: { 'no-undef': 'off' } },
    {
      files: ['src/**', 'index.js'],
      excludedFiles: ['*.test.ts', '*.test.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        'no-restricted-globals': ['error', '__DEV__'],
        'no-restricted-imports': [
          'error',
          {
            paths: [
              { name: 'react-native', importNames: ['Alert'], message: 'Use useConfirm or Dialog.' },
              { name: 'lucide-react-native', message: 'Import icons singly: lucide-react-native/icons/<name>.' },
            ],
            patterns: [
              { group: ['**/dev/**', '**/test/**', '**/server/**'], message: 'src/ must not import from there.' },
            ],
          },
        ],
      },
    },
    {
      files: ['dev/**', 'e2e/**', 'scripts/**', 'test/**', '*.config.*'],
      env: { node: true, browser: true, es2022: true },
    },
    { files: ['test/**'], env: { jest: true } },
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    // A Playwright fixture's `use` callback is not a React hook.
    { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  ],
};
