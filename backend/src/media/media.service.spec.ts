import { LIMITS } from '@standbook/domain';
import { randomUUID } from 'node:crypto';
import { setUpServer } from '../../test/suite-server';
import { PDF_BYTES, type TestClient } from '../../test/test-client';
import { TestCompany } from '../../test/test-company';

const getServer = setUpServer();
let company: TestCompany;
let client: TestClient;

beforeEach(async () => {
  company = await TestCompany.register(getServer());
  client = company.administrator;
});

it.each([
  { extraBytes: 0, expectedStatus: 201 },
  { extraBytes: 1, expectedStatus: 413 },
])(
  'answers $expectedStatus to a file of 20 MB plus $extraBytes',
  async ({ extraBytes, expectedStatus }) => {
    const bytes = Buffer.concat(
      [PDF_BYTES],
      LIMITS.attachmentBytes + extraBytes,
    );

    expect((await client.uploadFile({}, bytes)).status).toBe(expectedStatus);
  },
);

it('keeps the first file when another is uploaded under its id', async () => {
  const fields = { id: randomUUID(), documentId: randomUUID() };
  await client.uploadFile(fields);

  await client.uploadFile(fields, Buffer.from('%PDF-other')).expect(409);

  expect((await client.get(`/media/${fields.id}`)).body).toEqual(PDF_BYTES);
});

it('hides a file from colleagues until its document arrives', async () => {
  const forester = await company.addMember('forester');
  const photo = company.buildPhoto(await client.save(company.buildObject()));
  await client.uploadFile({ id: photo.attachmentId, documentId: photo.id });

  const earlyDownload = await forester.get(`/media/${photo.attachmentId}`);
  await client.save(photo);
  const laterDownload = await forester.get(`/media/${photo.attachmentId}`);

  expect([earlyDownload.status, laterDownload.status]).toEqual([403, 200]);
});

it('refuses a file for a document that cannot own one', async () => {
  expect((await client.uploadFile({ documentId: company.id })).status).toBe(
    403,
  );
});

it('answers 400 to a truncated multipart body', async () => {
  const response = await client
    .post('/media')
    .type('multipart/form-data; boundary=edge')
    .send(
      '--edge\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n%PDF-',
    );

  expect([response.status, response.body.error.code]).toEqual([
    400,
    'VALIDATION_FAILED',
  ]);
});
