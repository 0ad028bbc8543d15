import {
  computeSignatureHash,
  detectContentType,
  isEntity,
  type Contract,
  type DrawnSignature,
  type SignerData,
} from '@standbook/domain';
import { useCreatePdfContext } from '../../../components';
import { useServices } from '../../../platform';
import { useSyncClient } from '../../../store';
import { replaceRevision } from '../lib/contractEdits';
import { renderContractPdf } from '../lib/contractPdf';

interface StoredFile {
  id: string;
  bytes: Uint8Array;
}

interface ContractFiles {
  readFile: (attachmentId: string) => Promise<Uint8Array>;
  /** Prints the final PDF and stores it on the device. */
  createPdf: (buyerSignature?: DrawnSignature) => Promise<StoredFile>;
  /** Saves the final PDF with the contract unless it has one. Resolves to its id and the contract's revision. */
  freezePdf: () => Promise<{ pdfAttachment: string; rev: string }>;
  /** Saves the contract as signed, with exactly the wording that `pdf` shows. */
  saveSignature: (
    signer: SignerData,
    pdf: StoredFile,
    imageBytes: Uint8Array,
  ) => Promise<void>;
}

export function useContractFiles(contract: Contract): ContractFiles {
  const { crypto, files, printer } = useServices();
  const syncClient = useSyncClient();
  const createPdfContext = useCreatePdfContext();
  const { companyId } = contract;

  async function storeFile(bytes: Uint8Array): Promise<StoredFile> {
    const { id } = await syncClient.saveAttachment({
      companyId,
      bytes,
      mimeType: detectContentType(bytes),
    });
    return { id, bytes };
  }

  async function createPdf(
    buyerSignature?: DrawnSignature,
  ): Promise<StoredFile> {
    const markup = await renderContractPdf(await createPdfContext(), contract, {
      isDraft: false,
      buyerSignature,
    });
    return storeFile(await printer.printToPdf(markup));
  }

  return {
    createPdf,
    readFile: async (attachmentId) =>
      files.readBytes(await syncClient.loadAttachment(companyId, attachmentId)),
    async freezePdf() {
      if (contract.pdfAttachment)
        return { pdfAttachment: contract.pdfAttachment, rev: contract.rev };
      const { id: pdfAttachment } = await createPdf();
      const [change] = await syncClient.commitChangeSet(companyId, [
        replaceRevision(contract, { ...contract, pdfAttachment }),
      ]);
      if (!isEntity(change?.next, 'contract'))
        throw new Error('commitChangeSet returned no contract revision.');
      return { pdfAttachment, rev: change.next.rev };
    },
    async saveSignature(signer, pdf, imageBytes) {
      const image = await storeFile(imageBytes);
      const hash = await computeSignatureHash(
        { contractId: contract.id, signer, pdfBytes: pdf.bytes, imageBytes },
        (bytes) => crypto.computeSha256(bytes),
      );
      await syncClient.commitChangeSet(companyId, [
        {
          ...contract,
          status: 'signed',
          pdfAttachment: pdf.id,
          signature: { ...signer, imageAttachment: image.id, hash },
        },
      ]);
    },
  };
}
