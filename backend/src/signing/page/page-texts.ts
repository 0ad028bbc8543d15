import type { Language } from '@standbook/domain';

const ENGLISH_TEXTS = {
  languageName: 'English',
  footer:
    'Standbook provides this page. It sets no cookies and loads nothing from other sites.',
  open: {
    eyebrow: 'For your signature',
    intro: (seller: string) =>
      `${seller} asks you to read and sign this contract.`,
    validity: (expiry: string) => `Link valid until ${expiry}`,
    skipToForm: 'Go to signature',
    pdfTitle: 'Contract as PDF',
    pdfHint: 'This is the document that you sign',
  },
  form: {
    heading: 'Your signature',
    name: 'Your full name',
    nameMissing: 'Enter your name.',
    signature: 'Signature',
    padHint: 'Sign here',
    clear: 'Clear',
    useName: 'Use my typed name instead',
    signatureMissing: 'Sign in the field above.',
    confirm: (buyer: string) =>
      `I have read the contract and accept it for ${buyer}.`,
    confirmMissing: 'Tick the box to accept the contract.',
    submit: 'Sign the contract',
    submitting: 'Signing…',
    submitFailed:
      'Your signature could not be sent. Check your connection and try again.',
    note: (email: string) =>
      `Your signature is binding. The signed copy goes to ${email}.`,
    scriptMissing: 'To sign, please allow JavaScript for this page.',
  },
  signed: {
    title: 'The contract is signed',
    message: (email: string) => `Thank you. The signed copy goes to ${email}.`,
    hash: 'Hash (SHA-256)',
    download: 'Download the signed copy',
  },
  alreadySigned: {
    title: 'This contract is already signed',
    message: (seller: string) =>
      `There is nothing left to do. The signed copy was sent to you by e-mail; if you cannot find it, ask ${seller}.`,
  },
  expired: {
    title: 'This link has expired',
    message: (seller: string) =>
      `It can no longer be used to sign. Ask ${seller} to send the contract again.`,
  },
  withdrawn: {
    title: 'This link was withdrawn',
    message: (seller: string) =>
      `${seller} has changed or cancelled the contract, or sent a new link. Look for a newer e-mail, or ask the sender.`,
  },
  unknown: {
    title: 'This link is not valid',
    message:
      'Part of the address may be missing. Open the link from the e-mail again, or ask the sender for a new one.',
  },
};

export type PageTexts = typeof ENGLISH_TEXTS;

const GERMAN_TEXTS: PageTexts = {
  languageName: 'Deutsch',
  footer:
    'Standbook stellt diese Seite bereit. Sie setzt keine Cookies und lädt nichts von anderen Seiten.',
  open: {
    eyebrow: 'Zur Unterschrift',
    intro: (seller) =>
      `${seller} bittet Sie, diesen Vertrag zu lesen und zu unterschreiben.`,
    validity: (expiry) => `Link gültig bis ${expiry}`,
    skipToForm: 'Zur Unterschrift springen',
    pdfTitle: 'Vertrag als PDF',
    pdfHint: 'Dieses Dokument unterschreiben Sie',
  },
  form: {
    heading: 'Ihre Unterschrift',
    name: 'Ihr vollständiger Name',
    nameMissing: 'Geben Sie Ihren Namen ein.',
    signature: 'Unterschrift',
    padHint: 'Hier unterschreiben',
    clear: 'Leeren',
    useName: 'Getippten Namen verwenden',
    signatureMissing: 'Unterschreiben Sie im Feld darüber.',
    confirm: (buyer) =>
      `Ich habe den Vertrag gelesen und nehme ihn für ${buyer} an.`,
    confirmMissing: 'Setzen Sie das Häkchen, um den Vertrag anzunehmen.',
    submit: 'Vertrag unterschreiben',
    submitting: 'Wird unterschrieben …',
    submitFailed:
      'Ihre Unterschrift konnte nicht gesendet werden. Prüfen Sie Ihre Verbindung und versuchen Sie es erneut.',
    note: (email) =>
      `Ihre Unterschrift ist verbindlich. Die unterschriebene Ausfertigung geht an ${email}.`,
    scriptMissing:
      'Bitte erlauben Sie JavaScript für diese Seite, um zu unterschreiben.',
  },
  signed: {
    title: 'Der Vertrag ist unterschrieben',
    message: (email) =>
      `Vielen Dank. Die unterschriebene Ausfertigung geht an ${email}.`,
    hash: 'Prüfsumme (SHA-256)',
    download: 'Ausfertigung herunterladen',
  },
  alreadySigned: {
    title: 'Dieser Vertrag ist bereits unterschrieben',
    message: (seller) =>
      `Sie müssen nichts mehr tun. Die Ausfertigung haben Sie per E-Mail erhalten; falls sie fehlt, wenden Sie sich an ${seller}.`,
  },
  expired: {
    title: 'Dieser Link ist abgelaufen',
    message: (seller) =>
      `Mit ihm können Sie nicht mehr unterschreiben. Bitten Sie ${seller}, den Vertrag erneut zu senden.`,
  },
  withdrawn: {
    title: 'Dieser Link wurde zurückgezogen',
    message: (seller) =>
      `${seller} hat den Vertrag geändert, aufgehoben oder einen neuen Link gesendet. Suchen Sie nach einer neueren E-Mail oder fragen Sie beim Absender nach.`,
  },
  unknown: {
    title: 'Dieser Link ist ungültig',
    message:
      'Vielleicht fehlt ein Teil der Adresse. Öffnen Sie den Link noch einmal aus der E-Mail oder bitten Sie den Absender um einen neuen.',
  },
};

export const PAGE_TEXTS: Record<Language, PageTexts> = {
  en: ENGLISH_TEXTS,
  de: GERMAN_TEXTS,
};
