const message = 'Hermes, which runs this code on phones, does not have it.';

module.exports = {
  root: true,
  extends: '@react-native',
  env: { es2022: true },
  parserOptions: { requireConfigFile: false },
  ignorePatterns: ['dist/', 'app/android/', 'app/ios/', 'test-results/'],
  rules: {
    curly: 'off',
    'no-void': ['error', { allowAsStatement: true }],
    'react-hooks/exhaustive-deps': ['error', { additionalHooks: '^useRows$' }],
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
      files: ['{app,domain}/**/*.{ts,tsx}'],
      excludedFiles: ['*.test.*', '*.web.*'],
      rules: {
        'no-restricted-globals': [
          'error',
          ...[
            'Buffer',
            'crypto',
            'document',
            'localStorage',
            'structuredClone',
            'TextDecoder',
          ].map(name => ({ name, message })),
        ],
        'no-restricted-syntax': [
          'error',
          ...[
            'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
            'MemberExpression[object.name="AbortSignal"]',
            'MemberExpression[property.name="throwIfAborted"]',
            'Property[key.name=/^(notation|signDisplay)$/]',
            'ImportDeclaration[source.value="uuid"] ImportSpecifier[imported.name=/^v[1467]$/]',
          ].map(selector => ({ selector, message })),
        ],
      },
    },
    {
      // An entity and the type of its rows share one name.
      files: ['*.ts', '*.tsx'],
      rules: { 'no-redeclare': 'off' },
    },
  ],
};
