import { MAX_PASSWORD_BYTES } from '@standbook/domain';
import bcrypt from 'bcrypt';
import type { Config } from '../config/config';

/** Call it outside transactions: it takes about 250 ms. */
export function hashPassword(
  { bcryptCost }: Config,
  password: string,
): Promise<string> {
  return bcrypt.hash(password, bcryptCost);
}

/** Takes as long without a `passwordHash`, so that timing does not reveal which users exist. */
export async function verifyPassword(
  config: Config,
  password: string,
  passwordHash: string | undefined,
): Promise<boolean> {
  if (
    passwordHash === undefined ||
    Buffer.byteLength(password) > MAX_PASSWORD_BYTES
  ) {
    await hashPassword(config, password);
    return false;
  }
  return bcrypt.compare(password, passwordHash);
}
