import { useEffect, useRef, useState } from 'react';

import type { PdfContext } from '../../pdf';
import { useServices } from '../../platform';
import { useRunAction } from '../hooks/useRunAction';
import { useCreatePdfContext } from './useCreatePdfContext';

const INITIAL_PROGRESS = 0.05;
/** The rest of the bar stands for printing, which reports no progress. */
const RENDERED_PROGRESS = 0.8;

/** Returns HTML to print, or the bytes of an existing PDF. */
type RenderPdf = (context: PdfContext) => Promise<string | Uint8Array>;

export interface PdfExport {
  /** `name` is the file name without its extension. Never rejects. */
  exportPdf: (name: string, render: RenderPdf) => Promise<void>;
  /** From 0 to 1; null while no export runs. */
  progress: number | null;
  cancelExport: () => void;
}

/** Renders, prints and shares a document. Show its state with `PdfProgressSheet`. */
export function usePdfExport(): PdfExport {
  const { printer, shareSheet } = useServices();
  const createContext = useCreatePdfContext();
  const runAction = useRunAction();
  const [progress, setProgress] = useState<number | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancelExport(): void {
    controllerRef.current?.abort();
    setProgress(null);
  }

  /** Resolves to null when `signal` was aborted. */
  async function createPdf(
    render: RenderPdf,
    signal: AbortSignal,
  ): Promise<Uint8Array | null> {
    function reportProgress(renderProgress: number): void {
      if (signal.aborted) throw new Error('The PDF export was cancelled.');
      setProgress(
        Math.max(renderProgress * RENDERED_PROGRESS, INITIAL_PROGRESS),
      );
    }
    try {
      reportProgress(0);
      const content = await render(await createContext(reportProgress));
      reportProgress(1);
      const bytes =
        typeof content === 'string'
          ? await printer.printToPdf(content)
          : content;
      return signal.aborted ? null : bytes;
    } catch (error) {
      if (signal.aborted) return null;
      throw error;
    } finally {
      if (!signal.aborted) setProgress(null);
    }
  }

  async function exportPdf(name: string, render: RenderPdf): Promise<void> {
    controllerRef.current?.abort();
    const controller = new AbortController();
    controllerRef.current = controller;
    await runAction(async () => {
      const bytes = await createPdf(render, controller.signal);
      if (!bytes) return;
      await shareSheet.shareFile({
        name: `${name}.pdf`,
        mimeType: 'application/pdf',
        bytes,
      });
    });
  }

  return { exportPdf, progress, cancelExport };
}
