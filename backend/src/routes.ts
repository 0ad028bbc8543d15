import { ACCOUNT_ROUTES } from './account/account.routes';
import { APP_LINK_ROUTES } from './app-links/app-links.routes';
import { AUTH_ROUTES } from './auth/auth.routes';
import { PASSWORD_ROUTES } from './auth/password.routes';
import { CONTRACT_ROUTES } from './contracts/contracts.routes';
import { DOCUMENT_ROUTES } from './documents/documents.routes';
import { EXPORT_ROUTES } from './exports/exports.routes';
import { HEALTH_ROUTES } from './health/health.routes';
import type { Route } from './http/route';
import { IMPORT_ROUTES } from './imports/imports.routes';
import { INVITATION_ROUTES } from './invitations/invitations.routes';
import { LICENCE_ROUTES } from './licence/licence.routes';
import { MEDIA_ROUTES } from './media/media.routes';
import { MEMBER_ROUTES } from './members/members.routes';
import { REPORT_ROUTES } from './reports/reports.routes';
import { SUPPORT_ROUTES } from './support/support.routes';
import { SIGNING_ROUTES } from './signing/signing.routes';
import { SYNC_ROUTES } from './sync/sync.routes';

/** Every route of the API. Both Express and the OpenAPI file are built from it. */
export const ROUTES: Route[] = [
  ...ACCOUNT_ROUTES,
  ...APP_LINK_ROUTES,
  ...AUTH_ROUTES,
  ...CONTRACT_ROUTES,
  ...DOCUMENT_ROUTES,
  ...EXPORT_ROUTES,
  ...HEALTH_ROUTES,
  ...IMPORT_ROUTES,
  ...INVITATION_ROUTES,
  ...LICENCE_ROUTES,
  ...MEDIA_ROUTES,
  ...MEMBER_ROUTES,
  ...PASSWORD_ROUTES,
  ...REPORT_ROUTES,
  ...SUPPORT_ROUTES,
  ...SIGNING_ROUTES,
  ...SYNC_ROUTES,
];
