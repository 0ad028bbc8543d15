import { DomainError, SIGNATURE_VIEW_BOX } from '@standbook/domain';
import { PNG } from 'pngjs';

export const SIGNATURE_IMAGE_SIZE = {
  width: 2 * SIGNATURE_VIEW_BOX.width,
  height: 2 * SIGNATURE_VIEW_BOX.height,
};

/** More than a dot, and less than the shortest initial. */
const MIN_INK_PIXEL_COUNT = 300;
const CHANNEL_COUNT = 4;
const CHANNEL_MIDPOINT = 128;
const HEADER_CHUNK_TYPE = 'IHDR';
/** From the start of the header chunk's type. */
const HEADER_OFFSETS = { width: 4, height: 8, interlaceMethod: 16 };

/** The decoder allocates what the last header declares, and has no limit when interlaced. */
function hasAcceptableHeader(bytes: Buffer): boolean {
  const start = bytes.indexOf(HEADER_CHUNK_TYPE);
  return (
    start >= 0 &&
    start === bytes.lastIndexOf(HEADER_CHUNK_TYPE) &&
    bytes[start + HEADER_OFFSETS.interlaceMethod] === 0 &&
    bytes.readUInt32BE(start + HEADER_OFFSETS.width) <=
      SIGNATURE_IMAGE_SIZE.width &&
    bytes.readUInt32BE(start + HEADER_OFFSETS.height) <=
      SIGNATURE_IMAGE_SIZE.height
  );
}

function decodePng(bytes: Buffer): PNG {
  if (!hasAcceptableHeader(bytes)) {
    throw new DomainError('SIGNATURE_IMAGE_INVALID', SIGNATURE_IMAGE_SIZE);
  }
  try {
    return PNG.sync.read(bytes);
  } catch (error) {
    throw new DomainError('SIGNATURE_IMAGE_INVALID', { reason: String(error) });
  }
}

/** Ink is opaque and dark. */
function countInkPixels({ data }: PNG): number {
  let inkPixelCount = 0;
  for (let offset = 0; offset < data.length; offset += CHANNEL_COUNT) {
    const green = data.readUInt8(offset + 1);
    const alpha = data.readUInt8(offset + 3);
    if (alpha >= CHANNEL_MIDPOINT && green < CHANNEL_MIDPOINT)
      inkPixelCount += 1;
  }
  return inkPixelCount;
}

/** Returns the pixels as a new PNG, so that nothing else of the upload is kept. */
export function parseSignatureImage(base64: string): Buffer {
  const image = decodePng(Buffer.from(base64, 'base64'));
  const inkPixelCount = countInkPixels(image);
  if (inkPixelCount < MIN_INK_PIXEL_COUNT) {
    throw new DomainError('SIGNATURE_IMAGE_INVALID', { inkPixelCount });
  }
  return PNG.sync.write(image);
}
