import type { SqliteConnection } from '../platform/sqlite';

const INSERT_WORKFLOW_TARGETS = `
  INSERT INTO workflow_targets (object_id, workflow_id, status)
  SELECT DISTINCT value, new.id, (SELECT new.body ->> '$.status')
  FROM json_each(new.body, '$.objectIds') WHERE NOT new.deleted;`;

// `body` is the last column, so that reading the others skips its overflow pages.
// A pull page rewrites most of an index whose keys arrive in random order. So the
// name and size indexes hold only the end of the region id, which halves them, and
// `documents_by_active_area` includes `updated_at`, so that it grows at its end.
const INITIAL_SCHEMA = `
  CREATE TABLE documents (
    id TEXT PRIMARY KEY NOT NULL,
    entity TEXT NOT NULL,
    company_id TEXT NOT NULL,
    region_id TEXT,
    owner_id TEXT,
    rev TEXT NOT NULL,
    created_by TEXT,
    updated_at TEXT NOT NULL,
    deleted INTEGER NOT NULL,
    archived INTEGER NOT NULL,
    active_forest INTEGER NOT NULL,
    object_type TEXT,
    sort_key TEXT,
    search_key TEXT,
    area_m2 INTEGER,
    area_hundredths INTEGER,
    min_longitude REAL,
    min_latitude REAL,
    max_longitude REAL,
    max_latitude REAL,
    grid_cell INTEGER,
    generation INTEGER NOT NULL,
    body TEXT NOT NULL
  );
  CREATE INDEX documents_by_name ON documents (substr(region_id, -6), sort_key, search_key)
    WHERE entity = 'geoObject';
  CREATE INDEX documents_by_size ON documents (substr(region_id, -6), area_m2)
    WHERE entity = 'geoObject';
  CREATE INDEX documents_by_edit_time ON documents (region_id, entity, updated_at);
  CREATE INDEX documents_by_cell ON documents (grid_cell) WHERE grid_cell IS NOT NULL;
  CREATE INDEX documents_by_active_area ON documents (region_id, updated_at, area_hundredths)
    WHERE active_forest = 1 AND deleted = 0 AND archived = 0;
  CREATE INDEX documents_by_owner ON documents (owner_id) WHERE owner_id IS NOT NULL;

  CREATE TABLE workflow_targets (
    object_id TEXT NOT NULL,
    workflow_id TEXT NOT NULL,
    status TEXT NOT NULL,
    PRIMARY KEY (object_id, workflow_id)
  ) WITHOUT ROWID;
  CREATE INDEX workflow_targets_by_workflow ON workflow_targets (workflow_id);
  CREATE TRIGGER workflow_inserted AFTER INSERT ON documents WHEN new.entity = 'workflow' BEGIN
    ${INSERT_WORKFLOW_TARGETS}
  END;
  CREATE TRIGGER workflow_updated AFTER UPDATE OF body ON documents WHEN new.entity = 'workflow' BEGIN
    DELETE FROM workflow_targets WHERE workflow_id = old.id;
    ${INSERT_WORKFLOW_TARGETS}
  END;
  CREATE TRIGGER workflow_deleted AFTER DELETE ON documents WHEN old.entity = 'workflow' BEGIN
    DELETE FROM workflow_targets WHERE workflow_id = old.id;
  END;

  CREATE TABLE server_versions (
    id TEXT PRIMARY KEY NOT NULL,
    scope_id TEXT NOT NULL,
    generation INTEGER NOT NULL,
    body TEXT
  );

  CREATE TABLE change_sets (
    position INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    company_id TEXT NOT NULL,
    status TEXT NOT NULL,
    edited_at TEXT NOT NULL,
    applied_at INTEGER,
    is_replay INTEGER NOT NULL DEFAULT 0,
    document_count INTEGER NOT NULL,
    byte_count INTEGER NOT NULL,
    error TEXT
  );
  CREATE INDEX change_sets_by_status ON change_sets (status);

  CREATE TABLE revisions (
    position INTEGER PRIMARY KEY AUTOINCREMENT,
    change_set_id TEXT NOT NULL REFERENCES change_sets (id) ON DELETE CASCADE,
    document_id TEXT NOT NULL,
    scope_id TEXT NOT NULL,
    base_rev TEXT,
    is_queued INTEGER NOT NULL,
    body TEXT NOT NULL
  );
  CREATE INDEX revisions_by_change_set ON revisions (change_set_id);
  CREATE INDEX revisions_by_queued_document ON revisions (is_queued, document_id);

  CREATE TABLE companies (
    id TEXT PRIMARY KEY NOT NULL,
    is_member INTEGER NOT NULL,
    epoch TEXT
  );

  CREATE TABLE scopes (
    id TEXT PRIMARY KEY NOT NULL,
    company_id TEXT NOT NULL,
    cursor TEXT,
    generation INTEGER NOT NULL,
    is_resetting INTEGER NOT NULL,
    is_downloaded INTEGER NOT NULL,
    received_count INTEGER NOT NULL
  );

  CREATE TABLE attachments (
    id TEXT PRIMARY KEY NOT NULL,
    company_id TEXT NOT NULL,
    document_id TEXT,
    change_set_id TEXT,
    status TEXT NOT NULL,
    is_required_for_push INTEGER NOT NULL,
    file_name TEXT NOT NULL,
    mime_type TEXT NOT NULL,
    sha256 TEXT NOT NULL,
    byte_count INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    error TEXT
  );
  CREATE INDEX attachments_by_status ON attachments (status);

  CREATE TABLE settings (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);
`;

/** Append only: `PRAGMA user_version` holds the number of applied entries. */
export const MIGRATIONS = [INITIAL_SCHEMA];

export async function applyMigrations(
  connection: SqliteConnection,
): Promise<void> {
  const rows = await connection.executeStatement('PRAGMA user_version', []);
  const appliedCount = Number(rows[0]?.[0]);
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index >= appliedCount) {
      await connection.executeScript(
        `BEGIN; ${migration} PRAGMA user_version = ${index + 1}; COMMIT;`,
      );
    }
  }
}
