import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';

import type { CryptoService } from '../crypto';

export const nativeCrypto: CryptoService = {
  createUuid: () => randomUUID(),
  async computeSha256(bytes) {
    const hash = await digest(
      CryptoDigestAlgorithm.SHA256,
      new Uint8Array(bytes),
    );
    return Array.from(new Uint8Array(hash), (byte) =>
      byte.toString(16).padStart(2, '0'),
    ).join('');
  },
};
