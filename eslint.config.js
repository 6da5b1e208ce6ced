const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Directories of src/, top to bottom. Each imports only those after it. */
const LAYERS = [
  'app',
  'features',
  'components',
  'ui',
  'state',
  'playback',
  'audio',
  'storage',
  'services',
  'domain',
];
const FIRST_LAYER_WITHOUT_REACT = 'playback';

const DEVICE_LIBRARY_PATTERN = {
  regex: '^(expo-(?!(router|image|font)($|/))|react-native-audio-api)',
  allowTypeImports: true,
  message: 'Only src/platform imports device libraries.',
};
const REACT_PATTERN = {
  regex: '^(react($|/|-)|expo-|zustand$|@tanstack/react-query)',
  allowTypeImports: true,
  message: `src/${FIRST_LAYER_WITHOUT_REACT} and the layers below it import no React.`,
};

/** Returns a zone that lets `directory` import only itself and `allowedDirectories` from src/. */
function createSourceZone(directory, allowedDirectories) {
  return {
    target: `./src/${directory}`,
    from: './src',
    except: [directory, ...allowedDirectories].map((name) => `./${name}`),
  };
}

function listLayersFrom(layer) {
  return LAYERS.slice(LAYERS.indexOf(layer));
}

const featureNames = require('node:fs').readdirSync(`${__dirname}/src/features`);

const importZones = [
  ...LAYERS.slice(0, -1).map((layer) =>
    createSourceZone(layer, [...listLayersFrom(layer).slice(1), 'ads']),
  ),
  createSourceZone('domain', []),
  createSourceZone('ads', ['domain']),
  createSourceZone('platform', ['services', 'ads', 'domain']),
  ...featureNames.map((name) => ({
    target: `./src/features/${name}`,
    from: './src/features',
    except: [`./${name}`],
  })),
  { target: './src/registerApp.tsx', from: './src/platform' },
  { target: ['./src', './modules', './index.tsx'], from: ['./dev', './test', './scripts'] },
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'src/storage/migrations/']),
  expoConfig,
  {
    rules: {
      'no-nested-ternary': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      // TypeScript checks these, and the rules parse every imported package to repeat the check.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', '*.config.ts'],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/platform/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: [DEVICE_LIBRARY_PATTERN] }],
    },
  },
  {
    files: listLayersFrom(FIRST_LAYER_WITHOUT_REACT).map((layer) => `src/${layer}/**/*.ts`),
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [DEVICE_LIBRARY_PATTERN, REACT_PATTERN] },
      ],
    },
  },
]);
