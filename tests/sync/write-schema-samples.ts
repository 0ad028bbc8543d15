import { startBackendProcess } from '@standbook/dev/backend-process';
import { registerCompany } from '@standbook/dev/company/company-client';
import { getRepositoryPath } from '@standbook/dev/repository-paths';
import { buildObjectDraft } from '@standbook/domain/src/testing';
import { MIGRATIONS } from '@standbook/frontend/src/database/migrations';
import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { MysqlServer } from '../interop/support/mysql-server';
import { TestDevice } from './support/test-device';

/** Leaves one stand synced and one unsent, as the migration tests expect. */
async function createSampleDevice(
  server: Parameters<typeof registerCompany>[0],
): Promise<TestDevice> {
  const { administrator, regionId } = await registerCompany(server, {
    name: 'Anna Berger',
    email: 'anna@forest.example',
    password: 'spruce-and-beech',
    companyName: 'Berger Forestry',
    operationName: 'Home estate',
    regionName: 'North range',
  });
  const device = new TestDevice(administrator);
  const commitStand = (name: string): Promise<unknown> =>
    device.commit([buildObjectDraft({ id: randomUUID(), regionId, name })]);
  await device.open();
  await device.downloadEverything();
  await commitStand('Synced stand');
  await device.sync();
  await commitStand('Unsent stand');
  return device;
}

function quoteValue(value: unknown): string {
  return typeof value === 'string'
    ? `'${value.replaceAll("'", "''")}'`
    : JSON.stringify(value);
}

/** Returns the statements that recreate the database. Triggers follow the rows. */
function dumpDevice(device: TestDevice): Promise<string> {
  return device.read(async (reader) => {
    const objects = await reader.values<[string, string, string]>(
      sql`SELECT type, name, sql FROM sqlite_schema WHERE name NOT LIKE 'sqlite_%' ORDER BY type <> 'table'`,
    );
    const statements = [`PRAGMA user_version = ${MIGRATIONS.length}`];
    for (const [type, name, definition] of objects) {
      statements.push(definition);
      if (type !== 'table') continue;
      for (const row of await reader.values(
        sql`SELECT * FROM ${sql.identifier(name)}`,
      )) {
        statements.push(
          `INSERT INTO ${name} VALUES (${row.map(quoteValue).join(', ')})`,
        );
      }
    }
    return statements.map((statement) => `${statement};\n`).join('');
  });
}

async function dumpServer(mysql: MysqlServer): Promise<string> {
  const dump = await mysql.runClient('mysqldump', [
    '--compact',
    '--hex-blob',
    'standbook',
  ]);
  // MariaDB lacks MySQL's default collation, so the sample leaves it to the server.
  return `SET foreign_key_checks = 0;\n${dump.replaceAll(' COLLATE=utf8mb4_0900_ai_ci', '')}`;
}

async function writeSamples(mysql: MysqlServer): Promise<void> {
  const server = await startBackendProcess({
    DATABASE_URL: `mysql://root@127.0.0.1:${mysql.port}/standbook`,
  });
  const device = await createSampleDevice(server).finally(() => server.close());
  const migrationFiles = await readdir(getRepositoryPath('backend/migrations'));
  const serverVersion = migrationFiles.filter((name) =>
    name.endsWith('.sql'),
  ).length;
  await writeFile(
    getRepositoryPath(
      `backend/test/schema-samples/version-${serverVersion}.sql`,
    ),
    await dumpServer(mysql),
  );
  await writeFile(
    getRepositoryPath(
      `frontend/src/database/testing/schemaSamples/version-${MIGRATIONS.length}.sql`,
    ),
    await dumpDevice(device),
  );
  await device.close();
}

async function main(): Promise<void> {
  const directory = await mkdtemp(path.join(tmpdir(), 'standbook-samples-'));
  const mysql = await MysqlServer.create(directory);
  try {
    await writeSamples(mysql);
  } finally {
    await mysql.kill();
    await rm(directory, { recursive: true });
  }
}

main().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
