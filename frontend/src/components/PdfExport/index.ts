export { PdfProgressSheet } from './PdfProgressSheet';
export { useCreatePdfContext } from './useCreatePdfContext';
export { usePdfExport } from './usePdfExport';
