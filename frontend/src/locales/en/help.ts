export const help = {
  title: 'Help & support',
  search: 'Search for an answer',
  noMatch: {
    title: 'No answer found',
    message: 'Try another word, or write to us.',
  },
  contact: 'Write to support',
  continueDraft: 'Continue your message',
  support: {
    title: 'Write to support',
    topic: 'What is it about?',
    topics: {
      question: 'Question',
      problem: 'Problem',
      idea: 'Idea',
      billing: 'Licence',
    },
    message: 'Your message',
    placeholder: 'What did you want to do, and what happened?',
    details:
      'We answer to {{email}}. Your name, role, company, licence figures, app version ({{appVersion}}) and operating system are sent along.',
    offline:
      'Your draft is kept on this device. Send it when you have a signal.',
    send: 'Send message',
    sent: 'Message sent. We will answer by e-mail.',
    discard: 'Discard draft',
    discardTitle: 'Discard this message?',
    discardMessage: 'It has not been sent.',
  },
};
