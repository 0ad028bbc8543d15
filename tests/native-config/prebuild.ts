import {
  EXPO_CLI_PATH,
  getRepositoryPath,
} from '@standbook/dev/repository-paths';
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const CONFIG_FILES = [
  'app.config.ts',
  'metro.config.js',
  'assets',
  'package.json',
  'react-native.config.js',
];

export interface ProjectCopy {
  runPrebuild(platform: 'all' | 'android' | 'ios'): void;
  runExport(): void;
  listLinkedModules(): string[];
  readFile(name: string): string;
  writeFile(name: string, content: string): void;
  remove(): void;
}

/** Copies the app's configuration, so that prebuild leaves the checkout alone. */
export function copyProject(variables: Record<string, string>): ProjectCopy {
  const directory = mkdtempSync(path.join(tmpdir(), 'standbook-prebuild-'));
  const resolvePath = (name: string): string => path.join(directory, name);
  for (const name of CONFIG_FILES) {
    cpSync(getRepositoryPath('frontend', name), resolvePath(name), {
      recursive: true,
    });
  }
  symlinkSync(getRepositoryPath('node_modules'), resolvePath('node_modules'));

  const runNode = (...commandArguments: string[]): string =>
    execFileSync(process.execPath, commandArguments, {
      cwd: directory,
      encoding: 'utf8',
      stdio: 'pipe',
      env: {
        PATH: process.env.PATH,
        NODE_ENV: 'development',
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        ...variables,
      },
    });

  return {
    runPrebuild(platform) {
      runNode(
        EXPO_CLI_PATH,
        'prebuild',
        '--no-install',
        '--platform',
        platform,
      );
    },
    runExport() {
      runNode(EXPO_CLI_PATH, 'export');
    },
    listLinkedModules() {
      const output = runNode(
        require.resolve('expo/bin/autolinking'),
        'react-native-config',
        '--json',
        '--platform=android',
      );
      return Object.keys(
        (JSON.parse(output) as { dependencies: object }).dependencies,
      );
    },
    readFile: (name) => readFileSync(resolvePath(name), 'utf8'),
    writeFile: (name, content) => writeFileSync(resolvePath(name), content),
    remove: () => rmSync(directory, { recursive: true }),
  };
}
