import { IMPORT_STATUSES, LANGUAGES } from '@standbook/domain';
import type { Entity, ErrorCode, PermissionSubject } from '@standbook/domain';
import {
  bigint,
  boolean,
  char,
  datetime,
  double,
  index,
  int,
  mediumtext,
  mysqlTable,
  primaryKey,
  text,
  tinyint,
  varchar,
} from 'drizzle-orm/mysql-core';

const UUID = { length: 36 };
const SHA256 = { length: 64 };
const KEYWORD = { length: 32 };
const INSTANT = { fsp: 3 } as const;
const SAFE_INTEGER = { mode: 'number' } as const;

export const users = mysqlTable('users', {
  id: char(UUID).primaryKey(),
  email: varchar({ length: 254 }).notNull().unique(),
  name: varchar({ length: 80 }).notNull(),
  language: varchar({ length: 8, enum: LANGUAGES }).notNull(),
  passwordHash: varchar({ length: 100 }).notNull(),
  createdAt: datetime(INSTANT).notNull(),
});

export const sessions = mysqlTable('sessions', {
  id: char(UUID).primaryKey(),
  userId: char(UUID)
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  lastUsedAt: datetime(INSTANT).notNull(),
});

/** Requests of one client address to one route, counted by all instances. */
export const rateLimitCounters = mysqlTable('rate_limit_counters', {
  counterKey: varchar({ length: 150 }).primaryKey(),
  requestCount: int().notNull(),
  windowEnd: datetime(INSTANT).notNull(),
});

/** One row. The epoch changes when the database is restored from a backup. */
export const databaseEpoch = mysqlTable('database_epoch', {
  id: tinyint().primaryKey(),
  epoch: char(UUID).notNull(),
});

/** A writer locks its company's row until commit, so sequence order is commit order. */
export const companyCounters = mysqlTable('company_counters', {
  companyId: char(UUID).primaryKey(),
  sequence: bigint(SAFE_INTEGER).notNull(),
});

/** Derived from the member documents, to find a user's companies. */
export const memberships = mysqlTable(
  'memberships',
  {
    companyId: char(UUID).notNull(),
    memberId: char(UUID).notNull(),
    userId: char(UUID).notNull(),
    roleId: char(UUID).notNull(),
    isActive: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.memberId] }),
    index('memberships_by_user').on(table.userId, table.companyId),
  ],
);

/** The current documents. All columns but `sequence` are derived from `body`. */
export const documents = mysqlTable(
  'documents',
  {
    companyId: char(UUID).notNull(),
    id: char(UUID).notNull(),
    sequence: bigint(SAFE_INTEGER).notNull(),
    entity: varchar(KEYWORD).$type<Entity>().notNull(),
    regionId: char(UUID),
    ownerId: char(UUID),
    /** The permission row that a reader needs; for an object, its type. */
    subject: varchar(KEYWORD).$type<PermissionSubject>(),
    /** Set if only this user may read the document. */
    recipientId: char(UUID),
    deleted: boolean().notNull(),
    west: double(),
    south: double(),
    east: double(),
    north: double(),
    activeForestHundredths: bigint(SAFE_INTEGER).notNull(),
    sizeBytes: int().notNull(),
    /** Text, because the JSON type alters doubles and a pull sends it unparsed. */
    body: mediumtext().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.id] }),
    index('documents_by_sequence').on(
      table.companyId,
      table.regionId,
      table.sequence,
      table.subject,
      table.recipientId,
      table.sizeBytes,
    ),
    index('documents_by_owner').on(
      table.companyId,
      table.ownerId,
      table.entity,
    ),
    index('documents_by_entity').on(
      table.companyId,
      table.entity,
      table.regionId,
      table.subject,
      table.west,
      table.east,
      table.south,
      table.north,
      table.activeForestHundredths,
    ),
  ],
);

