import { buildSync } from 'esbuild';
import { dependencies } from '../package.json';
import { PACKAGE_DIRECTORY } from '../src/paths';

// Usage: build.ts [outputDirectory]
// The bundle holds src/ and domain/. Dependencies load from node_modules.
buildSync({
  absWorkingDir: PACKAGE_DIRECTORY,
  entryPoints: ['src/main.ts', 'src/admin.ts', 'src/geodata/geodata-worker.ts'],
  entryNames: '[name]',
  outdir: process.argv[2] ?? 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: Object.keys(dependencies),
  sourcemap: true,
  logLevel: 'info',
});
