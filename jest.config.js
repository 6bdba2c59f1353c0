const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const [dependencyPattern, ...otherPatterns] = transformIgnorePatterns;

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  // @exodus/bytes ships ES modules only, so Babel has to transform it.
  transformIgnorePatterns: [dependencyPattern.replace('(?!(', '(?!(@exodus|'), ...otherPatterns],
  // The first screen test of a run compiles every route.
  testTimeout: 180_000,
};
