PRAGMA user_version = 1;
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
INSERT INTO documents VALUES ('19e61c70-0b39-42f3-a790-e970fc1e4a31', 'company', '19e61c70-0b39-42f3-a790-e970fc1e4a31', null, null, '14891ffc-7da4-4b9b-aacf-3f17e526c0d1', '2711e26e-c648-4446-b37a-0991a5096768', '2027-01-10T12:53:07.176Z', 0, 0, 0, null, null, null, null, null, null, null, null, null, null, 0, '{"id":"19e61c70-0b39-42f3-a790-e970fc1e4a31","regionId":null,"deleted":false,"entity":"company","name":"Berger Forestry","address":"","paymentTerms":"","bankDetails":"","taxNumber":"","vatRatePercent":null,"conditions":"","tier":"free","lastInvoiceActiveHa":null,"lastInvoiceDate":null,"nextRenewalDate":null,"companyId":"19e61c70-0b39-42f3-a790-e970fc1e4a31","rev":"14891ffc-7da4-4b9b-aacf-3f17e526c0d1","createdBy":"2711e26e-c648-4446-b37a-0991a5096768","createdAt":"2027-01-10T12:53:07.176Z","updatedBy":"2711e26e-c648-4446-b37a-0991a5096768","updatedAt":"2027-01-10T12:53:07.176Z"}');
INSERT INTO documents VALUES ('7ff32f95-77a6-4edf-8fd2-83ca7003b84f', 'operation', '19e61c70-0b39-42f3-a790-e970fc1e4a31', null, null, '14891ffc-7da4-4b9b-aacf-3f17e526c0d1', '2711e26e-c648-4446-b37a-0991a5096768', '2027-01-10T12:53:07.176Z', 0, 0, 0, null, null, null, null, null, null, null, null, null, null, 0, '{"id":"7ff32f95-77a6-4edf-8fd2-83ca7003b84f","regionId":null,"deleted":false,"entity":"operation","name":"Home estate","companyId":"19e61c70-0b39-42f3-a790-e970fc1e4a31","rev":"14891ffc-7da4-4b9b-aacf-3f17e526c0d1","createdBy":"2711e26e-c648-4446-b37a-0991a5096768","createdAt":"2027-01-10T12:53:07.176Z","updatedBy":"2711e26e-c648-4446-b37a-0991a5096768","updatedAt":"2027-01-10T12:53:07.176Z"}');
INSERT INTO documents VALUES ('81fb968e-fdfd-42b4-a666-928191449b80', 'region', '19e61c70-0b39-42f3-a790-e970fc1e4a31', null, '7ff32f95-77a6-4edf-8fd2-83ca7003b84f', '14891ffc-7da4-4b9b-aacf-3f17e526c0d1', '2711e26e-c648-4446-b37a-0991a5096768', '2027-01-10T12:53:07.176Z', 0, 0, 0, null, null, null, null, null, null, null, null, null, null, 0, '{"id":"81fb968e-fdfd-42b4-a666-928191449b80","regionId":null,"deleted":false,"entity":"region","operationId":"7ff32f95-77a6-4edf-8fd2-83ca7003b84f","name":"North range","bbox":[11,48,11.001,48.001],"companyId":"19e61c70-0b39-42f3-a790-e970fc1e4a31","rev":"14891ffc-7da4-4b9b-aacf-3f17e526c0d1","createdBy":"2711e26e-c648-4446-b37a-0991a5096768","createdAt":"2027-01-10T12:53:07.176Z","updatedBy":"2711e26e-c648-4446-b37a-0991a5096768","updatedAt":"2027-01-10T12:53:07.176Z"}');
INSERT INTO documents VALUES ('2a03d46b-e1bb-490a-993c-d2b3556dc125', 'role', '19e61c70-0b39-42f3-a790-e970fc1e4a31', null, null, '14891ffc-7da4-4b9b-aacf-3f17e526c0d1', '2711e26e-c648-4446-b37a-0991a5096768', '2027-01-10T12:53:07.176Z', 0, 0, 0, null, null, null, null, null, null, null, null, null, null, 0, '{"id":"2a03d46b-e1bb-490a-993c-d2b3556dc125","regionId":null,"deleted":false,"entity":"role","name":"Administrator","builtin":true,"builtinKey":"administrator","perms":{"stand":{"c":true,"r":true,"u":true,"d":true},"subArea":{"c":true,"r":true,"u":true,"d":true},"otherArea":{"c":true,"r":true,"u":true,"d":true},"parcel":{"c":true,"r":true,"u":true,"d":true},"fellingSite":{"c":true,"r":true,"u":true,"d":true},"calamity":{"c":true,"r":true,"u":true,"d":true},"valuableTimber":{"c":true,"r":true,"u":true,"d":true},"habitatTree":{"c":true,"r":true,"u":true,"d":true},"boundaryStone":{"c":true,"r":true,"u":true,"d":true},"huntingFacility":{"c":true,"r":true,"u":true,"d":true},"marker":{"c":true,"r":true,"u":true,"d":true},"forestTrack":{"c":true,"r":true,"u":true,"d":true},"workflow":{"c":true,"r":true,"u":true,"d":true},"contract":{"c":true,"r":true,"u":true,"d":true}},"companyId":"19e61c70-0b39-42f3-a790-e970fc1e4a31","rev":"14891ffc-7da4-4b9b-aacf-3f17e526c0d1","createdBy":"2711e26e-c648-4446-b37a-0991a5096768","createdAt":"2027-01-10T12:53:07.176Z","updatedBy":"2711e26e-c648-4446-b37a-0991a5096768","updatedAt":"2027-01-10T12:53:07.176Z"}');
INSERT INTO documents VALUES ('1e9bfa26-f300-4ceb-b092-1fecb23c4bcc', 'role', '19e61c70-0b39-42f3-a790-e970fc1e4a31', null, null, '14891ffc-7da4-4b9b-aacf-3f17e526c0d1', '2711e26e-c648-4446-b37a-0991a5096768', '2027-01-10T12:53:07.176Z', 0, 0, 0, null, null, null, null, null, null, null, null, null, null, 0, '{"id":"1e9bfa26-f300-4ceb-b092-1fecb23c4bcc","regionId":null,"deleted":false,"entity":"role","name":"Forester","builtin":true,"builtinKey":"forester","perms":{"stand":{"c":true,"r":true,"u":true,"d":true},"subArea":{"c":true,"r":true,"u":true,"d":true},"otherArea":{"c":true,"r":true,"u":true,"d":true},"parcel":{"c":true,"r":true,"u":true,"d":true},"fellingSite":{"c":true,"r":true,"u":true,"d":true},"calamity":{"c":true,"r":true,"u":true,"d":true},"valuableTimber":{"c":true,"r":true,"u":true,"d":true},"habitatTree":{"c":true,"r":true,"u":true,"d":true},"boundaryStone":{"c":true,"r":true,"u":true,"d":true},"huntingFacility":{"c":true,"r":true,"u":true,"d":true},"marker":{"c":true,"r":true,"u":true,"d":true},"forestTrack":{"c":true,"r":true,"u":true,"d":true},"workflow":{"c":true,"r":true,"u":true,"d":true},"contract":{"c":true,"r":true,"u":true,"d":true}},"companyId":"19e61c70-0b39-42f3-a790-e970fc1e4a31","rev":"14891ffc-7da4-4b9b-aacf-3f17e526c0d1","createdBy":"2711e26e-c648-4446-b37a-0991a5096768","createdAt":"2027-01-10T12:53:07.176Z","updatedBy":"2711e26e-c648-4446-b37a-0991a5096768","updatedAt":"2027-01-10T12:53:07.176Z"}');
INSERT INTO documents VALUES ('045a11b3-fe6f-43cf-89c5-cf73daff333e', 'role', '19e61c70-0b39-42f3-a790-e970fc1e4a31', null, null, '14891ffc-7da4-4b9b-aacf-3f17e526c0d1', '2711e26e-c648-4446-b37a-0991a5096768', '2027-01-10T12:53:07.176Z', 0, 0, 0, null, null, null, null, null, null, null, null, null, null, 0, '{"id":"045a11b3-fe6f-43cf-89c5-cf73daff333e","regionId":null,"deleted":false,"entity":"role","name":"Field worker","builtin":true,"builtinKey":"fieldWorker","perms":{"stand":{"c":false,"r":true,"u":false,"d":false},"subArea":{"c":false,"r":true,"u":false,"d":false},"otherArea":{"c":false,"r":true,"u":false,"d":false},"parcel":{"c":false,"r":false,"u":false,"d":false},"fellingSite":{"c":false,"r":true,"u":false,"d":false},"calamity":{"c":true,"r":true,"u":true,"d":false},"valuableTimber":{"c":true,"r":true,"u":true,"d":false},"habitatTree":{"c":true,"r":true,"u":true,"d":false},"boundaryStone":{"c":true,"r":true,"u":true,"d":false},"huntingFacility":{"c":true,"r":true,"u":true,"d":false},"marker":{"c":true,"r":true,"u":true,"d":false},"forestTrack":{"c":false,"r":true,"u":false,"d":false},"workflow":{"c":false,"r":true,"u":true,"d":false},"contract":{"c":false,"r":false,"u":false,"d":false}},"companyId":"19e61c70-0b39-42f3-a790-e970fc1e4a31","rev":"14891ffc-7da4-4b9b-aacf-3f17e526c0d1","createdBy":"2711e26e-c648-4446-b37a-0991a5096768","createdAt":"2027-01-10T12:53:07.176Z","updatedBy":"2711e26e-c648-4446-b37a-0991a5096768","updatedAt":"2027-01-10T12:53:07.176Z"}');
INSERT INTO documents VALUES ('03eb4585-31e1-4c70-aa08-642e45a9ab08', 'role', '19e61c70-0b39-42f3-a790-e970fc1e4a31', null, null, '14891ffc-7da4-4b9b-aacf-3f17e526c0d1', '2711e26e-c648-4446-b37a-0991a5096768', '2027-01-10T12:53:07.176Z', 0, 0, 0, null, null, null, null, null, null, null, null, null, null, 0, '{"id":"03eb4585-31e1-4c70-aa08-642e45a9ab08","regionId":null,"deleted":false,"entity":"role","name":"Contractor","builtin":true,"builtinKey":"contractor","perms":{"stand":{"c":false,"r":true,"u":false,"d":false},"subArea":{"c":false,"r":true,"u":false,"d":false},"otherArea":{"c":false,"r":true,"u":false,"d":false},"parcel":{"c":false,"r":false,"u":false,"d":false},"fellingSite":{"c":false,"r":true,"u":false,"d":false},"calamity":{"c":true,"r":true,"u":true,"d":false},"valuableTimber":{"c":false,"r":false,"u":false,"d":false},"habitatTree":{"c":true,"r":true,"u":true,"d":false},"boundaryStone":{"c":true,"r":true,"u":true,"d":false},"huntingFacility":{"c":false,"r":false,"u":false,"d":false},"marker":{"c":true,"r":true,"u":true,"d":false},"forestTrack":{"c":false,"r":true,"u":false,"d":false},"workflow":{"c":false,"r":true,"u":true,"d":false},"contract":{"c":false,"r":false,"u":false,"d":false}},"companyId":"19e61c70-0b39-42f3-a790-e970fc1e4a31","rev":"14891ffc-7da4-4b9b-aacf-3f17e526c0d1","createdBy":"2711e26e-c648-4446-b37a-0991a5096768","createdAt":"2027-01-10T12:53:07.176Z","updatedBy":"2711e26e-c648-4446-b37a-0991a5096768","updatedAt":"2027-01-10T12:53:07.176Z"}');
INSERT INTO documents VALUES ('3b59e5a4-7faa-4693-bae0-7068584433bd', 'member', '19e61c70-0b39-42f3-a790-e970fc1e4a31', null, '2a03d46b-e1bb-490a-993c-d2b3556dc125', '14891ffc-7da4-4b9b-aacf-3f17e526c0d1', '2711e26e-c648-4446-b37a-0991a5096768', '2027-01-10T12:53:07.176Z', 0, 0, 0, null, null, null, null, null, null, null, null, null, null, 0, '{"id":"3b59e5a4-7faa-4693-bae0-7068584433bd","regionId":null,"deleted":false,"entity":"member","userId":"2711e26e-c648-4446-b37a-0991a5096768","email":"anna@forest.example","name":"Anna Berger","roleId":"2a03d46b-e1bb-490a-993c-d2b3556dc125","status":"active","invitationExpiresAt":null,"companyId":"19e61c70-0b39-42f3-a790-e970fc1e4a31","rev":"14891ffc-7da4-4b9b-aacf-3f17e526c0d1","createdBy":"2711e26e-c648-4446-b37a-0991a5096768","createdAt":"2027-01-10T12:53:07.176Z","updatedBy":"2711e26e-c648-4446-b37a-0991a5096768","updatedAt":"2027-01-10T12:53:07.176Z"}');
INSERT INTO documents VALUES ('8c56e242-da10-4337-9bf7-449be01b105a', 'geoObject', '19e61c70-0b39-42f3-a790-e970fc1e4a31', '81fb968e-fdfd-42b4-a666-928191449b80', null, 'f07a561c-e73f-492b-a7bc-c4795534af4d', '2711e26e-c648-4446-b37a-0991a5096768', '2027-01-10T12:53:07.986Z', 0, 0, 1, 'stand', 'synced stand', 'synced stand', 8298, 83, 11, 48, 11.001, 48.001, 1136555769600, 0, '{"id":"8c56e242-da10-4337-9bf7-449be01b105a","regionId":"81fb968e-fdfd-42b4-a666-928191449b80","deleted":false,"entity":"geoObject","name":"Synced stand","geometry":{"type":"Polygon","coordinates":[[[11,48],[11.001,48],[11.001,48.001],[11,48.001],[11,48]]]},"activeForest":true,"parentId":null,"archived":false,"type":"stand","attrs":{},"companyId":"19e61c70-0b39-42f3-a790-e970fc1e4a31","rev":"f07a561c-e73f-492b-a7bc-c4795534af4d","createdBy":"2711e26e-c648-4446-b37a-0991a5096768","createdAt":"2027-01-10T12:53:07.986Z","updatedBy":"2711e26e-c648-4446-b37a-0991a5096768","updatedAt":"2027-01-10T12:53:07.986Z","areaHa":0.83,"areaM2":8298,"perimeterM":372,"bounds":[11,48,11.001,48.001],"searchKey":"synced stand","sortKey":"synced stand"}');
INSERT INTO documents VALUES ('b64247fb-b066-422a-b948-0b96d91937d7', 'geoObject', '19e61c70-0b39-42f3-a790-e970fc1e4a31', '81fb968e-fdfd-42b4-a666-928191449b80', null, '9f12d9a2-2af0-452f-bc20-fe36a55d78ca', '2711e26e-c648-4446-b37a-0991a5096768', '2027-01-10T12:53:08.199Z', 0, 0, 1, 'stand', 'unsent stand', 'unsent stand', 8298, 83, 11, 48, 11.001, 48.001, 1136555769600, 0, '{"id":"b64247fb-b066-422a-b948-0b96d91937d7","regionId":"81fb968e-fdfd-42b4-a666-928191449b80","deleted":false,"entity":"geoObject","name":"Unsent stand","geometry":{"type":"Polygon","coordinates":[[[11,48],[11.001,48],[11.001,48.001],[11,48.001],[11,48]]]},"activeForest":true,"parentId":null,"archived":false,"type":"stand","attrs":{},"companyId":"19e61c70-0b39-42f3-a790-e970fc1e4a31","rev":"9f12d9a2-2af0-452f-bc20-fe36a55d78ca","createdBy":"2711e26e-c648-4446-b37a-0991a5096768","createdAt":"2027-01-10T12:53:08.199Z","updatedBy":"2711e26e-c648-4446-b37a-0991a5096768","updatedAt":"2027-01-10T12:53:08.199Z","areaHa":0.83,"areaM2":8298,"perimeterM":372,"bounds":[11,48,11.001,48.001],"searchKey":"unsent stand","sortKey":"unsent stand"}');
CREATE TABLE workflow_targets (
    object_id TEXT NOT NULL,
    workflow_id TEXT NOT NULL,
    status TEXT NOT NULL,
    PRIMARY KEY (object_id, workflow_id)
  ) WITHOUT ROWID;
