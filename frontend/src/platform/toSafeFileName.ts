// File systems allow 255 bytes, and a character takes up to 4.
const MAX_BASE_NAME_LENGTH = 60;

/** Keeps user text in `name` from forming a path, a URL part or a hidden file. */
export function toSafeFileName(name: string): string {
  const extension = /\.\w{1,10}$/.exec(name)?.[0] ?? '';
  const baseName = name
    .slice(0, name.length - extension.length)
    .replace(/[\\/:*?"<>|#%\p{Cc}]+/gu, '-')
    .replace(/^[.\s-]+/, '');
  const shortName = [...baseName].slice(0, MAX_BASE_NAME_LENGTH).join('');
  return `${shortName.trim() || 'Standbook'}${extension}`;
}
