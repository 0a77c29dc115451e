const untranspiledPackages = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@rnmapbox',
  '@gorhom',
  '@shopify/flash-list',
  '@?expo',
  'toastify-react-native',
  'rn-swipe-button',
];

module.exports = {
  preset: 'jest-expo',
  // Resolves Reanimated's worklets to their JavaScript implementation.
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: ['**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: [
    '/node_modules/',
    '<rootDir>/server/',
    '<rootDir>/integration/',
    '<rootDir>/e2e/',
  ],
  modulePathIgnorePatterns: ['<rootDir>/server/'],
  transformIgnorePatterns: [`/node_modules/(?!(${untranspiledPackages.join('|')}))`],
};