CREATE TABLE server_versions (
    id TEXT PRIMARY KEY NOT NULL,
    scope_id TEXT NOT NULL,
    generation INTEGER NOT NULL,
    body TEXT
  );
INSERT INTO server_versions VALUES ('b64247fb-b066-422a-b948-0b96d91937d7', '81fb968e-fdfd-42b4-a666-928191449b80', 0, null);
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
INSERT INTO change_sets VALUES (1, 'f07a561c-e73f-492b-a7bc-c4795534af4d', '19e61c70-0b39-42f3-a790-e970fc1e4a31', 'applied', '2027-01-10T12:53:07.986Z', 1799585588120, 0, 1, 1041, null);
INSERT INTO change_sets VALUES (2, '9f12d9a2-2af0-452f-bc20-fe36a55d78ca', '19e61c70-0b39-42f3-a790-e970fc1e4a31', 'pending', '2027-01-10T12:53:08.199Z', null, 0, 1, 1041, null);
CREATE TABLE revisions (
    position INTEGER PRIMARY KEY AUTOINCREMENT,
    change_set_id TEXT NOT NULL REFERENCES change_sets (id) ON DELETE CASCADE,
    document_id TEXT NOT NULL,
    scope_id TEXT NOT NULL,
    base_rev TEXT,
    is_queued INTEGER NOT NULL,
    body TEXT NOT NULL
  );
