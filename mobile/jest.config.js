const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// These ship only as ES modules for React Native, so Babel has to translate them too.
const ES_MODULES = '@noble|@scure|lucide-react-native|diff|uuid';

function projectFor(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, options] = transform['\\.[jt]sx?$'];
  const babel = [transformer, { ...options, presets: ['babel-preset-expo'] }];
  // Jest cannot run `import()`, with which the planner's route loads it.
  const withImportAsRequire = [
    transformer,
    { ...babel[1], plugins: ['@babel/plugin-transform-dynamic-import'] },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/support/nativeModules.js',
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
    },
    transform: { 'planner\\.tsx$': withImportAsRequire, '\\.[jt]sx?$': babel, '\\.mjs$': babel },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULES}|`),
    ),
  };
}

module.exports = { projects: ['ios', 'android'].map(projectFor), testTimeout: 60_000 };
