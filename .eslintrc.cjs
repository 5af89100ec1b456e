module.exports = {
  root: true,
  extends: '@react-native',
  env: { es2022: true },
  ignorePatterns: ['dist/', 'app/android/', 'app/ios/', 'test-results/'],
  rules: {
    curly: ['error', 'multi-line'],
    'no-void': ['error', { allowAsStatement: true }],
    'react/react-in-jsx-scope': 'off',
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
  },
  overrides: [
    {
      files: ['*.mjs', '*.cjs'],
      env: { node: true },
      parserOptions: { ecmaVersion: 'latest' },
    },
    {
      files: ['{app,domain,server}/**/*.{ts,tsx}'],
      excludedFiles: '*.test.*',
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      // An entity and the type of its rows share one name.
      files: ['*.ts', '*.tsx'],
      rules: { 'no-redeclare': 'off' },
    },
  ],
};