INSERT INTO revisions VALUES (1, 'f07a561c-e73f-492b-a7bc-c4795534af4d', '8c56e242-da10-4337-9bf7-449be01b105a', '81fb968e-fdfd-42b4-a666-928191449b80', null, 0, '{"id":"8c56e242-da10-4337-9bf7-449be01b105a","regionId":"81fb968e-fdfd-42b4-a666-928191449b80","deleted":false,"entity":"geoObject","name":"Synced stand","geometry":{"type":"Polygon","coordinates":[[[11,48],[11.001,48],[11.001,48.001],[11,48.001],[11,48]]]},"activeForest":true,"parentId":null,"archived":false,"type":"stand","attrs":{},"companyId":"19e61c70-0b39-42f3-a790-e970fc1e4a31","rev":"f07a561c-e73f-492b-a7bc-c4795534af4d","createdBy":"2711e26e-c648-4446-b37a-0991a5096768","createdAt":"2027-01-10T12:53:07.986Z","updatedBy":"2711e26e-c648-4446-b37a-0991a5096768","updatedAt":"2027-01-10T12:53:07.986Z","areaHa":0.83,"areaM2":8298,"perimeterM":372,"bounds":[11,48,11.001,48.001],"searchKey":"synced stand","sortKey":"synced stand"}');
INSERT INTO revisions VALUES (2, '9f12d9a2-2af0-452f-bc20-fe36a55d78ca', 'b64247fb-b066-422a-b948-0b96d91937d7', '81fb968e-fdfd-42b4-a666-928191449b80', null, 1, '{"id":"b64247fb-b066-422a-b948-0b96d91937d7","regionId":"81fb968e-fdfd-42b4-a666-928191449b80","deleted":false,"entity":"geoObject","name":"Unsent stand","geometry":{"type":"Polygon","coordinates":[[[11,48],[11.001,48],[11.001,48.001],[11,48.001],[11,48]]]},"activeForest":true,"parentId":null,"archived":false,"type":"stand","attrs":{},"companyId":"19e61c70-0b39-42f3-a790-e970fc1e4a31","rev":"9f12d9a2-2af0-452f-bc20-fe36a55d78ca","createdBy":"2711e26e-c648-4446-b37a-0991a5096768","createdAt":"2027-01-10T12:53:08.199Z","updatedBy":"2711e26e-c648-4446-b37a-0991a5096768","updatedAt":"2027-01-10T12:53:08.199Z","areaHa":0.83,"areaM2":8298,"perimeterM":372,"bounds":[11,48,11.001,48.001],"searchKey":"unsent stand","sortKey":"unsent stand"}');
CREATE TABLE companies (
    id TEXT PRIMARY KEY NOT NULL,
    is_member INTEGER NOT NULL,
    epoch TEXT
  );
