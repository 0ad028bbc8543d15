import {
  detectContentType,
  FILE_EXTENSIONS,
  getContractTitle,
  type Contract,
} from '@standbook/domain';
import { useTranslation } from 'react-i18next';
import { NetworkError } from '../../../api';
import { showToast, usePdfExport, useRunAction } from '../../../components';
import { useServices } from '../../../platform';
import { useApiClient, useSyncClient } from '../../../store';
import { renderContractPdf } from '../lib/contractPdf';
import { useContractFiles } from './useContractFiles';

export interface ContractExport {
  pdfExport: ReturnType<typeof usePdfExport>;
  /** The frozen PDF, or a marked one while the contract is a draft. */
  exportPdf: () => Promise<void>;
  /** Freezes the PDF, so that the hash covers the pages that are signed on paper. */
  exportForPaper: () => Promise<void>;
  /** The frozen PDF and the signature record, as the server mails them. */
  exportSignedCopy: () => Promise<void>;
  exportScan: (attachmentId: string) => Promise<unknown>;
}

export function useContractExport(contract: Contract): ContractExport {
  const { t } = useTranslation('contracts');
  const { shareSheet } = useServices();
  const api = useApiClient();
  const syncClient = useSyncClient();
  const pdfExport = usePdfExport();
  const runAction = useRunAction();
  const { readFile, freezePdf } = useContractFiles(contract);
  const { status, pdfAttachment, language, subject, parties } = contract;
  const name = [
    getContractTitle(contract, language),
    subject.name,
    parties.buyer.name,
  ].join(' - ');

  async function downloadSignedCopy(): Promise<Uint8Array> {
    // The server may not have a signature from this device yet.
    await syncClient.syncNow();
    return api.contracts.downloadSignedCopy(contract.id, contract.companyId);
  }

  /** An e-mailed signature came after the PDF was frozen, so only the signed copy shows it. */
  async function readFinalPdf(attachmentId: string): Promise<Uint8Array> {
    if (status !== 'signed' || contract.signature?.method !== 'email')
      return readFile(attachmentId);
    try {
      return await downloadSignedCopy();
    } catch (error) {
      if (!(error instanceof NetworkError)) throw error;
      const bytes = await readFile(attachmentId);
      showToast({ message: t('signature.offlineExport') });
      return bytes;
    }
  }

  return {
    pdfExport,
    exportSignedCopy: () =>
      pdfExport.exportPdf(
        t('signature.copyFileName', { name, lng: language }),
        downloadSignedCopy,
      ),
    exportPdf: () =>
      status !== 'draft' && pdfAttachment
        ? pdfExport.exportPdf(name, () => readFinalPdf(pdfAttachment))
        : pdfExport.exportPdf(
            t('pdf.draftFileName', { name, lng: language }),
            (context) =>
              renderContractPdf(context, contract, { isDraft: true }),
          ),
    exportForPaper: () =>
      pdfExport.exportPdf(name, async () =>
        readFile((await freezePdf()).pdfAttachment),
      ),
    exportScan: (attachmentId) =>
      runAction(async () => {
        const bytes = await readFile(attachmentId);
        const mimeType = detectContentType(bytes);
        await shareSheet.shareFile({
          name: `${name} - ${t('paper.scan')}.${FILE_EXTENSIONS[mimeType]}`,
          mimeType,
          bytes,
        });
      }),
  };
}
