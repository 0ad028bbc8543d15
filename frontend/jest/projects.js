const path = require('node:path');

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');

// Keeps Node's fetch, which Expo would replace with a mocked native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

// These packages publish only ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'immer',
  'react-redux',
  '@reduxjs/toolkit',
  '@exodus/bytes',
  '@gorhom',
  '@shopify/flash-list',
  'supercluster',
  'kdbush',
  'polylabel',
  'tinyqueue',
  'd3-delaunay',
  'delaunator',
  'robust-predicates',
];

const transformIgnorePatterns = [
  `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
  '/node_modules/react-native-reanimated/plugin/',
  '/node_modules/@react-native/babel-preset/',
];

function createBabelTransform(platform) {
  return {
    '\\.(mjs|[jt]sx?)$': [
      'babel-jest',
      {
        presets: ['babel-preset-expo'],
        caller: { name: 'metro', bundler: 'jest', platform },
      },
    ],
  };
}

function toTestMatch(directories, extension) {
  return directories.map(
    (directory) => `<rootDir>/${directory}/**/*.test.${extension}`,
  );
}

/** Runs `*.test.ts` in `directories` on plain Node, without React Native. */
function createNodeProject(displayName, directories) {
  return {
    displayName,
    rootDir: REPOSITORY_DIRECTORY,
    testEnvironment: 'node',
    testMatch: toTestMatch(directories, 'ts'),
    modulePathIgnorePatterns: ['<rootDir>/backend/node_modules/'],
    transform: createBabelTransform('ios'),
    transformIgnorePatterns,
  };
}

/** Runs `*.test.tsx` in `directories` under the preset of `platform`. */
function createPhoneProject(platform, directories) {
  return {
    displayName: platform,
    rootDir: REPOSITORY_DIRECTORY,
    preset: `jest-expo/${platform}`,
    testMatch: toTestMatch(directories, 'tsx'),
    modulePathIgnorePatterns: ['<rootDir>/backend/node_modules/'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: createBabelTransform(platform),
    transformIgnorePatterns,
    setupFilesAfterEnv: [path.join(__dirname, 'setupPhone.js')],
  };
}

module.exports = { createNodeProject, createPhoneProject };
