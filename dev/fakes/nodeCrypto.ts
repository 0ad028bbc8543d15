import type { CryptoService } from '@standbook/frontend/src/platform/crypto';
import { createHash, randomUUID } from 'node:crypto';

export const nodeCrypto: CryptoService = {
  createUuid: () => randomUUID(),
  computeSha256: async (bytes) =>
    createHash('sha256').update(bytes).digest('hex'),
};
