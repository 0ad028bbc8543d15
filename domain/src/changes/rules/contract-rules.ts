import {
  hasSameWording,
  isSameContract,
  listSignatureMethods,
} from '../../contracts';
import { isEntity, type Contract } from '../../documents';
import type { ErrorCode, Violation } from '../../errors';
import type { Actor } from '../../permissions';
import { selectChanges, type EntityChange, type RuleContext } from './rule';

type ContractChange = EntityChange<'contract'>;

function getSubjectId(contract: Contract): string {
  return contract.kind === 'usage'
    ? contract.landUseId
    : contract.ownerObjectId;
}

function checkVoiding(signed: Contract, next: Contract): ErrorCode | null {
  return isSameContract({ ...signed, status: 'void' }, next)
    ? null
    : 'CONTRACT_LOCKED';
}

function checkSending(next: Contract, actor: Actor): ErrorCode | null {
  if (actor.kind !== 'system') {
    return 'CONTRACT_SERVER_ONLY';
  }
  if (!listSignatureMethods(next).includes('email')) {
    return 'CONTRACT_PAPER_ONLY';
  }
  if (next.parties.buyer.email === null) {
    return 'CONTRACT_EMAIL_MISSING';
  }
  return next.pdfAttachment && next.sentAt && !next.signature
    ? null
    : 'CONTRACT_STATE_INVALID';
}

function checkSigning(
  { previous, next }: ContractChange,
  actor: Actor,
): ErrorCode | null {
  const { signature, pdfAttachment } = next;
  if (!signature || !pdfAttachment) {
    return 'CONTRACT_STATE_INVALID';
  }
  if (signature.method === 'email' && actor.kind !== 'system') {
    return 'CONTRACT_SERVER_ONLY';
  }
  if (!listSignatureMethods(next).includes(signature.method)) {
    return next.kind === 'usage'
      ? 'CONTRACT_PAPER_ONLY'
      : 'CONTRACT_STATE_INVALID';
  }
  const isComplete =
    signature.method === 'email'
      ? previous?.status === 'sent'
      : signature.imageAttachment !== null;
  return isComplete ? null : 'CONTRACT_STATE_INVALID';
}

function checkTargetStatus(
  change: ContractChange,
  actor: Actor,
): ErrorCode | null {
  const { next } = change;
  switch (next.status) {
    case 'draft':
      return next.signature || next.sentAt ? 'CONTRACT_STATE_INVALID' : null;
    case 'sent':
      return checkSending(next, actor);
    case 'signed':
      return checkSigning(change, actor);
    case 'void':
      return next.signature ? 'CONTRACT_STATE_INVALID' : null;
  }
}

function hasOutdatedPdf(previous: Contract, next: Contract): boolean {
  return (
    next.pdfAttachment !== null &&
    next.pdfAttachment === previous.pdfAttachment &&
    !hasSameWording(previous, next)
  );
}

function checkContractChange(
  change: ContractChange,
  actor: Actor,
): ErrorCode | null {
  const { previous, next } = change;
  if (previous?.status === 'void') {
    return 'CONTRACT_LOCKED';
  }
  if (previous?.status === 'signed') {
    return checkVoiding(previous, next);
  }
  if (next.deleted && next.status !== 'draft') {
    return 'CONTRACT_LOCKED';
  }
  if (previous && getSubjectId(previous) !== getSubjectId(next)) {
    return 'DOCUMENT_TYPE_CHANGED';
  }
  if (previous && hasOutdatedPdf(previous, next)) {
    return 'CONTRACT_STATE_INVALID';
  }
  return checkTargetStatus(change, actor);
}

export function checkContractChanges({
  changes,
  actor,
}: RuleContext): Promise<Violation | null> {
  const [violation] = selectChanges(changes, 'contract').flatMap((change) => {
    const code = checkContractChange(change, actor);
    return code ? [{ code, documentId: change.next.id }] : [];
  });
  return Promise.resolve(violation ?? null);
}

/** A link that was sent under Pro stays valid, since its signer has no say in the tier. */
function requiresProTier({ previous, next }: ContractChange): boolean {
  const isExempt =
    next.status === 'void' ||
    next.deleted ||
    next.signature?.method === 'email';
  return next.kind === 'stumpage' && (previous === null || !isExempt);
}

export async function checkContractTier({
  companyId,
  changes,
  resultingState,
}: RuleContext): Promise<Violation | null> {
  const change = selectChanges(changes, 'contract').find(requiresProTier);
  if (!change) {
    return null;
  }
  const [company] = await resultingState.getDocuments([companyId]);
  return isEntity(company, 'company') && company.tier === 'pro'
    ? null
    : { code: 'PRO_TIER_REQUIRED', documentId: change.next.id };
}
