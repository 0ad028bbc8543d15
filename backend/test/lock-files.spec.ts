import { readFileSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../domain/package.json';
import { PACKAGE_DIRECTORY } from '../src/paths';

function readLockedVersion(
  directory: string,
  name: string,
): string | undefined {
  const lockPath = path.join(PACKAGE_DIRECTORY, directory, 'package-lock.json');
  const { packages } = JSON.parse(readFileSync(lockPath, 'utf8'));
  return (
    packages[`domain/node_modules/${name}`] ?? packages[`node_modules/${name}`]
  )?.version;
}

it.each(Object.entries(dependencies))(
  'locks %s to %s for both the app and the server',
  (name, version) => {
    expect([
      readLockedVersion('..', name),
      readLockedVersion('.', name),
    ]).toEqual([version, version]);
  },
);
