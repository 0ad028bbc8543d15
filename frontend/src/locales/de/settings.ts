export const settings = {
  title: 'Einstellungen',
  version: 'Standbook {{appVersion}}',
  sections: {
    personal: 'Persönlich',
    company: 'Unternehmen',
    team: 'Team',
    data: 'Karte und Daten',
  },
  links: {
    account: {
      title: 'Mein Konto',
      hint: 'Name, Passwort, Sprache, Darstellung',
    },
    address: { title: 'Anschrift', hint: 'Steht auf Verträgen und PDFs' },
    payment: {
      title: 'Zahlung',
      hint: 'Bedingungen, Bank, Steuernummer, USt.',
    },
    terms: {
      title: 'Geschäftsbedingungen',
      hint: 'Ihre Bedingungen für Verträge',
    },
    licence: {
      title: 'Lizenz',
      hint: 'Aktive Fläche, Rechnung, Verlängerung',
    },
    members: {
      title: 'Mitglieder',
      hint: 'Personen einladen und Rollen vergeben',
    },
    roles: { title: 'Rollen', hint: 'Wer was sehen und ändern darf' },
    wms: { title: 'WMS-Ebenen', hint: 'Luftbilder und amtliche Karten' },
    import: {
      title: 'Import',
      hint: 'Bestände und Flurstücke aus einer Datei',
    },
    export: { title: 'Export', hint: 'Ihre Daten für ein GIS' },
  },
  readOnly: 'Nur Administratoren können dies ändern.',
  introductions: {
    address:
      'Ihre Anschrift steht auf Verträgen und PDFs. Bereits versendete oder unterschriebene Verträge behalten die bisherige.',
    payment:
      'Neue Verträge übernehmen diese Angaben. Bereits versendete oder unterschriebene Verträge ändern sich nicht.',
    terms:
      'Neue Verträge übernehmen diese Bedingungen. Bereits versendete oder unterschriebene Verträge ändern sich nicht.',
  },
  fields: {
    address: {
      label: 'Anschrift',
      hint: 'Straße, Postleitzahl und Ort, wie auf einem Brief.',
    },
    paymentTerms: {
      label: 'Zahlungsbedingungen',
      hint: 'Zum Beispiel: zahlbar innerhalb von 21 Tagen ohne Abzug.',
    },
    bankDetails: {
      label: 'Bankverbindung',
      hint: 'Kontoinhaber, IBAN und BIC.',
    },
    taxNumber: { label: 'Steuernummer', hint: 'Oder Ihre USt-IdNr.' },
    vatRatePercent: {
      label: 'Umsatzsteuersatz',
      hint: 'Leer lassen, um nur Nettobeträge auszuweisen.',
    },
    conditions: {
      label: 'Geschäftsbedingungen',
      hint: 'Zum Beispiel: Eigentumsvorbehalt, Befahren der Rückegassen, Haftung.',
    },
  },
};
