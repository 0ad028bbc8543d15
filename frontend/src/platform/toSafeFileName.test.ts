import { toSafeFileName } from './toSafeFileName';

describe('toSafeFileName', () => {
  it.each([
    ['Mühlau Łąka.pdf', 'Mühlau Łąka.pdf'],
    ['Eichgrund 12/4.pdf', 'Eichgrund 12-4.pdf'],
    ['../../secret.pdf', 'secret.pdf'],
    ['50% #1?\n.png', '50- -1-.png'],
    ['/.pdf', 'Standbook.pdf'],
  ])('turns %j into %j', (name, expected) => {
    expect(toSafeFileName(name)).toBe(expected);
  });

  it('keeps the extension of a shortened name', () => {
    expect(toSafeFileName(`${'a'.repeat(300)}.pdf`)).toBe(
      `${'a'.repeat(60)}.pdf`,
    );
  });
});
