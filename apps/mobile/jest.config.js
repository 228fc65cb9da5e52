/** Packages that are published only as ES modules, or as source. */
const UNCOMPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@formatjs',
  '@lingui',
  '@messageformat',
  '@noble',
  '@shopify',
  'kysely',
  'lucide-react-native',
  'uuid',
];

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const babel = preset.transform['\\.[jt]sx?$'];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/testing'],
    testMatch: ['**/*.native-test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/testing/install-fakes.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transform: { '\\.mjs$': babel, '\\.po$': '<rootDir>/testing/po-transformer.js' },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED.join('|')})`,
      // React's own build is plain CommonJS, and the largest file by far.
      '/Libraries/Renderer/implementations/',
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

module.exports = {
  projects: [project('android'), project('ios')],
  maxWorkers: 2,
  testTimeout: 60_000,
};
