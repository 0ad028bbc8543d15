export const contracts = {
  title: 'Vertrag',
  card: {
    label: 'Verträge',
    add: 'Neuer Stockkaufvertrag',
    addHint: 'Übernimmt diesen Hieb und seine Preisliste',
    addUsage: 'Vertrag anlegen',
  },
  state: {
    missingTitle: 'Vertrag nicht gefunden',
    missingMessage:
      'Der Eintrag wurde gelöscht, oder sein Revier ist nicht auf diesem Gerät.',
    missingSubject: {
      stumpage: 'Hieb nicht gefunden',
      usage: 'Nutzung nicht gefunden',
    },
    lockedTitle: 'Dieser Vertrag ist schreibgeschützt',
  },
  timeline: { waiting: 'Ausstehend', notYet: 'Noch nicht' },
  action: {
    signOnDevice: 'Auf dem Gerät unterschreiben',
    send: 'Versenden',
    sendAgain: 'Neu senden',
    paper: 'Auf Papier unterschreiben',
    void: 'Vertrag aufheben',
    voidAndRedraft: 'Aufheben und neu entwerfen',
    redraft: 'Neuer Entwurf',
    delete: 'Entwurf löschen',
    openOwner: { stumpage: 'Hieb öffnen', usage: 'Flurstück öffnen' },
  },
  notice: {
    outdated: {
      stumpage: 'Der Hieb hat sich geändert',
      usage: 'Die Nutzung hat sich geändert',
    },
    outdatedMessage:
      'Dieser Entwurf enthält noch die früheren Namen und Flächen.',
    update: 'Entwurf aktualisieren',
    updated: 'Entwurf aktualisiert',
    sent: 'An {{email}} gesendet. Der Link gilt bis {{date}}.',
    expired:
      'Der Link an {{email}} ist am {{date}} abgelaufen. Senden Sie ihn erneut.',
    signed: 'Dieser Vertrag ist unterzeichnet und schreibgeschützt.',
    void: 'Dieser Vertrag ist aufgehoben. Er bleibt in Ihren Unterlagen.',
  },
  form: {
    newTitle: {
      stumpage: 'Neuer Stockkaufvertrag',
      usage: 'Neuer Nutzungsvertrag',
    },
    editTitle: 'Vertrag bearbeiten',
    name: 'Name',
    knownParties: 'Aus früheren Verträgen',
    address: 'Anschrift',
    email: 'E-Mail',
    emailHint: {
      buyer: 'Für den Link und die unterzeichnete Kopie',
      seller: 'Für Ihre unterzeichnete Kopie',
    },
    volume: 'Menge, ca.',
    addPrice: 'Sortiment hinzufügen',
    removePrice: 'Sortiment {{number}} entfernen',
    usageKind: 'Vertragsart',
    companyRole: 'Ihr Unternehmen ist',
    endDateHint: 'Leer, wenn unbefristet',
    paymentAndTerms: 'Zahlung und Bedingungen',
    paymentTerms: 'Zahlungsbedingungen',
    language: 'Vertragssprache',
    languages: { en: 'English', de: 'Deutsch' },
    save: 'Entwurf speichern',
    saved: 'Entwurf gespeichert',
    invalid: 'Bitte prüfen Sie die markierten Felder.',
    sentWarning:
      'Mit einer Änderung wird der Vertrag wieder zum Entwurf, und der gesendete Link verfällt.',
    printedWarning:
      'Eine Änderung verwirft das endgültige PDF. Lassen Sie einen Ausdruck davon danach nicht mehr unterschreiben.',
    signatureWarning:
      'Eine Änderung entfernt die Unterschrift Ihres Unternehmens. Sie können danach erneut unterschreiben.',
    hiddenParents:
      'Ihre Rolle darf nicht alle Bestände, Teilflächen und Flurstücke lesen. Im Vertrag können daher welche fehlen.',
    conflictTitle: 'Inzwischen geändert',
    conflictMessage:
      '{{author}} hat denselben Teil des Vertrags geändert, während Sie ihn bearbeitet haben.',
    conflictConfirm: 'Meine Fassung speichern',
  },
  seller: {
    label: 'Unterschrift · {{role}}',
    sign: 'Selbst unterschreiben',
    hint: 'Für Ihr Unternehmen, vor der Gegenseite',
    explanation:
      'Ihre Unterschrift kommt in das endgültige PDF. Eine Änderung des Entwurfs entfernt sie.',
    save: 'Unterschrift speichern',
    saved: 'Unterschrift gespeichert',
    missingTitle: 'Ihre Unterschrift fehlt',
    missingMessage:
      'Niemand hat für Ihr Unternehmen unterschrieben. Im endgültigen PDF lässt sich das nicht nachholen.',
    continue: 'Ohne fortfahren',
  },
  sign: {
    readMessage:
      'Bitte lesen Sie den ganzen Vertrag. Sie unterschreiben im nächsten Schritt.',
    continue: 'Weiter zur Unterschrift',
    title: 'Ihre Unterschrift',
    name: 'Ihr vollständiger Name',
    signature: 'Unterschrift',
    clear: 'Leeren',
    padLabel: 'Unterschriftsfeld',
    padHint: 'Mit dem Finger unterschreiben',
    emptyPad: 'Bitte unterschreiben Sie im Feld.',
    confirm: 'Ich habe den Vertrag gelesen und nehme ihn an',
    confirmHint: 'Ich unterschreibe verbindlich für {{name}}.',
    unconfirmed: 'Bitte bestätigen Sie dies vor der Unterschrift.',
    submit: 'Vertrag unterzeichnen',
    doneTitle: 'Vielen Dank, der Vertrag ist unterzeichnet',
    copyMessage: 'Die unterzeichnete Kopie geht an {{email}}.',
    handBack: 'Bitte geben Sie das Gerät an {{name}} zurück.',
    leaveTitle: 'Ohne Unterschrift beenden?',
    leaveMessage: 'Bitte geben Sie das Gerät zuerst zurück.',
    leave: 'Beenden',
    stay: 'Weiter unterschreiben',
  },
  signature: {
    signer: 'Unterzeichnet von',
    exportCopy: 'Unterzeichnete Kopie exportieren',
    copyFileName: '{{name}} - unterzeichnet',
    offlineExport:
      'Offline: In diesem PDF fehlt die Seite mit der Unterschrift per E-Mail.',
    time: 'Zeitpunkt',
    method: 'Verfahren',
    hash: 'SHA-256-Prüfsumme',
    checking: 'Wird geprüft…',
    verified: 'Prüfsumme stimmt',
    mismatch: 'Prüfsumme weicht ab',
    unavailable: 'Nicht geprüft',
    mismatchMessage:
      'PDF oder Unterschrift weichen vom Unterzeichneten ab. Vergleichen Sie mit der Kopie in Ihrem Postfach.',
    unavailableMessage:
      'Die Prüfung braucht einmal eine Verbindung, um das PDF zu laden.',
  },
  send: {
    title: 'Zur Unterschrift senden?',
    message:
      '{{email}} erhält einen Link, um den Vertrag zu lesen und zu unterschreiben. Er gilt {{dayCount}} Tage.',
    againMessage:
      '{{email}} erhält einen neuen Link, der {{dayCount}} Tage gilt. Der frühere verfällt.',
    confirm: 'Senden',
    done: 'An {{email}} gesendet',
  },
  void: {
    title: 'Vertrag mit {{name}} aufheben?',
    sentMessage:
      'Der gesendete Link verfällt. Das lässt sich nicht rückgängig machen.',
    signedMessage:
      'Er bleibt als aufgehoben in Ihren Unterlagen. Das lässt sich nicht rückgängig machen; stimmen Sie es vorher mit der Gegenseite ab.',
    done: 'Vertrag aufgehoben',
    redrafted: 'Neuer Entwurf angelegt',
  },
  conflict: {
    reason: 'Der Vertrag wurde inzwischen unterzeichnet oder aufgehoben.',
    lateSignature:
      'Die Unterschrift von {{name}} auf Ihrem Gerät kam zu spät. Sie bleibt in der Historie erhalten, zählt aber nicht.',
    lateEdit:
      'Ihre Änderung wurde nicht übernommen. Sie bleibt in der Historie erhalten.',
    open: 'Zur Historie',
    dismiss: 'Ausblenden',
  },
  history: {
    event: {
      created: 'Angelegt von {{author}}',
      edited: 'Bearbeitet von {{author}}',
      sellerSigned: 'Gegengezeichnet von {{author}}',
      frozen: 'PDF festgeschrieben von {{author}}',
      sent: 'Gesendet von {{author}}',
      signed: 'Unterzeichnet von {{signer}}',
      void: 'Aufgehoben von {{author}}',
      deleted: 'Gelöscht von {{author}}',
      restored: 'Wiederhergestellt von {{author}}',
    },
    redraft: 'Als neuen Entwurf anlegen',
  },
  delete: { title: 'Entwurf für {{name}} löschen?', done: 'Entwurf gelöscht' },
  paper: {
    title: 'Auf Papier unterschreiben',
    required:
      'Ein Jagdpachtvertrag bedarf nach deutschem Recht der Schriftform und lässt sich nur auf Papier unterzeichnen.',
    printLabel: 'Noch nicht unterschrieben?',
    printMessage:
      'Drucken Sie das endgültige PDF, lassen Sie beide Seiten unterschreiben und erfassen Sie es dann hier.',
    print: 'PDF zum Drucken exportieren',
    date: 'Unterzeichnet am',
    futureDate: 'Dieses Datum darf nicht in der Zukunft liegen.',
    scan: 'Scan',
    scanHint: 'Ein PDF, JPEG oder PNG bis 20 MB',
    scanMissing:
      'Fügen Sie ein Foto oder einen Scan des unterschriebenen Vertrags hinzu.',
    takePhoto: 'Fotografieren',
    pickFile: 'Datei wählen',
    photoName: 'Foto des Vertrags',
    exportScan: 'Scan exportieren',
    submit: 'Als unterzeichnet erfassen',
    saved: 'Als unterzeichnet erfasst',
  },
  upgrade: {
    screenTitle: 'Stockkaufverträge',
    label: 'Upgrade',
    title: 'Stockkaufverträge gibt es mit Pro',
    message:
      'In Minuten vom ausgezeichneten Hieb zum unterschriebenen Vertrag. Nutzungsverträge bleiben kostenlos.',
    prefillTitle: 'Schon ausgefüllt',
    prefillMessage: 'Parteien, Bestände, Flurstücke, Preise und Karte',
    deviceTitle: 'Im Wald unterschrieben',
    deviceMessage: 'Auf Ihrem Telefon, auch ohne Empfang',
    emailTitle: 'Oder per E-Mail',
    emailMessage: 'Der Käufer braucht kein Konto',
    readOnly:
      'Sie können diesen Vertrag weiter lesen, exportieren und aufheben.',
    open: 'Mehr zu Pro',
    request: 'Pro anfragen',
    requested: 'Pro angefragt',
    requestSent: 'Anfrage gesendet. Wir melden uns per E-Mail.',
  },
  pdf: {
    draftTitle: '{{title}} (Entwurf)',
    draftFileName: 'Entwurf - {{name}}',
    watermark: 'Entwurf',
    draftNotice:
      'Dies ist ein Entwurf zur Durchsicht. Er ist kein Angebot und nicht zur Unterschrift bestimmt.',
    signatures: 'Unterschriften',
    map: 'Anlage: Karte',
    target: { stumpage: 'Hieb', usage: 'Flurstück dieses Vertrags' },
  },
};
