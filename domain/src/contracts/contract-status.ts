import {
  contractSchema,
  type Contract,
  type ContractContent,
} from '../documents';
import type { ContractStatus, SignatureMethod } from '../vocabulary';

export const SIGNING_LINK_VALIDITY_DAYS = 14;

/** The fields that a draft has neither sent nor signed. */
export const UNSENT_DRAFT_FIELDS = {
  status: 'draft',
  pdfAttachment: null,
  sentAt: null,
  signature: null,
} as const;

const STATUS_PRIORITY: ContractStatus[] = ['signed', 'sent', 'draft'];

export function isContractLocked({ status }: ContractContent): boolean {
  return status === 'signed' || status === 'void';
}

export function isSentOrSigned({ status }: ContractContent): boolean {
  return status === 'sent' || status === 'signed';
}

/** German law requires written form for a hunting lease (§ 11 BJagdG). */
export function listSignatureMethods(
  contract: ContractContent,
): SignatureMethod[] {
  if (contract.kind === 'stumpage') {
    return ['device', 'email'];
  }
  return contract.usageKind === 'huntingLease'
    ? ['paper']
    : ['device', 'email', 'paper'];
}

/** Ignores document metadata and key order. */
export function isSameContract(
  first: ContractContent,
  second: ContractContent,
): boolean {
  return (
    JSON.stringify(contractSchema.parse(first)) ===
    JSON.stringify(contractSchema.parse(second))
  );
}

/** True if both would print as the same unsigned PDF. */
export function hasSameWording(
  first: ContractContent,
  second: ContractContent,
): boolean {
  const ignoredFields = { ...UNSENT_DRAFT_FIELDS, deleted: false };
  return isSameContract(
    { ...first, ...ignoredFields },
    { ...second, ...ignoredFields },
  );
}

/** Returns the row's most advanced contract that is not void; the newest of equals. */
export function findLandUseContract(
  contracts: Contract[],
  landUseId: string,
): Contract | null {
  const [contract] = contracts
    .filter(
      (candidate) =>
        candidate.kind === 'usage' &&
        candidate.landUseId === landUseId &&
        candidate.status !== 'void',
    )
    .sort(
      (first, second) =>
        STATUS_PRIORITY.indexOf(first.status) -
          STATUS_PRIORITY.indexOf(second.status) ||
        second.createdAt.localeCompare(first.createdAt),
    );
  return contract ?? null;
}
