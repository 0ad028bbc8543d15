import { AUTH_ROUTES } from './auth/auth.routes';
import { CONTRACT_ROUTES } from './contracts/contracts.routes';
import { DOCUMENT_ROUTES } from './documents/documents.routes';
import { HEALTH_ROUTES } from './health/health.routes';
import type { Route } from './http/route';
import { MEDIA_ROUTES } from './media/media.routes';
import { SUPPORT_ROUTES } from './support/support.routes';
import { SYNC_ROUTES } from './sync/sync.routes';

/** Every route of the API. Both Express and the OpenAPI file are built from it. */
export const ROUTES: Route[] = [
  ...AUTH_ROUTES,
  ...CONTRACT_ROUTES,
  ...DOCUMENT_ROUTES,
  ...HEALTH_ROUTES,
  ...MEDIA_ROUTES,
  ...SUPPORT_ROUTES,
  ...SYNC_ROUTES,
];
