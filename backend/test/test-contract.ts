import {
  computeSignatureHash,
  type ContractSignature,
  type DraftOf,
} from '@standbook/domain';
import { buildStumpageDraft } from '@standbook/domain/src/testing';
import type { ParsedMail } from 'mailparser';
import { randomUUID } from 'node:crypto';
import type { Test } from 'supertest';
import { updateLicence } from '../src/companies/companies.service';
import { computeSha256 } from '../src/media/media-storage';
import { createPdf, createPng } from './contract-files';
import type { TestClient } from './test-client';
import { createTestEmail, TestCompany } from './test-company';
import type { TestServer } from './test-server';
import { waitUntil } from './wait-until';

type StoredContract = DraftOf<'contract'> & { rev: string };

/** A draft with its frozen PDF, in a Pro company of its own. */
export class TestContract {
  private constructor(
    private readonly server: TestServer,
    readonly company: TestCompany,
    readonly draft: StoredContract,
    readonly pdfBytes: Buffer,
  ) {}

  static async create(
    server: TestServer,
    sellerEmail: string | null = createTestEmail(),
  ): Promise<TestContract> {
    const company = await TestCompany.register(server);
    await updateLicence(server.context, company.id, { tier: 'pro' });
    const client = company.administrator;
    const site = await client.save(
      company.buildObject({ type: 'fellingSite' }),
    );
    const [id, pdfAttachment] = [randomUUID(), randomUUID()];
    const pdfBytes = await createPdf();
    await client.uploadFile({ id: pdfAttachment, documentId: id }, pdfBytes);
    const draft = buildStumpageDraft({
      id,
      pdfAttachment,
      regionId: company.regionId,
      ownerObjectId: site.id,
      parties: {
        seller: { name: 'Eichgrund Forestry', email: sellerEmail },
        buyer: { name: 'Valley <b>Sawmill</b>', email: createTestEmail() },
      },
    });
    return new TestContract(
      server,
      company,
      await client.save(draft),
      pdfBytes,
    );
  }

  get client(): TestClient {
    return this.company.administrator;
  }

  get buyerEmail(): string {
    return this.draft.parties.buyer.email ?? '';
  }

  pull(): Promise<StoredContract> {
    return this.client.pullDocument(this.draft);
  }

  requestSend(rev = this.draft.rev, client = this.client): Test {
    return client
      .post(`/contracts/${this.draft.id}/send`)
      .send({ companyId: this.company.id, rev });
  }

  requestSignedCopy(client = this.client): Test {
    return client.get(`/contracts/${this.draft.id}/signed-copy`, {
      companyId: this.company.id,
    });
  }

  /** Waits for the recipient's mail at `index`, in order of arrival. */
  async waitForMail(recipient: string, index = 0): Promise<ParsedMail> {
    const listMails = (): ParsedMail[] =>
      this.server.smtpServer.listMails(recipient);
    await waitUntil(() => listMails().length > index);
    return listMails()[index] as ParsedMail;
  }

  /** Returns the path of the mailed link. */
  async send(): Promise<string> {
    const mailCount = this.server.smtpServer.listMails(this.buyerEmail).length;
    await this.requestSend((await this.pull()).rev).expect(204);
    const { text = '' } = await this.waitForMail(this.buyerEmail, mailCount);
    return /\/sign\/\w+/.exec(text)?.[0] ?? '';
  }

  /** Uploads the signature's image, and returns the current revision as signed without pushing it. */
  async buildSigned(
    overrides: Partial<ContractSignature> = {},
    hashedPdfBytes = this.pdfBytes,
  ): Promise<StoredContract> {
    const { id } = this.draft;
    const imageBytes = createPng();
    const imageAttachment = randomUUID();
    await this.client.uploadFile(
      { id: imageAttachment, documentId: id },
      imageBytes,
    );
    const signer = {
      method: 'device',
      signerName: 'Vera Valley',
      signedAt: '2027-01-09T10:00:00.000Z',
      imageAttachment,
      ...overrides,
    } as const;
    const hash = await computeSignatureHash(
      { contractId: id, signer, pdfBytes: hashedPdfBytes, imageBytes },
      computeSha256,
    );
    return {
      ...(await this.pull()),
      status: 'signed',
      signature: { hash, ...signer },
    };
  }
}
