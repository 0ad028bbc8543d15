import {
  computeSignatureHash,
  type Contract,
  type ContractSignature,
} from '@standbook/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { isApiError } from '../../../api';
import { useServices } from '../../../platform';
import { useContractFiles } from './useContractFiles';

export type VerificationStatus =
  'checking' | 'verified' | 'mismatch' | 'unavailable';

interface HashVerification {
  status: VerificationStatus;
  retry: () => void;
}

/** Recomputes the hash from the files, which are downloaded if they are not on the device. */
export function useHashVerification(
  contract: Contract,
  signature: ContractSignature,
): HashVerification {
  const { crypto, crashReporter } = useServices();
  const { readFile } = useContractFiles(contract);
  const [status, setStatus] = useState<VerificationStatus>('checking');
  const [retryCount, setRetryCount] = useState(0);

  const verifyHash = useEffectEvent(async (): Promise<VerificationStatus> => {
    if (!contract.pdfAttachment) return 'mismatch';
    try {
      const pdfBytes = await readFile(contract.pdfAttachment);
      const imageBytes = signature.imageAttachment
        ? await readFile(signature.imageAttachment)
        : null;
      const hash = await computeSignatureHash(
        { contractId: contract.id, signer: signature, pdfBytes, imageBytes },
        (bytes) => crypto.computeSha256(bytes),
      );
      return hash === signature.hash ? 'verified' : 'mismatch';
    } catch (error) {
      if (!isApiError(error)) crashReporter.reportError(error);
      return 'unavailable';
    }
  });

  useEffect(() => {
    let isCurrent = true;
    void verifyHash().then((result) => {
      if (isCurrent) setStatus(result);
    });
    return () => {
      isCurrent = false;
    };
  }, [signature.hash, retryCount]);

  return {
    status,
    retry: () => {
      setStatus('checking');
      setRetryCount(retryCount + 1);
    },
  };
}
