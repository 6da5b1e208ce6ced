const { availableParallelism } = require('node:os');

/** Packages that ship untranspiled JSX, Flow or ES modules. */
const TRANSFORMED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'fast-check',
  'pure-rand',
  'immer',
];

/** These match a prefix above but ship CommonJS, so Babel can skip them. */
const PREBUILT_DIRECTORIES = ['expo-router/build', 'react-native-svg/lib/commonjs'];

/** Passed to each module as arguments, because reading a global in Jest's sandbox is slow. */
const sandboxInjectedGlobals = ['Array', 'Error', 'Map', 'Math', 'Number', 'Object', 'Set'];

/** Returns the project that renders the `.test.tsx` files as `platform`. */
function createPlatformProject(platform) {
  // With the preset's caller, which names no engine, Babel would compile to slower legacy syntax.
  const caller = { name: 'metro', bundler: 'jest', platform, engine: 'hermes' };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.tsx'],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { '\\.[jt]sx?$': ['babel-jest', { caller }], '\\.mjs$': ['babel-jest', { caller }] },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`,
      `/node_modules/(${PREBUILT_DIRECTORIES.join('|')})/`,
    ],
    setupFilesAfterEnv: [
      '<rootDir>/test/support/screens/setUpLibraries.ts',
      '<rootDir>/test/support/screens/consoleGuard.ts',
    ],
    sandboxInjectedGlobals,
  };
}

module.exports = {
  // With a cold cache, the first screen test transforms every route.
  testTimeout: 180_000,
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: [
    { displayName: 'node', testMatch: ['<rootDir>/test/**/*.test.ts'], sandboxInjectedGlobals },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
