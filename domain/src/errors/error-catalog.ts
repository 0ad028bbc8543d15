/** Every error that the device or the server reports, as `[HTTP status, message]`. */
export const ERROR_CATALOG = {
  VALIDATION_FAILED: [400, 'The input does not match its schema.'],
  UNAUTHENTICATED: [401, 'The session token is missing, expired or revoked.'],
  INVALID_CREDENTIALS: [401, 'The e-mail address or password is incorrect.'],
  PERMISSION_DENIED: [403, 'The role lacks the permission for this action.'],
  NOT_A_MEMBER: [403, 'The user is not an active member of the company.'],
  NOT_FOUND: [404, 'The resource does not exist.'],
  EMAIL_ALREADY_REGISTERED: [409, 'The e-mail address has an account.'],
  EPOCH_MISMATCH: [409, 'The epoch differs from the database epoch.'],
  BASE_REVISION_REJECTED: [409, 'baseRev names a rejected change set.'],
  PAYLOAD_TOO_LARGE: [413, 'The input exceeds its size limit.'],
  RATE_LIMITED: [429, 'The request rate exceeds the limit.'],
  INTERNAL_ERROR: [500, 'An unexpected error occurred.'],
  NOT_IMPLEMENTED: [501, 'This server does not implement the route.'],
  SERVICE_UNAVAILABLE: [503, 'The server is temporarily unavailable.'],
  STORAGE_FULL: [507, 'The device has no free storage.'],
  REGION_HAS_UNSENT_CHANGES: [409, 'The region has queued changes.'],

  DOCUMENT_TYPE_CHANGED: [
    422,
    'The entity or type differs from the stored one.',
  ],
  REFERENCE_NOT_FOUND: [422, 'A referenced document does not exist in scope.'],
  REGION_REMOVED: [409, 'regionId names a removed region.'],
  REGION_NOT_EMPTY: [409, 'The region still contains documents.'],
  OPERATION_NOT_EMPTY: [409, 'The operation still contains regions.'],
  LAST_REGION: [409, 'The company must keep one region.'],
  LAST_ADMINISTRATOR: [409, 'The company must keep one administrator.'],
  ROLE_IN_USE: [409, 'The role is assigned to a member.'],

  MEDIA_CHECKSUM_MISMATCH: [422, 'sha256 differs from the hash of the file.'],
  MEDIA_TYPE_UNSUPPORTED: [415, 'The file is not a JPEG, PNG or PDF.'],
  MEDIA_ID_CONFLICT: [409, 'id already names a different file.'],
  TOKEN_INVALID: [410, 'The token is unknown, expired or already used.'],

  GEOMETRY_KIND_MISMATCH: [422, 'The object type forbids this geometry kind.'],
  GEOMETRY_TOO_FEW_VERTICES: [422, 'The geometry has too few vertices.'],
  GEOMETRY_TOO_MANY_VERTICES: [422, 'The geometry exceeds the vertex limit.'],
  GEOMETRY_SELF_INTERSECTS: [422, 'The geometry intersects itself.'],
  GEOMETRY_INVALID_RING: [422, 'A ring is open, empty or outside its shell.'],
} as const satisfies Record<string, readonly [number, string]>;

export type ErrorCode = keyof typeof ERROR_CATALOG;
