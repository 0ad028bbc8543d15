import { IMPORT_LIMITS, LIMITS, type ErrorBody } from '@standbook/domain';
import { buildChangeSet } from '@standbook/domain/src/testing';
import type { Response } from 'supertest';
import type { ImportDto } from '../src/imports/dto/import.dto';
import { computeSha256 } from '../src/media/media-storage';
import { uploadFiles } from './import-client';
import { OPERATIONS, type Field, type Operation } from './openapi-operations';
import {
  buildValidInput,
  hasFieldIn,
  isIdField,
  listInvalidValues,
  sendInput,
  startRequest,
  type Caller,
  type Input,
} from './openapi-requests';
import { setUpServer } from './suite-server';
import { PDF_BYTES } from './test-client';
import { createTestEmail, TestCompany } from './test-company';
import { TestContract } from './test-contract';

const UNUSUAL_TEXTS = ['a\u0000\r\nb', "'; -- ../%s🌲", '€'.repeat(1000)];
const CSV_FILE = { name: 'trees.csv', bytes: Buffer.from('lon,lat\n11,48\n') };

const getServer = setUpServer();
let owner: Caller;
let outsider: TestCompany;
/** Valid values, with the ids of the owner's company. A new kind of id goes here. */
let knownValues: Input;

beforeAll(async () => {
  const { company, client, draft } = await TestContract.create(getServer());
  const upload = await uploadFiles(client, [CSV_FILE]).expect(201);
  const member = await company.getMember(await company.addMember('forester'));
  owner = client.session;
  outsider = await TestCompany.register(getServer());
  knownValues = {
    '/contracts/id': draft.id,
    '/documents/id': draft.id,
    '/imports/id': (upload.body as ImportDto).id,
    '/media/id': draft.pdfAttachment,
    '/sync/companyId': company.id,
    '/sync/sequence': 0,
    changeSets: [buildChangeSet([company.buildObject()])],
    companyId: company.id,
    documentId: draft.id,
    email: createTestEmail(),
    epoch: (await client.pull('company')).epoch,
    memberId: member.id,
    objectIds: [draft.ownerObjectId],
    regionId: company.regionId,
    rev: draft.rev,
    roleId: company.getRoleId('forester'),
    scopeId: company.regionId,
    sha256: computeSha256(PDF_BYTES),
  };
});

function sendRequest(
  caller: Caller,
  operation: Operation,
  overrides: Input = {},
): Promise<Response> {
  const input = { ...buildValidInput(operation, knownValues), ...overrides };
  return sendInput(caller, operation, input);
}

function sendRawBody(
  operation: Operation,
  contentType: string,
  body: string,
): Promise<Response> {
  const input = buildValidInput(operation, knownValues);
  return startRequest(owner, operation, input).type(contentType).send(body);
}

function describeOutcome({ status, body }: Response): string {
  return `${status} ${(body as Partial<ErrorBody>).error?.code}`;
}

/** The signing page ignores a parameter that a mail program has mangled. */
function isLenientField({ path }: Operation, { location }: Field): boolean {
  return path === '/sign/{token}' && location === 'query';
}

/** Sends one request for each field and value, and describes each outcome. */
async function tryFieldValues(
  operation: Operation,
  listValues: (field: Field) => unknown[],
): Promise<string[]> {
  const outcomes: string[] = [];
  for (const field of operation.fields) {
    for (const value of listValues(field)) {
      const overrides = { [field.name]: value };
      const response = await sendRequest(owner, operation, overrides);
      outcomes.push(
        `${describeOutcome(response)} for ${field.name}=${JSON.stringify(value)}`,
      );
    }
  }
  return outcomes;
}

describe.each(OPERATIONS.filter(({ isPublic }) => !isPublic))(
  '$method $path',
  (operation) => {
    it.each([undefined, 'not.a.token'])(
      'refuses the session token %s',
      async (token) => {
        const response = await sendRequest({ ...owner, token }, operation);

        expect(describeOutcome(response)).toBe('401 UNAUTHENTICATED');
      },
    );
  },
);

