import {
  listSignatureMethods,
  type Contract,
  type ContractStatus,
} from '@standbook/domain';

export interface TimelineStep {
  status: ContractStatus;
  /** Null for a step that still lies ahead. */
  reachedAt: string | null;
}

/** Leaves out the steps that were skipped or can no longer happen. */
export function listTimelineSteps(contract: Contract): TimelineStep[] {
  const { status, createdAt, sentAt, signature, updatedAt } = contract;
  const canBeSent =
    status === 'draft' && listSignatureMethods(contract).includes('email');
  const steps: TimelineStep[] = [{ status: 'draft', reachedAt: createdAt }];
  // A fourth step does not fit a phone, and the history has the date.
  const isVoidedSignature = status === 'void' && signature !== null;
  if ((sentAt || canBeSent) && !isVoidedSignature)
    steps.push({ status: 'sent', reachedAt: sentAt });
  if (signature || status !== 'void')
    steps.push({ status: 'signed', reachedAt: signature?.signedAt ?? null });
  // Void is final, so it is the last write.
  if (status === 'void') steps.push({ status: 'void', reachedAt: updatedAt });
  return steps;
}
