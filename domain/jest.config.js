module.exports = {
  displayName: 'domain',
  testEnvironment: 'node',
  transform: {
    '\\.ts$': ['babel-jest', { presets: ['babel-preset-expo'] }],
  },
};
