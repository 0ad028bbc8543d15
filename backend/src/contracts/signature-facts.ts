import {
  TERMS,
  type ContractFact,
  type ContractSignature,
  type Language,
} from '@standbook/domain';
import { formatUtcTime } from './format-utc-time';

const LABELS = {
  en: { signer: 'Signed by', time: 'Time', method: 'Method' },
  de: { signer: 'Unterschrieben von', time: 'Zeitpunkt', method: 'Verfahren' },
};

/** The same rows for the mail, the signing page and the signed copy. */
export function describeSignature(
  { signerName, signedAt, method }: ContractSignature,
  language: Language,
): ContractFact[] {
  const labels = LABELS[language];
  return [
    { label: labels.signer, value: signerName },
    { label: labels.time, value: formatUtcTime(signedAt, language) },
    { label: labels.method, value: TERMS[language].signatureMethod[method] },
  ];
}
