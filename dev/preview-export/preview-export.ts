import express from 'express';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, statSync, utimesSync } from 'node:fs';
import path from 'node:path';
import {
  startHttpServer,
  type RunningHttpServer,
} from '../network/http-server';
import { EXPO_CLI_PATH, getRepositoryPath } from '../repository-paths';

const OUTPUT_DIRECTORY = getRepositoryPath('dev', 'dist');
const INDEX_PATH = path.join(OUTPUT_DIRECTORY, 'index.html');
const INPUT_PATHS = ['dev', 'domain', 'frontend', 'package-lock.json'];
const IGNORED_NAMES = ['node_modules', 'dist', '.expo', 'tsconfig.tsbuildinfo'];

/** Bundles the preview, unless the last export is newer than all its inputs. */
export function exportPreview(): void {
  if (isExportCurrent()) return;
  const startTime = new Date();
  execFileSync(
    process.execPath,
    [EXPO_CLI_PATH, 'export', '--platform=web', '--no-minify'],
    {
      cwd: getRepositoryPath('dev'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  // A file saved during the export must count as newer than the export.
  utimesSync(INDEX_PATH, startTime, startTime);
}

export function servePreviewExport(): Promise<RunningHttpServer> {
  const app = express();
  app.use(express.static(OUTPUT_DIRECTORY, { dotfiles: 'allow' }));
  app.use((_request, response) => {
    response.sendFile('index.html', { root: OUTPUT_DIRECTORY });
  });
  return startHttpServer(app);
}

function isExportCurrent(): boolean {
  if (!existsSync(INDEX_PATH)) return false;
  const exportTime = statSync(INDEX_PATH).mtimeMs;
  return !INPUT_PATHS.some((input) =>
    hasNewerFile(getRepositoryPath(input), exportTime),
  );
}

function hasNewerFile(inputPath: string, time: number): boolean {
  const stats = statSync(inputPath);
  if (!stats.isDirectory()) return stats.mtimeMs > time;
  return readdirSync(inputPath)
    .filter((name) => !IGNORED_NAMES.includes(name))
    .some((name) => hasNewerFile(path.join(inputPath, name), time));
}
