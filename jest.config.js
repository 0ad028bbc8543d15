const {
  createNodeProject,
  createPhoneProject,
} = require('./frontend/jest/projects');

const PHONE_TEST_DIRECTORIES = [
  'frontend',
  'dev',
  'tests/screens',
  'tests/phone-entry',
];

module.exports = {
  testTimeout: 60_000,
  projects: [
    '<rootDir>/domain',
    createNodeProject('frontend', ['frontend']),
    createNodeProject('dev', ['dev']),
    createNodeProject('contract', ['tests/contract']),
    createNodeProject('sync', ['tests/sync']),
    createNodeProject('native-config', ['tests/native-config']),
    createPhoneProject('ios', PHONE_TEST_DIRECTORIES),
    createPhoneProject('android', PHONE_TEST_DIRECTORIES),
  ],
};
