import {
  exportPreview,
  servePreviewExport,
} from '@standbook/dev/preview-export/preview-export';

/** Exports and serves the preview, unless PREVIEW_URL names a running one. */
export default async function setUpPreview(): Promise<
  (() => Promise<void>) | undefined
> {
  if (process.env.PREVIEW_URL) return undefined;
  exportPreview();
  const server = await servePreviewExport();
  process.env.PREVIEW_URL = server.url;
  return () => server.close();
}
