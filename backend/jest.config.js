const { dependencies } = require('../domain/package.json');

module.exports = {
  testEnvironment: 'node',
  roots: ['src', 'test'],
  testMatch: ['**/*.spec.ts'],
  testTimeout: 60_000,
  transform: { '\\.ts$': '@swc/jest' },
  // domain/ runs as source, against this package's dependencies.
  moduleNameMapper: {
    '^@standbook/domain$': '<rootDir>/../domain/src',
    '^@standbook/domain/(.*)$': '<rootDir>/../domain/$1',
    '^dayjs/(.*)$': '<rootDir>/node_modules/dayjs/$1',
    ...Object.fromEntries(
      Object.keys(dependencies).map((name) => [
        `^${name}$`,
        require.resolve(name),
      ]),
    ),
  },
};
