import {
  getActiveAreaChangeHa,
  sumDecimals,
  type DocumentChange,
  type ImportAccount,
  type ImportedObject,
  type ImportError,
} from '@standbook/domain';
import type { SkippedFeature } from './feature-batches';

const MAX_LISTED_FEATURE_COUNT = 10;

export function createEmptyAccount(): ImportAccount {
  return {
    storedCount: 0,
    updatedCount: 0,
    skippedCount: 0,
    storedByType: [],
    skippedGroups: [],
    landUseCount: 0,
    unreadValueCount: 0,
    activeAreaChangeHa: 0,
  };
}

export function countProcessedFeatures(account: ImportAccount): number {
  return account.storedCount + account.updatedCount + account.skippedCount;
}

export function recordSkip(
  account: ImportAccount,
  { reason, featureNumber }: SkippedFeature,
  error: ImportError | null = null,
): void {
  let group = account.skippedGroups.find(
    (other) => other.reason === reason && other.error?.code === error?.code,
  );
  if (!group) {
    group = { reason, error, count: 0, featureNumbers: [] };
    account.skippedGroups.push(group);
  }
  account.skippedCount += 1;
  group.count += 1;
  if (group.featureNumbers.length < MAX_LISTED_FEATURE_COUNT) {
    group.featureNumbers.push(featureNumber);
  }
}

function recordStoredType(
  account: ImportAccount,
  { type }: ImportedObject,
): void {
  const entry = account.storedByType.find((other) => other.type === type);
  if (entry) entry.count += 1;
  else account.storedByType.push({ type, count: 1 });
  account.storedCount += 1;
}

/** `changes` start with the change of the object. */
export function recordWrite(
  account: ImportAccount,
  object: ImportedObject,
  changes: DocumentChange[],
): void {
  if (changes[0]?.previous) account.updatedCount += 1;
  else recordStoredType(account, object);
  account.unreadValueCount += object.unreadValueCount;
  account.landUseCount += changes.filter(
    ({ next }) => next.entity === 'landUse' && !next.deleted,
  ).length;
  account.activeAreaChangeHa = sumDecimals([
    account.activeAreaChangeHa,
    ...changes.map(getActiveAreaChangeHa),
  ]);
}