/** Every accepted revision, whether or not it ever became current. */
export const revisions = mysqlTable(
  'revisions',
  {
    companyId: char(UUID).notNull(),
    documentId: char(UUID).notNull(),
    sequence: bigint(SAFE_INTEGER).notNull(),
    rev: char(UUID).notNull(),
    baseRev: char(UUID),
    sizeBytes: int().notNull(),
    body: mediumtext().notNull(),
  },
  (table) => [
    primaryKey({
      columns: [table.companyId, table.documentId, table.sequence],
    }),
  ],
);

/** The first result of each change set, which a repeated push gets again. */
export const changeSetResults = mysqlTable(
  'change_set_results',
  {
    companyId: char(UUID).notNull(),
    changeSetId: char(UUID).notNull(),
    /** Null if the change set was applied. */
    errorCode: varchar({ length: 64 }).$type<ErrorCode>(),
    errorDetails: text(),
    receivedAt: datetime(INSTANT).notNull(),
  },
  (table) => [primaryKey({ columns: [table.companyId, table.changeSetId] })],
);

/** Each object's share of its company's last invoice. An object without a row had none. */
export const invoicedAreas = mysqlTable(
  'invoiced_areas',
  {
    companyId: char(UUID).notNull(),
    objectId: char(UUID).notNull(),
    hundredths: bigint(SAFE_INTEGER).notNull(),
  },
  (table) => [primaryKey({ columns: [table.companyId, table.objectId] })],
);

export const media = mysqlTable(
  'media',
  {
    id: char(UUID).primaryKey(),
    companyId: char(UUID).notNull(),
    documentId: char(UUID).notNull(),
    sha256: char(SHA256).notNull(),
    contentType: varchar({ length: 100 }).notNull(),
    sizeBytes: int().notNull(),
    /** Null for a file that the server made. */
    uploadedBy: char(UUID),
    createdAt: datetime(INSTANT).notNull(),
  },
  (table) => [index('media_by_document').on(table.companyId, table.documentId)],
);

export const jobs = mysqlTable(
  'jobs',
  {
    id: bigint(SAFE_INTEGER).autoincrement().primaryKey(),
    kind: varchar({ length: 64 }).notNull(),
    payload: mediumtext().notNull(),
    /** While the job runs, the end of its worker's lease. Null once it has failed for good. */
    runAt: datetime(INSTANT),
    attemptCount: int().notNull().default(0),
    deduplicationKey: varchar({ length: 150 }).unique(),
    lastError: text(),
  },
  (table) => [index('jobs_by_run_at').on(table.runAt)],
);

export const singleUseTokens = mysqlTable(
  'single_use_tokens',
  {
    tokenHash: char(SHA256).primaryKey(),
    purpose: varchar(KEYWORD).notNull(),
    /** The user, member or contract that the token is for. */
    subjectId: char(UUID).notNull(),
    payload: text().notNull(),
    status: varchar({
      length: 8,
      enum: ['valid', 'used', 'revoked'],
    }).notNull(),
    expiresAt: datetime(INSTANT).notNull(),
  },
  (table) => [
    index('single_use_tokens_by_subject').on(table.subjectId, table.purpose),
  ],
);

/** One upload of geodata, from its first reading to its undo. */
export const imports = mysqlTable(
  'imports',
  {
    id: char(UUID).primaryKey(),
    companyId: char(UUID).notNull(),
    regionId: char(UUID).notNull(),
    userId: char(UUID).notNull(),
    status: varchar({ length: 8, enum: IMPORT_STATUSES }).notNull(),
    /** Equal for layers with the same columns, which share a remembered mapping. */
    layerSignature: char(SHA256),
    /** An `ImportState` as JSON. */
    state: mediumtext().notNull(),
    createdAt: datetime(INSTANT).notNull(),
  },
  (table) => [index('imports_by_company').on(table.companyId, table.createdAt)],
);

/** The revisions that one transaction of an import wrote, so that it can be undone. */
export const importBatches = mysqlTable(
  'import_batches',
  {
    importId: char(UUID)
      .notNull()
      .references(() => imports.id, { onDelete: 'cascade' }),
    batchIndex: int().notNull(),
    writes: mediumtext().notNull(),
  },
  (table) => [primaryKey({ columns: [table.importId, table.batchIndex] })],
);
