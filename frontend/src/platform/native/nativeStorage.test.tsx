import { digest } from 'expo-crypto';
import { setItemAsync } from 'expo-secure-store';

import { nativeCrypto } from './nativeCrypto';
import { nativeSecureStorage } from './nativeSecureStorage';
import { nativeSqlite } from './nativeSqlite';

const mockStatement = {
  executeForRawResultAsync: jest.fn(),
  finalizeAsync: jest.fn(),
};

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => ({ prepareAsync: async () => mockStatement }),
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  setItemAsync: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

describe('nativeSqlite', () => {
  it('binds the parameters, returns rows as arrays and finalizes', async () => {
    mockStatement.executeForRawResultAsync.mockResolvedValue({
      getAllAsync: async () => [['Oak', 12]],
    });
    const connection = await nativeSqlite.openDatabase('test.db');

    const rows = await connection.executeStatement('SELECT ?, ?', ['Oak', 12]);

    expect(rows).toEqual([['Oak', 12]]);
    expect(mockStatement.executeForRawResultAsync).toHaveBeenCalledWith([
      'Oak',
      12,
    ]);
    expect(mockStatement.finalizeAsync).toHaveBeenCalledTimes(1);
  });

  it('throws the statement error when finalizing fails too', async () => {
    mockStatement.executeForRawResultAsync.mockRejectedValue(
      new Error('disk is full'),
    );
    mockStatement.finalizeAsync.mockRejectedValue(new Error('finalize failed'));
    const connection = await nativeSqlite.openDatabase('test.db');

    await expect(connection.executeStatement('', [])).rejects.toThrow(
      'disk is full',
    );
  });
});

describe('nativeCrypto', () => {
  it('hashes the bytes and returns zero-padded hexadecimal text', async () => {
    jest.mocked(digest).mockResolvedValue(Uint8Array.of(0, 10, 255).buffer);

    const hash = await nativeCrypto.computeSha256(Uint8Array.of(1, 2));

    expect(digest).toHaveBeenCalledWith('SHA-256', Uint8Array.of(1, 2));
    expect(hash).toBe('000aff');
  });
});

describe('nativeSecureStorage', () => {
  it('keeps an item out of backups', async () => {
    await nativeSecureStorage.setItem('session', 'token');

    expect(setItemAsync).toHaveBeenCalledWith('session', 'token', {
      keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
    });
  });
});
