import path from 'node:path';

/** The parent of both src/ and dist/. */
export const PACKAGE_DIRECTORY = path.resolve(__dirname, '..');
