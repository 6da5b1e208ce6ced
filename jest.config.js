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

/** Returns the project that renders the `.test.tsx` files as `platform`. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.tsx'],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`],
  };
}

module.exports = {
  // With a cold cache, the first screen test transforms every route.
  testTimeout: 180_000,
  projects: [
    { displayName: 'node', testMatch: ['<rootDir>/test/**/*.test.ts'] },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
