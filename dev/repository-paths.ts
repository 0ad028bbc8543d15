import path from 'node:path';

/** Returns the absolute path of `segments` below the repository's root. */
export function getRepositoryPath(...segments: string[]): string {
  return path.resolve(__dirname, '..', ...segments);
}

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');
