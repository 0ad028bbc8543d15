import { Router } from 'express';
import path from 'node:path';
import { FONT_PATHS } from '../font-paths';
import { PACKAGE_DIRECTORY } from '../paths';

const PUBLIC_DIRECTORY = path.join(PACKAGE_DIRECTORY, 'public');

const FILE_PATHS_BY_NAME = {
  'logo.svg': path.join(PUBLIC_DIRECTORY, 'logo.svg'),
  'signing.css': path.join(PUBLIC_DIRECTORY, 'signing.css'),
  'signing.js': path.join(PUBLIC_DIRECTORY, 'signing.js'),
  'signature-pad.js': require.resolve('signature_pad'),
  'manrope-regular.ttf': FONT_PATHS.regular,
  'manrope-bold.ttf': FONT_PATHS.bold,
};

/** Serves everything that the signing page loads, so that it contacts no other host. */
export function createSigningAssetRouter(): Router {
  const router = Router();
  for (const [name, filePath] of Object.entries(FILE_PATHS_BY_NAME)) {
    router.get(`/sign/assets/${name}`, (_request, response) => {
      response
        .set('Cache-Control', 'no-cache')
        .sendFile(path.basename(filePath), { root: path.dirname(filePath) });
    });
  }
  return router;
}
