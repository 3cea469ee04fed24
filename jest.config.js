const ESM_ONLY_PACKAGES = 'p-map|p-retry|p-timeout|is-network-error';

const nodeProject = {
  displayName: 'node',
  testMatch: ['<rootDir>/test/{functions,rules,browser}/**/*.test.js'],
  transform: {
    '\\.js$': ['babel-jest', { plugins: ['@babel/plugin-transform-modules-commonjs'] }],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_ONLY_PACKAGES})/)`],
  setupFilesAfterEnv: ['<rootDir>/test/support/nodeSetup.js'],
};

export default {
  projects: [nodeProject],
  globalSetup: '<rootDir>/test/support/globalSetup.js',
  testTimeout: 90_000,
};
