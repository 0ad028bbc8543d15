import { detectContentType } from './media-rules';

describe('detectContentType', () => {
  it.each([
    ['image/jpeg', [0xff, 0xd8, 0xff, 0xe0]],
    ['image/png', [137, 80, 78, 71, 13, 10, 26, 10, 0]],
    [
      'application/pdf',
      [...'%PDF-1.7'].map((character) => character.charCodeAt(0)),
    ],
  ])('recognises %s', (expected, bytes) => {
    expect(detectContentType(Uint8Array.from(bytes))).toBe(expected);
  });

  it('refuses an empty file', () => {
    expect(() => detectContentType(new Uint8Array())).toThrow(
      'not a JPEG, PNG or PDF',
    );
  });
});
