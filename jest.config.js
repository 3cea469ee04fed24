import expoPreset from 'jest-expo/jest-preset.js';

const ESM_PACKAGES = 'p-map|p-retry|p-timeout|is-network-error|stemmer';
const PHONE_PACKAGES = `${ESM_PACKAGES}|firebase|@firebase|@reduxjs|immer|react-redux`;
const SCRIPT_PATTERN = '\\.[jt]sx?$';

const nodeProject = {
  displayName: 'node',
  testMatch: ['<rootDir>/test/{functions,rules,browser,tools}/**/*.test.js'],
  transform: {
    '\\.js$': ['babel-jest', { plugins: ['@babel/plugin-transform-modules-commonjs'] }],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES})/)`],
  setupFilesAfterEnv: ['<rootDir>/test/support/nodeSetup.js'],
};

function definePhoneProject(platform) {
  const [, babelOptions] = expoPreset.transform[SCRIPT_PATTERN];
  const transformer = [
    'babel-jest',
    { ...babelOptions, caller: { name: 'metro', bundler: 'metro', platform } },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment: '<rootDir>/test/support/phone/environment.cjs',
    testMatch: ['<rootDir>/test/{app,acceptance}/**/*.test.js'],
    transform: { [SCRIPT_PATTERN]: transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${PHONE_PACKAGES}|`),
    ),
    setupFilesAfterEnv: ['<rootDir>/test/support/phone/setup.js'],
  };
}

export default {
  projects: [nodeProject, definePhoneProject('ios'), definePhoneProject('android')],
  testTimeout: 120_000,
};
