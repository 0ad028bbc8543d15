import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { EXPO_CLI_PATH, getRepositoryPath } from '../repository-paths';

const PLATFORMS = ['android', 'ios'] as const;
const OUTPUT_DIRECTORY = getRepositoryPath('frontend', 'dist');
/** These bundles are only inspected; a native build makes the ones that ship. */
const EXAMPLE_API_URL = 'https://standbook.example.com';
const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;
const PHONE_ENTRY_SOURCE = '/frontend/index.tsx';
const DEVELOPMENT_SOURCE =
  /^\/(dev|tests)\/|^\/(domain|frontend)\/src\/.*\/?testing\/|\/node_modules\/(@standbook\/dev|react-native-web)\//;

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

function readOutputFile(name: string): Buffer {
  return readFileSync(path.join(OUTPUT_DIRECTORY, name));
}

function readOutputJson<Content>(name: string): Content {
  return JSON.parse(readOutputFile(name).toString()) as Content;
}

function exportBundles(): void {
  execFileSync(
    process.execPath,
    [EXPO_CLI_PATH, 'export', '--source-maps', ...process.argv.slice(2)],
    {
      cwd: getRepositoryPath('frontend'),
      env: {
        EXPO_PUBLIC_API_URL: EXAMPLE_API_URL,
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

function verifyBundle(bundleName: string): void {
  const bundle = readOutputFile(bundleName);
  if (bundle.readBigUInt64LE() !== HERMES_MAGIC_NUMBER) {
    throw new Error(`${bundleName} is not Hermes bytecode.`);
  }
  const { sources } = readOutputJson<{ sources: string[] }>(
    `${bundleName}.map`,
  );
  // Also proves that the paths have the form that DEVELOPMENT_SOURCE expects.
  if (!sources.includes(PHONE_ENTRY_SOURCE)) {
    throw new Error(`${bundleName} does not contain ${PHONE_ENTRY_SOURCE}.`);
  }
  const forbiddenSources = sources.filter((source) =>
    DEVELOPMENT_SOURCE.test(source),
  );
  if (forbiddenSources.length > 0) {
    throw new Error(`${bundleName} contains ${forbiddenSources.join(', ')}.`);
  }
  const megabytes = (bundle.length / 1e6).toFixed(1);
  console.log(
    `${bundleName}: ${megabytes} MB, ${sources.length} modules, none from dev/`,
  );
}

exportBundles();
const { fileMetadata } = readOutputJson<ExportMetadata>('metadata.json');
for (const platform of PLATFORMS) {
  verifyBundle(fileMetadata[platform].bundle);
}
