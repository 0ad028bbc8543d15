import {
  detectContentType,
  getContractTitle,
  type Contract,
} from '@standbook/domain';
import { useTranslation } from 'react-i18next';
import { usePdfExport, useRunAction } from '../../../components';
import { useServices } from '../../../platform';
import { renderContractPdf } from '../lib/contractPdf';
import { useContractFiles } from './useContractFiles';

const SCAN_EXTENSIONS: Record<string, string> = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
};

export interface ContractExport {
  pdfExport: ReturnType<typeof usePdfExport>;
  /** The frozen PDF, or a marked one while the contract is a draft. */
  exportPdf: () => Promise<void>;
  /** Freezes the PDF, so that the hash covers the pages that are signed on paper. */
  exportForPaper: () => Promise<void>;
  exportScan: (attachmentId: string) => Promise<unknown>;
}

export function useContractExport(contract: Contract): ContractExport {
  const { t } = useTranslation('contracts');
  const { shareSheet } = useServices();
  const pdfExport = usePdfExport();
  const runAction = useRunAction();
  const { readFile, freezePdf } = useContractFiles(contract);
  const { status, pdfAttachment, language, subject, parties } = contract;
  const name = [
    getContractTitle(contract, language),
    subject.name,
    parties.buyer.name,
  ].join(' - ');

  return {
    pdfExport,
    exportPdf: () =>
      status !== 'draft' && pdfAttachment
        ? pdfExport.exportPdf(name, () => readFile(pdfAttachment))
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
          name: `${name} - ${t('paper.scan')}.${SCAN_EXTENSIONS[mimeType]}`,
          mimeType,
          bytes,
        });
      }),
  };
}
