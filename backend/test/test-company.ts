import {
  createPermissionMatrix,
  isEntity,
  type AnyDocument,
  type BuiltinRoleKey,
  type DocumentOf,
  type DraftOf,
  type Entity,
  type Member,
  type PermissionAction,
  type PermissionSubject,
  type RegisterRequest,
} from '@standbook/domain';
import { buildObjectDraft } from '@standbook/domain/src/testing';
import { randomUUID } from 'node:crypto';
import request from 'supertest';
import type { NewSessionDto } from '../src/auth/dto/session.dto';
import { createDocumentReader } from '../src/documents/documents.repository';
import { addMember } from './add-member';
import { TestClient } from './test-client';
import type { TestServer } from './test-server';

export const TEST_PASSWORD = 'correct horse battery';

type IsAllowed = (
  subject: PermissionSubject,
  action: PermissionAction,
) => boolean;

export function createTestEmail(): string {
  return `${randomUUID()}@forest.example`;
}

export function buildRegistration(
  overrides: Partial<RegisterRequest> = {},
): RegisterRequest {
  return {
    name: 'Anna Berger',
    email: createTestEmail(),
    password: TEST_PASSWORD,
    companyName: 'Berger Forst',
    operationName: 'Mühlau',
    regionName: 'North range',
    language: 'en',
    ...overrides,
  };
}

export function buildRole(isAllowed: IsAllowed): DraftOf<'role'> {
  return {
    entity: 'role',
    id: randomUUID(),
    name: 'Custom role',
    perms: createPermissionMatrix(isAllowed),
  };
}

/** A newly registered company. Each test makes its own, so tests share no data. */
export class TestCompany {
  private constructor(
    private readonly server: TestServer,
    readonly administrator: TestClient,
    /** The company scope as it was after registration. */
    readonly initialDocuments: AnyDocument[],
  ) {}

  static async register(server: TestServer): Promise<TestCompany> {
    const response = await request(server.url)
      .post('/auth/register')
      .send(buildRegistration())
      .expect(201);
    const { token, user, companyIds } = response.body as NewSessionDto;
    const client = new TestClient({
      url: server.url,
      token,
      userId: user.id,
      companyId: companyIds[0] ?? '',
      regionId: '',
    });
    const { documents } = await client.pull('company');
    const regionId = documents.find(({ entity }) => entity === 'region')?.id;
    return new TestCompany(server, client.withSession({ regionId }), documents);
  }

  get id(): string {
    return this.administrator.session.companyId;
  }

  get regionId(): string {
    return this.administrator.session.regionId;
  }

  getInitialDocument<E extends Entity>(entity: E): DocumentOf<E> {
    const document = this.initialDocuments.find((candidate) =>
      isEntity(candidate, entity),
    );
    if (!document) {
      throw new Error(`A new company has no ${entity}`);
    }
    return document;
  }

  getRoleId(builtinKey: BuiltinRoleKey): string {
    const roles = this.initialDocuments.filter((document) =>
      isEntity(document, 'role'),
    );
    return roles.find((role) => role.builtinKey === builtinKey)?.id ?? '';
  }

  /** Builds a stand in the company's region unless `overrides` say otherwise. */
  buildObject(
    overrides: Partial<DraftOf<'geoObject'>> = {},
  ): DraftOf<'geoObject'> {
    return buildObjectDraft({ regionId: this.regionId, ...overrides });
  }

  buildRegion(): DraftOf<'region'> {
    const operationId = this.getInitialDocument('operation').id;
    return {
      entity: 'region',
      id: randomUUID(),
      operationId,
      name: 'South range',
    };
  }

  buildPhoto(object: DraftOf<'geoObject'>): DraftOf<'photo'> {
    return {
      entity: 'photo',
      id: randomUUID(),
      regionId: this.regionId,
      objectId: object.id,
      objectType: object.type,
      attachmentId: randomUUID(),
      thumbnailAttachmentId: randomUUID(),
      width: 4,
      height: 3,
    };
  }

  async addMember(role: BuiltinRoleKey | DraftOf<'role'>): Promise<TestClient> {
    const email = createTestEmail();
    const { userId } = await addMember(this.server.context, {
      companyId: this.id,
      email,
      password: TEST_PASSWORD,
      name: 'Ben Keller',
      roleId: typeof role === 'string' ? this.getRoleId(role) : role.id,
    });
    const response = await request(this.server.url)
      .post('/auth/login')
      .send({ email, password: TEST_PASSWORD })
      .expect(200);
    const { token } = response.body as NewSessionDto;
    return this.administrator.withSession({ token, userId });
  }

  async listMembers(): Promise<Member[]> {
    const reader = createDocumentReader(this.server.context.database, this.id);
    return reader.listByEntity('member');
  }

  async getMember({ userId }: TestClient): Promise<Member> {
    const members = await this.listMembers();
    const member = members.find((candidate) => candidate.userId === userId);
    if (!member) {
      throw new Error(`The user ${userId} has no member document`);
    }
    return member;
  }

  async removeMember(client: TestClient): Promise<void> {
    const { id } = await this.getMember(client);
    await this.administrator
      .delete(`/companies/${this.id}/members/${id}`)
      .expect(204);
  }
}
