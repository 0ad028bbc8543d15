import { UNSENT_DRAFT_FIELDS } from '@standbook/domain';
import request, { type Test } from 'supertest';
import { expireTokens } from '../../test/single-use-codes';
import { setUpServer } from '../../test/suite-server';
import { createPng } from '../../test/contract-files';
import { TestContract } from '../../test/test-contract';

const getServer = setUpServer();
let contract: TestContract;
let linkPath: string;

function requestPath(path: string): Test {
  return request(getServer().url).get(path);
}

function submitSignature(overrides: object = {}): Test {
  return request(getServer().url)
    .post(linkPath)
    .send({
      signerName: 'Vera Valley',
      isConfirmed: true,
      image: createPng().toString('base64'),
      ...overrides,
    });
}

async function saveChange(fields: object): Promise<void> {
  await contract.client.save({ ...(await contract.pull()), ...fields });
}

beforeEach(async () => {
  contract = await TestContract.create(getServer());
  linkPath = await contract.send();
});

describe('an open link', () => {
  it('changes nothing when it is opened twice', async () => {
    const expected = await contract.pull();

    await requestPath(linkPath).expect(200);
    await requestPath(linkPath).expect(200);

    expect(await contract.pull()).toEqual(expected);
  });

  it("shows the users' text as text", async () => {
    const { text } = await requestPath(linkPath);

    expect(text).toContain('Valley &lt;b&gt;Sawmill');
    expect(text).not.toContain('<b>');
  });

  it('switches to German', async () => {
    const { text } = await requestPath(`${linkPath}?language=de`);

    expect(text).toContain('Vertrag unterschreiben');
  });

  it('serves the frozen PDF', async () => {
    const { body } = await requestPath(`${linkPath}/contract.pdf`);

    expect(body).toEqual(contract.pdfBytes);
  });

  it('allows no inline code and no other host', async () => {
    const response = await requestPath(linkPath);

    const sources = response
      .get('Content-Security-Policy')
      ?.split('; ')
      .map((directive) => directive.replace(/^\S+ /, ''));
    expect(new Set(sources)).toEqual(new Set(["'none'", "'self'"]));
  });
});

describe('a submission', () => {
  it('signs the frozen PDF', async () => {
    await submitSignature().expect(204);

    expect(await contract.pull()).toMatchObject({
      status: 'signed',
      pdfAttachment: contract.draft.pdfAttachment,
      signature: { method: 'email', signerName: 'Vera Valley' },
    });
  });

  it('gives one signature when two arrive at once', async () => {
    const responses = await Promise.all([
      submitSignature({ signerName: 'First Signer' }),
      submitSignature({ signerName: 'Second Signer' }),
    ]);

    const { revisions } = await contract.client.getHistory(contract.draft.id);
    expect(responses.map(({ status }) => status).sort()).toEqual([204, 410]);
    expect(
      revisions.filter(
        ({ document }) => 'signature' in document && document.signature,
      ),
    ).toHaveLength(1);
  });

  it.each([
    ['a blank name', { signerName: ' ' }, 'VALIDATION_FAILED'],
    ['no confirmation', { isConfirmed: false }, 'VALIDATION_FAILED'],
    [
      'an empty pad',
      { image: createPng({ isBlank: true }).toString('base64') },
      'SIGNATURE_IMAGE_INVALID',
    ],
    [
      'an oversized image',
      { image: createPng({ width: 1201 }).toString('base64') },
      'SIGNATURE_IMAGE_INVALID',
    ],
    [
      'a truncated image',
      { image: createPng().subarray(0, 40).toString('base64') },
      'SIGNATURE_IMAGE_INVALID',
    ],
  ])(
    'with %s is refused, and leaves the link open',
    async (_description, overrides, expectedCode) => {
      const response = await submitSignature(overrides);

      expect(response.body.error.code).toBe(expectedCode);
      await submitSignature().expect(204);
    },
  );
});

describe.each<[string, string, () => Promise<unknown>]>([
  [
    '14 days',
    'This link has expired',
    () => expireTokens(getServer().context.database),
  ],
  [
    'an edit',
    'This link was withdrawn',
    () => saveChange({ ...UNSENT_DRAFT_FIELDS, conditions: 'Changed' }),
  ],
  ['voiding', 'This link was withdrawn', () => saveChange({ status: 'void' })],
  ['sending again', 'This link was withdrawn', () => contract.send()],
  [
    'a signature on the device',
    'This contract is already signed',
    async () => contract.client.save(await contract.buildSigned()),
  ],
])('a link after %s', (_description, expectedTitle, closeLink) => {
  beforeEach(() => closeLink());

  it(`says "${expectedTitle}" and shows no terms`, async () => {
    const { text } = await requestPath(linkPath);

    expect(text).toContain(expectedTitle);
    expect(text).not.toContain('Winter felling');
  });

  it('gives no PDF and takes no signature', async () => {
    const responses = await Promise.all([
      requestPath(`${linkPath}/contract.pdf`),
      submitSignature(),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([410, 410]);
  });
});

it("answers an unknown link in the browser's language", async () => {
  const response = await requestPath('/sign/UNKNOWN').set(
    'Accept-Language',
    'de-AT',
  );

  expect(response.status).toBe(404);
  expect(response.text).toContain('Dieser Link ist ungültig');
});
