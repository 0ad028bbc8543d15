import { isEntity, type Contract } from '@standbook/domain';
import type { Revision } from '../../../api';

export type ContractEvent =
  | 'created'
  | 'edited'
  | 'sellerSigned'
  | 'frozen'
  | 'sent'
  | 'signed'
  | 'void'
  | 'deleted'
  | 'restored';

export interface HistoryEntry extends Pick<Revision, 'isCurrent' | 'isLosing'> {
  version: Contract;
  /** The version that the author edited; undefined for the first one and until its page is loaded. */
  base: Contract | undefined;
  event: ContractEvent;
}

function getDraftEvent(
  version: Contract,
  base: Contract | undefined,
): ContractEvent {
  if (version.deleted) return 'deleted';
  if (base?.deleted) return 'restored';
  // Any edit removes both, so the last one that is present was added by this version.
  if (version.pdfAttachment) return 'frozen';
  return version.sellerSignature ? 'sellerSigned' : 'edited';
}

export function createHistoryEntries(
  revisions: readonly Revision[],
): HistoryEntry[] {
  return revisions.flatMap(
    ({ document: version, baseRev, isCurrent, isLosing }) => {
      if (!isEntity(version, 'contract')) return [];
      const baseDocument = revisions.find(
        ({ rev }) => rev === baseRev,
      )?.document;
      const base = isEntity(baseDocument, 'contract')
        ? baseDocument
        : undefined;
      const draftEvent =
        baseRev === null ? 'created' : getDraftEvent(version, base);
      const event = version.status === 'draft' ? draftEvent : version.status;
      return { version, base, event, isCurrent, isLosing };
    },
  );
}