INSERT INTO companies VALUES ('19e61c70-0b39-42f3-a790-e970fc1e4a31', 1, 'c8114bc7-0cf4-11f2-9810-02fc00000001');
CREATE TABLE scopes (
    id TEXT PRIMARY KEY NOT NULL,
    company_id TEXT NOT NULL,
    cursor TEXT,
    generation INTEGER NOT NULL,
    is_resetting INTEGER NOT NULL,
    is_downloaded INTEGER NOT NULL,
    received_count INTEGER NOT NULL
  );
INSERT INTO scopes VALUES ('19e61c70-0b39-42f3-a790-e970fc1e4a31', '19e61c70-0b39-42f3-a790-e970fc1e4a31', 'c8114bc7-0cf4-11f2-9810-02fc00000001.11111111111111.10', 0, 0, 1, 8);
INSERT INTO scopes VALUES ('81fb968e-fdfd-42b4-a666-928191449b80', '19e61c70-0b39-42f3-a790-e970fc1e4a31', 'c8114bc7-0cf4-11f2-9810-02fc00000001.11111111111111.10', 0, 0, 1, 0);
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
CREATE TABLE settings (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);
INSERT INTO settings VALUES ('sync.lastSyncedAt', '2027-01-10T12:53:08.178Z');
CREATE INDEX documents_by_name ON documents (substr(region_id, -6), sort_key, search_key)
    WHERE entity = 'geoObject';
