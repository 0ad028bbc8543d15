import {
  compareNames,
  createFormatter,
  DomainError,
  TERMS,
  type Formatter,
  type MemberActor,
  type Region,
  type ReportRequest,
  type Terms,
} from '@standbook/domain';
import type { Executor } from '../database/database';
import {
  createDocumentReader,
  findDocument,
} from '../documents/documents.repository';
import { REPORT_TEXTS, type ReportTexts } from './report-texts';

export interface ReportScope {
  name: string;
  /** In name order. */
  regions: Region[];
}

/** What every sheet of one workbook shares. */
export interface ReportContext {
  executor: Executor;
  companyId: string;
  actor: MemberActor;
  scope: ReportScope;
  texts: ReportTexts;
  terms: Terms;
  format: Formatter;
  /** The names of the company's regions and members. */
  namesById: Map<string | null, string>;
}

/** Throws `NOT_FOUND` unless `scopeId` is the company or one of its operations or regions. */
export async function getReportScope(
  executor: Executor,
  companyId: string,
  scopeId: string,
): Promise<ReportScope> {
  const document = await findDocument(executor, companyId, scopeId);
  const isScope =
    document?.entity === 'company' ||
    document?.entity === 'operation' ||
    document?.entity === 'region';
  if (!isScope || document.deleted) {
    throw new DomainError('NOT_FOUND', { scopeId });
  }
  const regions = await createDocumentReader(executor, companyId).listByEntity(
    'region',
  );
  return {
    name: document.name,
    regions: regions
      .filter(({ id, operationId }) =>
        [id, operationId, companyId].includes(scopeId),
      )
      .sort((left, right) => compareNames(left.name, right.name)),
  };
}

export async function loadReportContext(
  executor: Executor,
  actor: MemberActor,
  { companyId, scopeId, language }: ReportRequest & { companyId: string },
): Promise<ReportContext> {
  const scope = await getReportScope(executor, companyId, scopeId);
  const members = await createDocumentReader(executor, companyId).listByEntity(
    'member',
  );
  return {
    executor,
    companyId,
    actor,
    scope,
    texts: REPORT_TEXTS[language],
    terms: TERMS[language],
    format: createFormatter(language),
    namesById: new Map([
      ...scope.regions.map(({ id, name }) => [id, name] as const),
      ...members.map(
        ({ id, name, email }) => [id, name || (email ?? '')] as const,
      ),
    ]),
  };
}
