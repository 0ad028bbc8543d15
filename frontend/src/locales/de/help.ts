export const help = {
  title: 'Hilfe & Support',
  search: 'Antwort suchen',
  noMatch: {
    title: 'Keine Antwort gefunden',
    message: 'Versuchen Sie ein anderes Wort, oder schreiben Sie uns.',
  },
  contact: 'An den Support schreiben',
  continueDraft: 'Nachricht weiterschreiben',
  support: {
    title: 'An den Support',
    topic: 'Worum geht es?',
    topics: {
      question: 'Frage',
      problem: 'Problem',
      idea: 'Idee',
      billing: 'Lizenz',
    },
    message: 'Ihre Nachricht',
    placeholder: 'Was wollten Sie tun, und was ist passiert?',
    details:
      'Wir antworten an {{email}}. Name, Rolle, Unternehmen, Lizenzzahlen, App-Version ({{appVersion}}) und Betriebssystem werden mitgesendet.',
    offline:
      'Ihr Entwurf bleibt auf diesem Gerät. Senden Sie ihn, sobald Sie Empfang haben.',
    send: 'Nachricht senden',
    sent: 'Nachricht gesendet. Wir antworten per E-Mail.',
    discard: 'Entwurf verwerfen',
    discardTitle: 'Diese Nachricht verwerfen?',
    discardMessage: 'Sie wurde nicht gesendet.',
  },
};
