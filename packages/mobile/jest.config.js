// Runs every test twice: once with the iOS modules, once with the Android ones.
const path = require('node:path');

/** Dependencies that are published as ES modules, JSX or Flow. */
const UNTRANSPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@sayem314',
  'flatbush',
  'flatqueue',
  'lucide-react-native',
  'standard-navigation',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    testMatch: ['<rootDir>/{,src/**/}*.test.{ts,tsx}'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    transform: {
      // An explicit configFile also applies to files outside this package.
      '^.+\\.(js|mjs|ts|tsx)$': [
        'babel-jest',
        { configFile: path.join(__dirname, 'babel.config.js') },
      ],
    },
    transformIgnorePatterns: [
      `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The default leaves one core idle, which is half of a small CI machine.
  maxWorkers: '100%',
  // The first test of a file also waits for Babel to compile React Native.
  testTimeout: 60_000,
};
