import { PDFDocument } from '@cantoo/pdf-lib';
import { buildChangeSet } from '@standbook/domain/src/testing';
import { createHash, randomUUID } from 'node:crypto';
import { setUpServer } from '../../test/suite-server';
import { TestCompany } from '../../test/test-company';
import { TestContract } from '../../test/test-contract';

const getServer = setUpServer();
let contract: TestContract;

beforeEach(async () => {
  contract = await TestContract.create(getServer());
});

describe('sending', () => {
  it('marks the contract as sent and keeps its PDF', async () => {
    await contract.send();

    expect(await contract.pull()).toMatchObject({
      status: 'sent',
      pdfAttachment: contract.draft.pdfAttachment,
    });
  });

  it('refuses a revision that is no longer current', async () => {
    const response = await contract.requestSend(randomUUID());

    expect(response.body.error.code).toBe('CONTRACT_CHANGED');
  });

  it('keeps the draft if its PDF was never uploaded', async () => {
    const { rev } = await contract.client.save({
      ...contract.draft,
      pdfAttachment: randomUUID(),
    });

    const response = await contract.requestSend(rev);

    expect(response.body.error.code).toBe('CONTRACT_FILE_MISSING');
    expect(await contract.pull()).toMatchObject({ status: 'draft' });
  });
});

describe('access to sending and to the signed copy', () => {
  it.each([
    [
      'a field worker',
      'PERMISSION_DENIED',
      () => contract.company.addMember('fieldWorker'),
    ],
    [
      'another company',
      'NOT_A_MEMBER',
      async () => (await TestCompany.register(getServer())).administrator,
    ],
  ])('refuses %s with %s', async (_description, expectedCode, createClient) => {
    const client = await createClient();

    const responses = await Promise.all([
      contract.requestSend(contract.draft.rev, client),
      contract.requestSignedCopy(client),
    ]);

    expect(responses.map(({ body }) => body.error.code)).toEqual([
      expectedCode,
      expectedCode,
    ]);
  });
});

describe('a pushed signature', () => {
  async function pushSigned(
    ...parameters: Parameters<TestContract['buildSigned']>
  ): Promise<string[]> {
    const signed = await contract.buildSigned(...parameters);
    return contract.client.push(buildChangeSet([signed]));
  }

  it('is applied if its hash matches the files', async () => {
    expect(await pushSigned()).toEqual(['applied']);
  });

  it('is refused with a false hash', async () => {
    expect(await pushSigned({ hash: 'a'.repeat(64) })).toEqual([
      'SIGNATURE_HASH_MISMATCH',
    ]);
  });

  it('is refused if one byte of the PDF differs from what was hashed', async () => {
    const changedBytes = Buffer.from(contract.pdfBytes);
    changedBytes.writeUInt8(changedBytes.readUInt8(100) ^ 1, 100);

    expect(await pushSigned({}, changedBytes)).toEqual([
      'SIGNATURE_HASH_MISMATCH',
    ]);
  });

  it('is refused if it claims the e-mail method, even with a matching hash', async () => {
    await contract.send();

    expect(await pushSigned({ method: 'email' })).toEqual([
      'CONTRACT_SERVER_ONLY',
    ]);
  });

  it('is refused with the image of another contract', async () => {
    const otherContract = await TestContract.create(getServer());
    const { signature } = await otherContract.buildSigned();

    expect(
      await pushSigned({ imageAttachment: signature?.imageAttachment }),
    ).toEqual(['CONTRACT_FILE_MISSING']);
  });

  it('is refused with a false hash even if it would only be kept in history', async () => {
    const lateSignature = await contract.buildSigned({ hash: 'a'.repeat(64) });
    await pushSigned();

    expect(await contract.client.push(buildChangeSet([lateSignature]))).toEqual(
      ['SIGNATURE_HASH_MISMATCH'],
    );
  });
});

describe('the signed copy', () => {
  it('is mailed to both parties after a signature on the device', async () => {
    await contract.client.save(await contract.buildSigned());

    for (const party of Object.values(contract.draft.parties)) {
      expect(await contract.waitForMail(party.email ?? '')).toMatchObject({
        subject: 'Signed: Stumpage contract, Winter felling',
        attachments: [{ filename: 'Stumpage contract, Winter felling.pdf' }],
      });
    }
  });

  it("is mailed to the contract's author if the seller has no address", async () => {
    const unaddressed = await TestContract.create(getServer(), null);

    await unaddressed.client.save(await unaddressed.buildSigned());

    const author = unaddressed.company.getInitialDocument('member');
    const mail = await unaddressed.waitForMail(author.email ?? '');
    expect(mail.attachments).toHaveLength(1);
  });

  it.each(['Vera Valley', 'Łucja "Müller" 李'])(
    'has attachments that reproduce the hash of a signature by %s',
    async (signerName) => {
      const { signature } = await contract.client.save(
        await contract.buildSigned({ signerName }),
      );

      const response = await contract.requestSignedCopy().expect(200);

      const pdf = await PDFDocument.load(response.body as Buffer);
      const files = new Map(
        pdf.getAttachments().map(({ name, data }) => [name, data]),
      );
      const hash = createHash('sha256')
        .update(files.get('contract.pdf') ?? '')
        .update(files.get('signer-data.txt') ?? '')
        .digest('hex');
      expect(hash).toBe(signature?.hash);
    },
  );
});