describe.each(OPERATIONS.filter(({ fields }) => fields.length > 0))(
  '$method $path',
  (operation) => {
    it('refuses each value that its schema forbids', async () => {
      const outcomes = await tryFieldValues(operation, (field) =>
        isLenientField(operation, field) ? [] : listInvalidValues(field),
      );

      expect(outcomes.filter((text) => !/^400 [A-Z]/.test(text))).toEqual([]);
    });

    it('has no server error for unusual text', async () => {
      const outcomes = await tryFieldValues(operation, ({ location }) =>
        location === 'file' ? [Buffer.alloc(0)] : UNUSUAL_TEXTS,
      );

      expect(outcomes.filter((text) => text.startsWith('5'))).toEqual([]);
    });
  },
);

describe.each(OPERATIONS.filter((operation) => hasFieldIn(operation, 'json')))(
  '$method $path',
  (operation) => {
    it.each([
      ['application/json', '{"truncated":'],
      ['application/json', '[]'],
      ['application/json; charset=unknown', '{}'],
      ['text/plain', 'text'],
    ])('refuses the %s body %s', async (contentType, body) => {
      const response = await sendRawBody(operation, contentType, body);

      expect(describeOutcome(response)).toBe('400 VALIDATION_FAILED');
    });

    it('refuses an oversized body', async () => {
      const body = ' '.repeat(LIMITS.pushBodyBytes + 1);

      const response = await sendRawBody(operation, 'application/json', body);

      expect(describeOutcome(response)).toBe('413 PAYLOAD_TOO_LARGE');
    });
  },
);

describe.each(OPERATIONS.filter((operation) => hasFieldIn(operation, 'file')))(
  '$method $path',
  (operation) => {
    it.each([
      ['multipart/form-data', 'no boundary'],
      ['multipart/form-data; boundary=b', '--b\r\ntruncated'],
      ['application/json', '{}'],
    ])('refuses the %s body %j', async (contentType, body) => {
      const response = await sendRawBody(operation, contentType, body);

      expect(describeOutcome(response)).toBe('400 VALIDATION_FAILED');
    });

    it('refuses an oversized file', async () => {
      const bytes = Buffer.alloc(IMPORT_LIMITS.uploadMb * 1024 * 1024 + 1);
      const fileField = operation.fields.find(
        ({ location }) => location === 'file',
      );

      const response = await sendRequest(owner, operation, {
        [fileField?.name ?? '']: bytes,
      });

      expect(describeOutcome(response)).toMatch(/^413 \w+_TOO_LARGE$/);
    });
  },
);

describe("a member of another company, with the owner's ids", () => {
  const REFUSAL_PATTERN = /^(403|404|409|422) [A-Z]/;

  function listIdNames({ fields }: Operation): string[] {
    return fields
      .filter((field) => isIdField(field) && field.isRequired)
      .map(({ name }) => name);
  }

  it.each(OPERATIONS.filter(({ fields }) => fields.some(isIdField)))(
    'is refused by $method $path',
    async (operation) => {
      const { session } = outsider.administrator;

      const response = await sendRequest(session, operation);

      expect(describeOutcome(response)).toMatch(
        /^(403 NOT_A_MEMBER|404 NOT_FOUND)$/,
      );
    },
  );

  it.each(
    OPERATIONS.filter((operation) => {
      const names = listIdNames(operation);
      return names.includes('companyId') && names.length > 1;
    }),
  )(
    'is refused by $method $path under its own companyId',
    async (operation) => {
      const { session } = outsider.administrator;

      const response = await sendRequest(session, operation, {
        companyId: outsider.id,
      });

      expect(describeOutcome(response)).toMatch(REFUSAL_PATTERN);
    },
  );
});
