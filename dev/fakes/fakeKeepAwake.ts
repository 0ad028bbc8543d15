import type { KeepAwake } from '@standbook/frontend/src/platform';

export interface FakeKeepAwake extends KeepAwake {
  isActive(): boolean;
}

export function createFakeKeepAwake(): FakeKeepAwake {
  const locks = new Set<symbol>();
  return {
    acquireLock() {
      const lock = Symbol('keep-awake lock');
      locks.add(lock);
      return () => locks.delete(lock);
    },
    isActive: () => locks.size > 0,
  };
}
