import type {
  Entity,
  ObjectType,
  Violation,
  WorkflowStatus,
} from '@standbook/domain';
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

// Indexes and constraints are declared in migrations.ts.

/**
 * What the device shows: a document's newest queued revision, otherwise its
 * server version. All columns but `generation` are extracted from `body`.
 */
export const documents = sqliteTable('documents', {
  id: text('id').primaryKey(),
  entity: text('entity').$type<Entity>().notNull(),
  companyId: text('company_id').notNull(),
  regionId: text('region_id'),
  /** The value of the field that `OWNER_FIELD_BY_ENTITY` names. */
  ownerId: text('owner_id'),
  rev: text('rev').notNull(),
  createdBy: text('created_by'),
  updatedAt: text('updated_at').notNull(),
  deleted: integer('deleted', { mode: 'boolean' }).notNull(),
  archived: integer('archived', { mode: 'boolean' }).notNull(),
  activeForest: integer('active_forest', { mode: 'boolean' }).notNull(),
  objectType: text('object_type').$type<ObjectType>(),
  sortKey: text('sort_key'),
  searchKey: text('search_key'),
  areaM2: integer('area_m2'),
  areaHundredths: integer('area_hundredths'),
  minLongitude: real('min_longitude'),
  minLatitude: real('min_latitude'),
  maxLongitude: real('max_longitude'),
  maxLatitude: real('max_latitude'),
  /** See spatialGrid.ts. */
  gridCell: integer('grid_cell'),
  /** The scope's generation when this row was pulled. */
  generation: integer('generation').notNull(),
  body: text('body').notNull(),
});

/** One row for each target of a workflow that is not deleted. Triggers on `documents` maintain it. */
export const workflowTargets = sqliteTable('workflow_targets', {
  objectId: text('object_id').notNull(),
  workflowId: text('workflow_id').notNull(),
  status: text('status').$type<WorkflowStatus>().notNull(),
});

/** The server version of each document that shows a queued revision. */
export const serverVersions = sqliteTable('server_versions', {
  id: text('id').primaryKey(),
  scopeId: text('scope_id').notNull(),
  generation: integer('generation').notNull(),
  /** Null when no pull has delivered the document. */
  body: text('body'),
});

export const changeSets = sqliteTable('change_sets', {
  /** Commit order, which is also push order. */
  position: integer('position').primaryKey({ autoIncrement: true }),
  id: text('id').notNull(),
  companyId: text('company_id').notNull(),
  status: text('status').$type<'pending' | 'applied' | 'rejected'>().notNull(),
  editedAt: text('edited_at').notNull(),
  appliedAt: integer('applied_at'),
  /** True from a restore of the server's database until the change set is applied. */
  isReplay: integer('is_replay', { mode: 'boolean' }).notNull().default(false),
  documentCount: integer('document_count').notNull(),
  byteCount: integer('byte_count').notNull(),
  error: text('error', { mode: 'json' }).$type<Violation>(),
});

/** The documents of each change set. */
export const revisions = sqliteTable('revisions', {
  position: integer('position').primaryKey({ autoIncrement: true }),
  changeSetId: text('change_set_id').notNull(),
  documentId: text('document_id').notNull(),
  scopeId: text('scope_id').notNull(),
  baseRev: text('base_rev'),
  /** True until the revision is rejected or a pull has confirmed it. */
  isQueued: integer('is_queued', { mode: 'boolean' }).notNull(),
  body: text('body').notNull(),
});

export const companies = sqliteTable('companies', {
  id: text('id').primaryKey(),
  isMember: integer('is_member', { mode: 'boolean' }).notNull(),
  /** Null before the first pull. */
  epoch: text('epoch'),
});

/** A unit of pulling: one company's own documents, or one region's. */
export const scopes = sqliteTable('scopes', {
  /** The region id, or the company id for the company scope. */
  id: text('id').primaryKey(),
  companyId: text('company_id').notNull(),
  cursor: text('cursor'),
  /** Increments on each reset; rows of older generations are then removed. */
  generation: integer('generation').notNull().default(0),
  isResetting: integer('is_resetting', { mode: 'boolean' })
    .notNull()
    .default(false),
  /** True once a last page has been stored. */
  isDownloaded: integer('is_downloaded', { mode: 'boolean' })
    .notNull()
    .default(false),
  /** Documents received by the first download. */
  receivedCount: integer('received_count').notNull().default(0),
});

export const attachments = sqliteTable('attachments', {
  id: text('id').primaryKey(),
  companyId: text('company_id').notNull(),
  documentId: text('document_id'),
  changeSetId: text('change_set_id'),
  status: text('status')
    .$type<'unreferenced' | 'pending' | 'uploaded' | 'rejected' | 'cached'>()
    .notNull(),
  isRequiredForPush: integer('is_required_for_push', { mode: 'boolean' })
    .notNull()
    .default(false),
  fileName: text('file_name').notNull(),
  mimeType: text('mime_type').notNull(),
  sha256: text('sha256').notNull(),
  byteCount: integer('byte_count').notNull(),
  updatedAt: integer('updated_at').notNull(),
  error: text('error', { mode: 'json' }).$type<Violation>(),
});

export const settings = sqliteTable('settings', {
  key: text('key').primaryKey(),
  value: text('value').notNull(),
});
