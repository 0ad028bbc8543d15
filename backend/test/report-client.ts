import { eq } from 'drizzle-orm';
import ExcelJS, { type Workbook } from 'exceljs';
import type { ParsedMail } from 'mailparser';
import { users } from '../src/database/schema';
import type { TestClient } from './test-client';
import type { TestServer } from './test-server';
import { waitUntil } from './wait-until';

export async function receiveReport(
  server: TestServer,
  client: TestClient,
  body: object = {},
): Promise<ParsedMail> {
  const { companyId } = client.session;
  const [user] = await server.context.database
    .select()
    .from(users)
    .where(eq(users.id, client.userId));
  await client
    .post(`/companies/${companyId}/reports`)
    .send({ scopeId: companyId, language: 'en', ...body })
    .expect(204);
  const findMail = (): ParsedMail | undefined =>
    server.smtpServer
      .listMails(user?.email ?? '')
      .find(({ subject = '' }) => /^(Report|Bericht):/.test(subject));
  await waitUntil(() => findMail() !== undefined);
  return findMail() as ParsedMail;
}

export function parseWorkbook(
  bytes: Uint8Array = new Uint8Array(),
): Promise<Workbook> {
  return new ExcelJS.Workbook().xlsx.load(new Uint8Array(bytes).buffer);
}

export function readSummary(workbook: Workbook): Record<string, unknown> {
  const rows = workbook.worksheets[0]?.getSheetValues() as unknown[][];
  return Object.fromEntries(
    rows.filter(Boolean).map(([, label, value]) => [String(label), value]),
  );
}
