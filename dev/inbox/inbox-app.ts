import express, { type Express } from 'express';
import type { InboxMessage } from './inbox-message';

/** Serves the page that lists `messages`, and their attachments. */
export function createInboxApp(messages: readonly InboxMessage[]): Express {
  const app = express();

  app.get('/', (_request, response) => {
    response.sendFile('inbox-page.html', { root: __dirname });
  });

  app.get('/messages', (_request, response) => {
    response.json(
      messages.map(({ attachments, ...message }) => ({
        ...message,
        filenames: attachments.map((attachment) => attachment.filename),
      })),
    );
  });

  app.get('/messages/:id/attachments/:index', (request, response) => {
    const message = messages.find(({ id }) => id === request.params.id);
    const attachment = message?.attachments[Number(request.params.index)];
    if (!attachment) {
      response.sendStatus(404);
      return;
    }
    response.attachment(attachment.filename).send(attachment.content);
  });

  return app;
}
