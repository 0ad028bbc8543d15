import type { ControllableServer } from '@standbook/dev/network/controllable-server';
import { createHash, randomUUID } from 'node:crypto';
import {
  matchError,
  registerAccount,
  type Account,
  type JsonResponse,
} from './contract-client';

const PDF_TEXT = '%PDF-1.7\n%%EOF\n';

function computeSha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

export function describeMediaContract(
  getServer: () => ControllableServer,
): void {
  let account: Account;
  let id: string;
  let documentId: string;

  beforeEach(async () => {
    account = await registerAccount(getServer().url);
    id = randomUUID();
    documentId = randomUUID();
  });

  /** Always claims to send a PNG, whatever `content` is. */
  function uploadFile(
    content: string | null,
    sha256 = computeSha256(content ?? ''),
  ): Promise<JsonResponse> {
    const form = new FormData();
    const fields = { id, companyId: account.companyId, documentId, sha256 };
    Object.entries(fields).forEach(([name, value]) => form.append(name, value));
    if (content !== null) {
      form.append(
        'file',
        new File([content], 'picture.png', { type: 'image/png' }),
      );
    }
    return account.client.post('/media', form);
  }

  it('serves an uploaded file with the type of its bytes', async () => {
    await uploadFile(PDF_TEXT);

    const response = await account.client.send(`/media/${id}`);

    expect([
      response.headers.get('Content-Type'),
      await response.text(),
    ]).toEqual(['application/pdf', PDF_TEXT]);
  });

  it('answers a repeated upload with the same id', async () => {
    await uploadFile(PDF_TEXT);

    expect(await uploadFile(PDF_TEXT)).toMatchObject({
      status: 201,
      body: { id },
    });
  });

  it('refuses another file under the same id', async () => {
    await uploadFile(PDF_TEXT);

    expect(await uploadFile('%PDF-other')).toMatchObject(
      matchError(409, 'MEDIA_ID_CONFLICT'),
    );
  });

  it('refuses a file that does not match its hash', async () => {
    expect(await uploadFile(PDF_TEXT, computeSha256('other'))).toMatchObject(
      matchError(422, 'MEDIA_CHECKSUM_MISMATCH'),
    );
  });

  it('refuses a file that only claims to be a picture', async () => {
    expect(await uploadFile('<html>')).toMatchObject(
      matchError(415, 'MEDIA_TYPE_UNSUPPORTED'),
    );
  });

  it('refuses an upload without a file', async () => {
    expect(await uploadFile(null)).toMatchObject(
      matchError(400, 'VALIDATION_FAILED'),
    );
  });

  it("answers 404 for another company's file", async () => {
    await uploadFile(PDF_TEXT);
    const outsider = await registerAccount(getServer().url);

    expect(await outsider.client.get(`/media/${id}`)).toMatchObject(
      matchError(404, 'NOT_FOUND'),
    );
  });
}
