import type { DocumentOf } from '../documents';
import type { LicenceFigures } from './licence-figures';

const NOTICE_INTERVAL_MS = 24 * 60 * 60 * 1000;

export type LicenceNoticeKind = DocumentOf<'licenceEvent'>['kind'];

type PastNotice = Pick<
  DocumentOf<'licenceEvent'>,
  'kind' | 'activeHa' | 'createdAt'
>;

interface DueNotice {
  kind: LicenceNoticeKind;
  /** Epoch milliseconds before which it must not be sent. */
  earliestTime: number;
}

/** Returns the notice that the administrators are owed, or null if they are up to date. */
export function findDueNotice(
  { activeHa, changeHa }: LicenceFigures,
  invoiceDate: string,
  pastNotices: readonly PastNotice[],
): DueNotice | null {
  if (changeHa === null || changeHa === 0) return null;
  const kind = changeHa > 0 ? 'increase' : 'plannedReduction';
  const newestFirst = [...pastNotices].sort((a, b) =>
    b.createdAt.localeCompare(a.createdAt),
  );
  const [latest] = newestFirst;
  const isAlreadyReported =
    latest?.kind === kind &&
    latest.activeHa === activeHa &&
    latest.createdAt > invoiceDate;
  if (isAlreadyReported) return null;
  const latestOfKind = newestFirst.find((notice) => notice.kind === kind);
  return {
    kind,
    earliestTime: latestOfKind
      ? Date.parse(latestOfKind.createdAt) + NOTICE_INTERVAL_MS
      : 0,
  };
}
