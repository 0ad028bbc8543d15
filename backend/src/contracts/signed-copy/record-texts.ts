import type { Language } from '@standbook/domain';

const ENGLISH_TEXTS = {
  title: 'Signature record',
  contractId: 'Contract ID',
  linkRecipient: 'Link sent to',
  hash: 'Hash (SHA-256)',
  signerData: 'Signer data, as hashed',
  checkHeading: 'How to check this copy',
  checkBody:
    'Three files are attached to this PDF: the contract as it was signed, the signer data above, and the signature. The hash covers the contract followed by the signer data, whose last value is the hash of the signature. Save this PDF as signed-copy.pdf; these commands then extract the files and print both hashes:',
  checkNote:
    'The attached contract.pdf is the signed document; the pages before this one are a copy of it. Compare the hash with the one in your confirmation e-mail.',
};

export const RECORD_TEXTS: Record<Language, typeof ENGLISH_TEXTS> = {
  en: ENGLISH_TEXTS,
  de: {
    title: 'Unterschriftsnachweis',
    contractId: 'Vertrags-ID',
    linkRecipient: 'Link gesendet an',
    hash: 'Prüfsumme (SHA-256)',
    signerData: 'Unterschriftsdaten, wie in die Prüfsumme eingegangen',
    checkHeading: 'So prüfen Sie diese Ausfertigung',
    checkBody:
      'Diesem PDF sind drei Dateien angehängt: der Vertrag, wie er unterschrieben wurde, die obigen Unterschriftsdaten und die Unterschrift. Die Prüfsumme umfasst den Vertrag, gefolgt von den Unterschriftsdaten, deren letzter Wert die Prüfsumme der Unterschrift ist. Speichern Sie dieses PDF als signed-copy.pdf; diese Befehle lösen dann die Dateien heraus und geben beide Prüfsummen aus:',
    checkNote:
      'Das angehängte contract.pdf ist das unterschriebene Dokument; die vorigen Seiten geben es wieder. Vergleichen Sie die Prüfsumme mit der in Ihrer Bestätigungs-E-Mail.',
  },
};
