import type { ErrorCode } from '@standbook/domain';

/** Placeholders are filled from the error's `details`. */
export const errors = {
  NETWORK_ERROR: 'Needs a connection',
  VALIDATION_FAILED: 'One of the entries is not valid. Please check them.',
  UNAUTHENTICATED: 'Your session has ended. Please sign in again.',
  INVALID_CREDENTIALS: 'The e-mail address or password is not right.',
  PERMISSION_DENIED: 'Your role cannot do this',
  NOT_A_MEMBER: 'You are no longer a member of this company.',
  NOT_FOUND: 'This no longer exists.',
  EMAIL_ALREADY_REGISTERED:
    'This address already has an account. Sign in instead.',
  EPOCH_MISMATCH: 'The server was restored. Your changes will be sent again.',
  BASE_REVISION_REJECTED:
    'This builds on an earlier change that was not accepted.',
  PAYLOAD_TOO_LARGE: 'This is too large to save.',
  RATE_LIMITED: 'Too many attempts. Please wait a few minutes.',
  HEADERS_TOO_LARGE: 'The request was too long for the server.',
  INTERNAL_ERROR: 'Something went wrong. Please try again.',
  NOT_IMPLEMENTED: 'This server does not offer this feature.',
  STORAGE_FULL: 'This device is full. Free up some space and try again.',
  REGION_HAS_UNSENT_CHANGES:
    'This region has changes that are not synced yet. Sync first.',
  SERVICE_UNAVAILABLE: 'The server is unavailable. Please try again shortly.',

  DOCUMENT_TYPE_CHANGED: 'The type cannot be changed after saving.',
  REFERENCE_NOT_FOUND: 'This refers to something that no longer exists.',
  WORKFLOW_TYPE_RESTRICTED:
    'One of the objects is restricted. Only a boundary check, a survey or hunting maintenance is allowed there.',
  PLANTING_SHARE_EXCEEDED:
    'The shares add up to {{actualSum}}\u00a0%, over 100\u00a0%.',
  PLANTING_SPECIES_DUPLICATED: 'This species is already in the planting plan.',
  EXPORT_OBJECTS_MISSING:
    'Some of these objects are not on the server. Check the sync screen, or export as GeoJSON.',
  REGION_REMOVED: 'The region has been removed.',
  REGION_NOT_EMPTY: 'Only an empty region can be removed.',
  OPERATION_NOT_EMPTY: 'Only an operation without regions can be removed.',
  LAST_REGION: 'A company needs at least one region.',
  LAST_ADMINISTRATOR: 'A company needs at least one administrator.',
  ACCOUNT_IS_LAST_ADMINISTRATOR:
    'You are the only administrator of {{companyName}}. Make another member an administrator first.',
  ALREADY_A_MEMBER: 'This address already belongs to a member.',
  INVITATION_EMAIL_MISMATCH: 'This invitation is for another e-mail address.',
  PASSWORD_INCORRECT: 'This is not your current password.',
  CODE_MALFORMED: 'Enter the 12 letters and digits from the e-mail.',
  ROLE_IN_USE: 'A member still has this role.',

  LAND_USE_SUM_EXCEEDED:
    'Land uses add up to {{actualSum}}\u00a0%, over {{maximumSum}}\u00a0%.',
  LAND_USE_AREA_EXCEEDED:
    'Land uses add up to {{actualSum}}\u00a0ha, over the parcel’s {{maximumSum}}\u00a0ha.',
  LAND_USE_UNITS_MIXED:
    'All land uses of a parcel need the same unit, hectares or per cent.',
  LAND_USE_PERCENT_REQUIRED:
    'This parcel is too small for hectares. Use per cent.',
  OWNER_SHARES_EXCEEDED:
    'Owner shares add up to {{actualSum}}\u00a0%, over {{maximumSum}}\u00a0%.',

  PRO_TIER_REQUIRED: 'Stumpage contracts are part of Standbook Pro.',
  CONTRACT_LOCKED:
    'This contract can no longer be changed. Void it and create a new draft.',
  CONTRACT_CHANGED:
    'The contract was changed meanwhile. Check it and try again.',
  CONTRACT_STATE_INVALID:
    'The contract’s PDF or signature does not match its status. Open it and try again.',
  CONTRACT_SERVER_ONLY:
    'Use “Send for signature” to have a contract signed by e-mail.',
  CONTRACT_FILE_MISSING:
    'The contract’s PDF or signature did not reach the server. Please try again.',
  SIGNATURE_HASH_MISMATCH:
    'The signature does not match the contract’s PDF. Please have it signed again.',
  SIGNATURE_IMAGE_INVALID:
    'The signature could not be read. Please sign again.',
  CONTRACT_PAPER_ONLY: 'A hunting lease must be signed on paper.',
  CONTRACT_EMAIL_MISSING:
    'Add the signer’s e-mail address to the contract first.',
  CONTRACT_DATES_INVALID: 'This date cannot be before the previous one.',
  CONTRACT_PREVENTS_DELETION:
    'It has a sent or signed contract. Void the contract first.',
  LAND_USE_LOCKED:
    'A signed contract fixes the type and amount of this land use. Void the contract first.',
  GEODATA_TIMEOUT:
    'The data took too long to process. Split it into smaller parts.',
  GEODATA_OUT_OF_MEMORY:
    'The data is too large to process at once. Split it into smaller parts.',
  IMPORT_TOO_LARGE:
    'The files are larger than {{limitMb}} MB. Split the data into smaller files.',
  IMPORT_UNPACKED_TOO_LARGE:
    'Unpacked, the archive is larger than {{limitMb}} MB. Split the data into smaller files.',
  IMPORT_TOO_MANY_FEATURES:
    'The file has more than {{limitCount}} features. Split it into smaller files.',
  IMPORT_FORMAT_UNSUPPORTED:
    'Standbook cannot read this kind of file. Choose a Shapefile, GeoPackage, GeoJSON, KML, KMZ, GPX or CSV file.',
  IMPORT_FILE_DAMAGED:
    '“{{fileName}}” is incomplete or damaged. Export or download it again.',
  IMPORT_FILE_MISSING:
    '“{{fileName}}” is missing. Choose all files of the Shapefile together, or a ZIP that holds them.',
  IMPORT_EMPTY: 'The file contains no points, lines or areas.',
  IMPORT_COORDINATE_COLUMNS_MISSING:
    '“{{fileName}}” has no coordinate columns. Head them “Longitude” and “Latitude”, “Easting” and “Northing”, or “X” and “Y”.',
  IMPORT_ROW_MALFORMED:
    'Row {{rowNumber}} of “{{fileName}}” does not match the header. Check it for a missing cell, an extra separator or an open quotation mark.',
  IMPORT_CRS_MISMATCH:
    'The coordinates in “{{fileName}}” do not fit the coordinate system, or the system is unknown.',
  IMPORT_STATUS_CONFLICT:
    'This import has already moved on. Open it again to see its state.',
  IMPORT_ALREADY_RUNNING:
    'Another import is running in this region. Try again when it has finished.',
  MEDIA_CHECKSUM_MISMATCH:
    'The file was damaged on its way. Please add it again.',
  MEDIA_TYPE_UNSUPPORTED: 'Only JPEG, PNG and PDF files can be attached.',
  MEDIA_ID_CONFLICT: 'This file could not be stored. Please add it again.',
  TOKEN_INVALID: 'This code or link has expired or was already used.',
  GEOMETRY_KIND_MISMATCH: 'This type of object needs a different shape.',
  GEOMETRY_TOO_FEW_VERTICES: 'An area needs at least 3 points, a line 2.',
  GEOMETRY_TOO_MANY_VERTICES: 'The outline has more than 50,000 points.',
  GEOMETRY_SELF_INTERSECTS: 'Outline crosses itself',
  GEOMETRY_INVALID_RING: 'The outline does not enclose an area.',
} satisfies Record<ErrorCode | 'NETWORK_ERROR', string>;
