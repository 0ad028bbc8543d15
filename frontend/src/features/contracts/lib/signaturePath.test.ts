import { LIMITS } from '@standbook/domain';
import {
  extendStroke,
  isSignatureEmpty,
  startStroke,
  toSignaturePath,
} from './signaturePath';

describe('a drawn signature', () => {
  it('is empty when it has only taps', () => {
    expect(isSignatureEmpty([[[10, 10]], [[300, 200]]])).toBe(true);
  });

  it('is not empty once it has a stroke of some length', () => {
    expect(
      isSignatureEmpty([
        [
          [10, 10],
          [110, 10],
        ],
      ]),
    ).toBe(false);
  });

  it('curves through the midpoints of a stroke', () => {
    expect(
      toSignaturePath([
        [
          [0, 0],
          [10, 20],
          [30, 0],
        ],
      ]),
    ).toBe('M0 0Q10 20 20 10L30 0');
  });

  it('stays within the path limit however long the signer draws', () => {
    let strokes = startStroke([], [100, 100]);
    for (let index = 0; index < 10_000; index += 1) {
      strokes = extendStroke(strokes, index % 2 ? [100, 100] : [599, 299]);
    }

    expect(toSignaturePath(strokes).length).toBeLessThan(
      LIMITS.signaturePathLength,
    );
  });
});
