import type { AxiosInstance } from 'axios';

import type { NewSession } from './authApi';
import type { ApiSchemas } from './httpClient';

export type ChangePasswordRequest = ApiSchemas['ChangePasswordRequest'];
export type ResetPasswordRequest = ApiSchemas['ResetPasswordRequest'];
export type UpdateProfileRequest = ApiSchemas['UpdateProfileRequest'];
type User = ApiSchemas['User'];

export interface AccountApi {
  updateProfile(request: UpdateProfileRequest): Promise<User>;
  changePassword(request: ChangePasswordRequest): Promise<void>;
  requestPasswordReset(email: string): Promise<void>;
  resetPassword(request: ResetPasswordRequest): Promise<NewSession>;
  deleteAccount(password: string): Promise<void>;
}

export function createAccountApi(http: AxiosInstance): AccountApi {
  return {
    updateProfile: async (request) =>
      (await http.patch<User>('/account', request)).data,
    async changePassword(request) {
      await http.post('/auth/change-password', request);
    },
    async requestPasswordReset(email) {
      await http.post('/auth/forgot-password', { email });
    },
    resetPassword: async (request) =>
      (await http.post<NewSession>('/auth/reset-password', request)).data,
    async deleteAccount(password) {
      await http.post('/account/delete', { password });
    },
  };
}
