// Metro does not tree-shake, so a barrel import adds the whole package to the bundle.
const BARREL_IMPORTS = [
  {
    name: 'lucide-react-native',
    message: 'Import lucide-react-native/icons/<name>.',
    allowTypeImports: true,
  },
  {
    name: 'react-native-gifted-charts',
    message: 'Import react-native-gifted-charts/dist/BarChart.',
  },
];

const NON_RELEASE_MODULES = [
  '**/dev/**',
  '**/test/**',
  '**/server/**',
  'react-dom',
  'react-native-web',
];
const UI_MODULES = [
  '**/screens/**',
  '**/components/**',
  '**/navigation/**',
  '**/hooks/**',
  '**/context/**',
];
// A service's implementation is the file whose name starts with `create` or `Native`.
const SERVICE_IMPLEMENTATIONS = [
  '**/services/**/create*',
  '**/services/**/Native*',
];

function restrictImports(files, forbiddenModules) {
  return {
    files,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: BARREL_IMPORTS,
          patterns: [
            {
              group: [...NON_RELEASE_MODULES, ...forbiddenModules],
              message:
                'Imports go one way: screens -> redux -> domain and service interfaces.',
            },
          ],
        },
      ],
    },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['@typescript-eslint'],
  env: { es2022: true },
  ignorePatterns: [
    '/out/',
    '/coverage/',
    '/test-results/',
    '/ios/',
    '/vendor/',
  ],
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['*.js', '*.mjs'],
      env: { node: true },
    },
    {
      files: ['src/**', 'index.js'],
      rules: {
        'no-restricted-globals': [
          'error',
          'document',
          'window',
          'localStorage',
        ],
      },
    },
    restrictImports(['index.js'], []),
    restrictImports(['src/**'], SERVICE_IMPLEMENTATIONS),
    restrictImports(
      ['src/{components,hooks,context}/**'],
      [...SERVICE_IMPLEMENTATIONS, '**/screens/**'],
    ),
    restrictImports(
      ['src/redux/**'],
      [...SERVICE_IMPLEMENTATIONS, ...UI_MODULES, 'react-native'],
    ),
    restrictImports(['src/services/**'], [...UI_MODULES, '**/redux/**']),
    restrictImports(
      ['src/{domain,types,utils}/**'],
      [
        ...UI_MODULES,
        '**/redux/**',
        '**/services/**',
        'react',
        'react-native',
        'react-redux',
        '@reduxjs/*',
      ],
    ),
  ],
};
