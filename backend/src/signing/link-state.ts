import type { Contract, ContractSignature } from '@standbook/domain';
import { findContract } from '../contracts/contracts.repository';
import {
  SIGNING_TOKEN,
  type SigningTokenPayload,
} from '../contracts/signing-token';
import type { Executor } from '../database/database';
import { inspectToken, type InspectedToken } from '../tokens/tokens.service';

type Link = SigningTokenPayload & { expiresAt: Date };

/** Only `open` and `signed` reveal the contract. */
export type LinkState =
  | { kind: 'open'; link: Link; contract: Contract }
  | {
      kind: 'signed';
      link: Link;
      contract: Contract;
      signature: ContractSignature;
    }
  | { kind: 'alreadySigned' | 'expired' | 'withdrawn'; link: Link }
  | { kind: 'unknown'; link: null };

function resolveLinkState(
  { status, payload, expiresAt }: InspectedToken<SigningTokenPayload>,
  contract: Contract | null,
): LinkState {
  const link = { ...payload, expiresAt };
  if (contract?.status === 'sent' && status === 'valid') {
    return { kind: 'open', link, contract };
  }
  if (status === 'expired') {
    return { kind: 'expired', link };
  }
  // The holder of a revoked link learns nothing about a sale to somebody else.
  if (
    contract?.status !== 'signed' ||
    !contract.signature ||
    contract.parties.buyer.email !== link.recipient
  ) {
    return { kind: 'withdrawn', link };
  }
  return status === 'used' && expiresAt > new Date()
    ? { kind: 'signed', link, contract, signature: contract.signature }
    : { kind: 'alreadySigned', link };
}

/** Changes nothing, because mail scanners open links. */
export async function getLinkState(
  executor: Executor,
  token: string,
): Promise<LinkState> {
  const inspected = await inspectToken(executor, SIGNING_TOKEN, token);
  if (!inspected) {
    return { kind: 'unknown', link: null };
  }
  const contract = await findContract(executor, {
    companyId: inspected.payload.companyId,
    contractId: inspected.subjectId,
  });
  return resolveLinkState(inspected, contract);
}
