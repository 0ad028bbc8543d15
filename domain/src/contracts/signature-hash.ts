import type { ContractSignature } from '../documents';

// A global in Node and Hermes, which the ECMAScript typings do not include.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

/** The coordinate space of a drawn signature. */
export const SIGNATURE_VIEW_BOX = { width: 600, height: 300 } as const;

export type SignerData = Pick<
  ContractSignature,
  'method' | 'signerName' | 'signedAt'
>;

export interface SignedMaterial {
  contractId: string;
  signer: SignerData;
  pdfBytes: Uint8Array;
  imageBytes: Uint8Array | null;
}

/** Returns the digest as lowercase hexadecimal text. */
type Sha256Function = (bytes: Uint8Array) => Promise<string> | string;

/** The text that follows the PDF's bytes in the hash input. */
export function serialiseSignerData(
  contractId: string,
  { method, signerName, signedAt }: SignerData,
  imageSha256: string | null,
): string {
  return JSON.stringify([
    contractId,
    method,
    signerName,
    signedAt,
    imageSha256,
  ]);
}

export async function computeSignatureHash(
  { contractId, signer, pdfBytes, imageBytes }: SignedMaterial,
  computeSha256: Sha256Function,
): Promise<string> {
  const imageSha256 = imageBytes && (await computeSha256(imageBytes));
  const textBytes = new TextEncoder().encode(
    serialiseSignerData(contractId, signer, imageSha256),
  );
  const hashInput = new Uint8Array(pdfBytes.length + textBytes.length);
  hashInput.set(pdfBytes);
  hashInput.set(textBytes, pdfBytes.length);
  return computeSha256(hashInput);
}
