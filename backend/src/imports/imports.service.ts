import {
  canImport,
  DomainError,
  hasPermission,
  isAdministrator,
  isEntity,
  listForbiddenTypes,
  type MemberActor,
  type SourceLayer,
} from '@standbook/domain';
import { randomUUID } from 'node:crypto';
import type { AppContext } from '../context';
import { runTransaction, type Executor } from '../database/database';
import { findDocument } from '../documents/documents.repository';
import type { SourceFile } from '../geodata/readers/raw-layer';
import { getLicenceFigures } from '../licence/licence.service';
import { getCompanyAccess } from '../members/memberships.service';
import type {
  ImportChoiceDto,
  ImportDto,
  ImportForecastDto,
  ImportScopeDto,
} from './dto/import.dto';
import { checkStatus, getImportAccess } from './import-access';
import { createEmptyAccount } from './import-accounting';
import { openLayer, storeUploads } from './import-files';
import { expireImportJob, runImportJob, undoImportJob } from './import-jobs';
import { createLayerSignature } from './import-reading.service';
import { runImportTransaction } from './import-transaction';
import {
  hasWritingImport,
  insertImport,
  listStartedImports,
  updateImport,
  type ImportRecord,
} from './imports.repository';
import { forecastAccount } from './run-import';

const UPLOAD_LIFETIME_MS = 24 * 60 * 60 * 1000;

function toDto(record: ImportRecord): ImportDto {
  const { fileNames, createdAt } = record;
  const fileName =
    fileNames.find((name) => /\.shp$/i.test(name)) ?? fileNames[0];
  return {
    ...record,
    fileName: fileName ?? '',
    createdAt: createdAt.toISOString(),
  };
}

async function checkRegionExists(
  executor: Executor,
  { companyId, regionId }: ImportScopeDto,
): Promise<void> {
  const region = await findDocument(executor, companyId, regionId);
  if (!isEntity(region, 'region') || region.deleted) {
    throw new DomainError('NOT_FOUND', { regionId });
  }
}

/** Refuses the whole import if the role lacks one of its types. */
async function authoriseChoice(
  { config }: AppContext,
  record: ImportRecord,
  { role }: MemberActor,
  { layerIndex, mapping }: ImportChoiceDto,
): Promise<SourceLayer> {
  checkStatus(record, ['draft']);
  const { layer } = await openLayer(config, record, layerIndex);
  const [type] = listForbiddenTypes(role, layer, mapping);
  if (type) throw new DomainError('PERMISSION_DENIED', { type });
  return layer;
}

export async function createImport(
  { database, config }: AppContext,
  userId: string,
  scope: ImportScopeDto,
  uploads: SourceFile[],
): Promise<ImportDto> {
  const { actor } = await getCompanyAccess(database, userId, scope.companyId);
  if (!canImport(actor.role)) throw new DomainError('PERMISSION_DENIED');
  await checkRegionExists(database, scope);
  if (uploads.length === 0) {
    throw new DomainError('VALIDATION_FAILED', {
      path: 'files',
      reason: 'files is required',
    });
  }

  const record: ImportRecord = {
    ...scope,
    id: randomUUID(),
    userId,
    status: 'draft',
    createdAt: new Date(),
    fileNames: uploads.map(({ name }) => name),
    layerSignature: null,
    readingId: null,
    choice: null,
    featureCount: 0,
    bounds: null,
    account: createEmptyAccount(),
    revertedCount: 0,
    keptCount: 0,
    error: null,
  };
  await runTransaction(database, async (transaction) => {
    await insertImport(transaction, record);
    await expireImportJob.enqueue(
      transaction,
      { importId: record.id },
      { runAt: new Date(Date.now() + UPLOAD_LIFETIME_MS) },
    );
  });
  await storeUploads(config, record.id, uploads);
  return toDto(record);
}

export async function forecastImport(
  context: AppContext,
  { userId, signal }: { userId: string; signal: AbortSignal },
  importId: string,
  choice: ImportChoiceDto,
): Promise<ImportForecastDto> {
  const { record, actor } = await getImportAccess(context, userId, importId);
  await authoriseChoice(context, record, actor, choice);
  const account = await forecastAccount(context, record, choice, {
    actor,
    signal,
  });
  const figures = await getLicenceFigures(context.database, record.companyId);
  return { account, currentActiveHa: figures.activeHa };
}

/** Applies the changes that `prepare` returns and queues `job`, if no import writes to the region. */
async function startJob(
  context: AppContext,
  payload: { userId: string; importId: string },
  job: typeof runImportJob,
  prepare: (
    record: ImportRecord,
    actor: MemberActor,
  ) => Promise<Partial<ImportRecord>>,
): Promise<ImportDto> {
  const { userId, importId } = payload;
  const { actor } = await getImportAccess(context, userId, importId);
  return runImportTransaction(
    context,
    importId,
    async ({ executor }, record) => {
      const startedRecord = { ...record, ...(await prepare(record, actor)) };
      if (await hasWritingImport(executor, record)) {
        throw new DomainError('IMPORT_ALREADY_RUNNING');
      }
      await updateImport(executor, startedRecord);
      await job.enqueue(executor, { ...payload, companyId: record.companyId });
      return toDto(startedRecord);
    },
  );
}

export function startImport(
  context: AppContext,
  userId: string,
  importId: string,
  choice: ImportChoiceDto,
): Promise<ImportDto> {
  const payload = { userId, importId };
  return startJob(context, payload, runImportJob, async (record, actor) => {
    const layer = await authoriseChoice(context, record, actor, choice);
    return {
      status: 'running',
      choice,
      layerSignature: createLayerSignature(layer),
      featureCount: layer.featureCount,
      bounds: layer.bounds,
    };
  });
}

export function startUndo(
  context: AppContext,
  userId: string,
  importId: string,
): Promise<ImportDto> {
  const payload = { userId, importId };
  return startJob(context, payload, undoImportJob, async (record, actor) => {
    checkStatus(record, ['finished', 'failed']);
    const forbidden = record.account.storedByType.find(
      ({ type }) => !hasPermission(actor.role, type, 'd'),
    );
    if (forbidden) {
      throw new DomainError('PERMISSION_DENIED', { type: forbidden.type });
    }
    return { status: 'undoing', error: null };
  });
}

export async function getImport(
  context: AppContext,
  userId: string,
  importId: string,
): Promise<ImportDto> {
  return toDto((await getImportAccess(context, userId, importId)).record);
}

export async function listImports(
  { database }: AppContext,
  userId: string,
  scope: ImportScopeDto,
): Promise<ImportDto[]> {
  const { actor } = await getCompanyAccess(database, userId, scope.companyId);
  await checkRegionExists(database, scope);
  const ownerId = isAdministrator(actor.role) ? null : userId;
  return (await listStartedImports(database, scope, ownerId)).map(toDto);
}
