import {
  type ExportFile,
  type PickedDocument,
  toSafeFileName,
} from '@standbook/frontend/src/platform';
import { loadPrintFonts } from '@standbook/frontend/src/platform/native/loadPrintFonts';
import { nativeImagePicker } from '@standbook/frontend/src/platform/native/nativeImagePicker';
import { fromByteArray } from 'base64-js';

import type { DeviceHost } from './deviceHost';

const chooseDocuments: DeviceHost['chooseDocuments'] = ({
  mimeTypes = [],
  isMultiple = false,
}) =>
  new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = mimeTypes.join(',');
    input.multiple = isMultiple;
    input.oncancel = () => resolve([]);
    input.onchange = () =>
      resolve(Array.from(input.files ?? [], toPickedDocument));
    input.click();
  });

function toPickedDocument(file: File): PickedDocument {
  return {
    name: file.name,
    sizeBytes: file.size,
    uri: URL.createObjectURL(file),
    uploadPart: file,
  };
}

function downloadFile({ name, mimeType, bytes }: ExportFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(
    new Blob([new Uint8Array(bytes)], { type: mimeType }),
  );
  link.download = toSafeFileName(name);
  link.click();
}

// Loaded at start, so that printing works offline as it does on a phone.
const printFonts = loadPrintFonts(async (uri) => {
  const response = await fetch(uri);
  return fromByteArray(new Uint8Array(await response.arrayBuffer()));
});

/** A page cannot print itself to PDF bytes, so another Chromium does it. */
async function renderPdf(html: string): Promise<Uint8Array> {
  if (window.renderPdfAsBase64) {
    const base64 = await window.renderPdfAsBase64(html);
    return Uint8Array.from(atob(base64), (text) => text.charCodeAt(0));
  }
  const printServerUrl = process.env.EXPO_PUBLIC_PRINT_SERVER_URL;
  if (!printServerUrl) {
    throw new Error(
      'Printing needs window.renderPdfAsBase64 or EXPO_PUBLIC_PRINT_SERVER_URL.',
    );
  }
  const response = await fetch(printServerUrl, { method: 'POST', body: html });
  if (!response.ok) {
    throw new Error(`Print server failed: ${await response.text()}`);
  }
  return new Uint8Array(await response.arrayBuffer());
}

export const browserHost: DeviceHost = {
  chooseDocuments,
  chooseImages: () => nativeImagePicker.pickImages('library'),
  downloadFile,
  loadFonts: () => printFonts,
  renderPdf,
};
