import type { AxiosInstance } from 'axios';

import type { ApiSchemas } from './httpClient';

export type RegisterRequest = ApiSchemas['RegisterRequest'];
export type LoginRequest = ApiSchemas['LoginRequest'];
export type NewSession = ApiSchemas['NewSession'];
export type Session = ApiSchemas['Session'];

export interface AuthApi {
  register(request: RegisterRequest): Promise<NewSession>;
  login(request: LoginRequest): Promise<NewSession>;
  getSession(signal?: AbortSignal): Promise<Session>;
  logout(): Promise<void>;
}

export function createAuthApi(http: AxiosInstance): AuthApi {
  return {
    register: async (request) =>
      (await http.post<NewSession>('/auth/register', request)).data,
    login: async (request) =>
      (await http.post<NewSession>('/auth/login', request)).data,
    getSession: async (signal) =>
      (await http.get<Session>('/auth/session', { signal })).data,
    async logout() {
      await http.post('/auth/logout');
    },
  };
}
