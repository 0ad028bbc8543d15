import type { AxiosInstance } from 'axios';

import type { NewSession } from './authApi';
import type { ApiSchemas } from './httpClient';

export type Invitation = ApiSchemas['Invitation'];
export type InvitedRegisterRequest = ApiSchemas['InvitedRegisterRequest'];

export interface MembersApi {
  /** Also sends an open invitation again, with a new code. */
  inviteMember(
    companyId: string,
    request: ApiSchemas['InviteRequest'],
  ): Promise<void>;
  /** Also withdraws an invitation, and leaves the company. */
  removeMember(companyId: string, memberId: string): Promise<void>;
  inspectInvitation(code: string): Promise<Invitation>;
  acceptInvitation(code: string): Promise<void>;
  registerInvitedUser(request: InvitedRegisterRequest): Promise<NewSession>;
}

export function createMembersApi(http: AxiosInstance): MembersApi {
  return {
    async inviteMember(companyId, request) {
      await http.post(`/companies/${companyId}/invitations`, request);
    },
    async removeMember(companyId, memberId) {
      await http.delete(`/companies/${companyId}/members/${memberId}`);
    },
    inspectInvitation: async (code) =>
      (await http.post<Invitation>('/invitations/inspect', { code })).data,
    async acceptInvitation(code) {
      await http.post('/invitations/accept', { code });
    },
    registerInvitedUser: async (request) =>
      (await http.post<NewSession>('/invitations/register', request)).data,
  };
}