CREATE INDEX documents_by_size ON documents (substr(region_id, -6), area_m2)
    WHERE entity = 'geoObject';
CREATE INDEX documents_by_edit_time ON documents (region_id, entity, updated_at);
CREATE INDEX documents_by_cell ON documents (grid_cell) WHERE grid_cell IS NOT NULL;
CREATE INDEX documents_by_active_area ON documents (region_id, updated_at, area_hundredths)
    WHERE active_forest = 1 AND deleted = 0 AND archived = 0;
CREATE INDEX documents_by_owner ON documents (owner_id) WHERE owner_id IS NOT NULL;
CREATE INDEX workflow_targets_by_workflow ON workflow_targets (workflow_id);
CREATE TRIGGER workflow_inserted AFTER INSERT ON documents WHEN new.entity = 'workflow' BEGIN
    
  INSERT INTO workflow_targets (object_id, workflow_id, status)
  SELECT DISTINCT value, new.id, (SELECT new.body ->> '$.status')
  FROM json_each(new.body, '$.objectIds') WHERE NOT new.deleted;
  END;
CREATE TRIGGER workflow_updated AFTER UPDATE OF body ON documents WHEN new.entity = 'workflow' BEGIN
    DELETE FROM workflow_targets WHERE workflow_id = old.id;
    
  INSERT INTO workflow_targets (object_id, workflow_id, status)
  SELECT DISTINCT value, new.id, (SELECT new.body ->> '$.status')
  FROM json_each(new.body, '$.objectIds') WHERE NOT new.deleted;
  END;
CREATE TRIGGER workflow_deleted AFTER DELETE ON documents WHEN old.entity = 'workflow' BEGIN
    DELETE FROM workflow_targets WHERE workflow_id = old.id;
  END;
CREATE INDEX change_sets_by_status ON change_sets (status);
CREATE INDEX revisions_by_change_set ON revisions (change_set_id);
CREATE INDEX revisions_by_queued_document ON revisions (is_queued, document_id);
CREATE INDEX attachments_by_status ON attachments (status);
