import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { createOpenApiDocument } from '../src/http/openapi';
import { ROUTES } from '../src/routes';

writeFileSync(
  path.join(__dirname, '../openapi.json'),
  `${JSON.stringify(createOpenApiDocument(ROUTES), null, 2)}\n`,
);
