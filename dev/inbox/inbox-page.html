<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Standbook development inbox</title>
    <style>
      body {
        display: grid;
        grid-template-columns: 340px 1fr;
        height: 100vh;
        margin: 0;
        background: #f6efe8;
        color: #17351f;
        font:
          15px/1.4 system-ui,
          sans-serif;
      }
      nav {
        overflow-y: auto;
        padding: 16px;
        border-right: 1px solid #d9e0d5;
      }
      h1,
      h2 {
        margin: 0 0 12px;
        font-size: 18px;
      }
      button {
        display: grid;
        gap: 2px;
        width: 100%;
        margin-bottom: 8px;
        padding: 12px;
        border: 1px solid #d9e0d5;
        border-radius: 14px;
        background: #fffdfb;
        color: inherit;
        font: inherit;
        text-align: left;
        cursor: pointer;
      }
      button:hover,
      button:focus {
        border-color: #1f5c3a;
      }
      small,
      p {
        color: #52665a;
      }
      main {
        display: flex;
        flex-direction: column;
        gap: 8px;
        padding: 16px;
      }
      main h2,
      main p {
        margin: 0;
      }
      main a {
        margin-right: 16px;
        color: #1f5c3a;
      }
      iframe {
        flex: 1;
        border: 1px solid #d9e0d5;
        border-radius: 14px;
        background: #fff;
      }
    </style>
  </head>
  <body>
    <nav>
      <h1>Development inbox</h1>
      <div id="messages">
        <p>No mail yet. Whatever the local server sends appears here.</p>
      </div>
    </nav>
    <main id="message"></main>
    <script type="module">
      const POLL_INTERVAL_MS = 2000;
      let newestMessageId;

      function createElement(tagName, properties, ...children) {
        const element = Object.assign(
          document.createElement(tagName),
          properties,
        );
        element.append(...children);
        return element;
      }

      function showMessage(message) {
        const body =
          message.html ?? createElement('pre', {}, message.text).outerHTML;
        const links = message.filenames.map((filename, index) =>
          createElement(
            'a',
            { href: `/messages/${message.id}/attachments/${index}` },
            filename,
          ),
        );
        document.querySelector('#message').replaceChildren(
          createElement('h2', {}, message.subject),
          createElement(
            'p',
            {},
            `From ${message.from} to ${message.to.join(', ')}`,
          ),
          createElement('p', {}, ...links),
          createElement('iframe', {
            title: 'Message body',
            sandbox: 'allow-popups allow-popups-to-escape-sandbox',
            srcdoc: `<base target="_blank">${body}`,
          }),
        );
      }

      function createListItem(message) {
        const time = new Date(message.receivedAt).toLocaleTimeString();
        return createElement(
          'button',
          { onclick: () => showMessage(message) },
          createElement('strong', {}, message.subject),
          createElement('small', {}, `${message.to.join(', ')} · ${time}`),
        );
      }

      async function refreshMessages() {
        const messages = await (await fetch('/messages')).json();
        if (messages.length === 0 || messages[0].id === newestMessageId) return;
        newestMessageId = messages[0].id;
        document
          .querySelector('#messages')
          .replaceChildren(...messages.map(createListItem));
        showMessage(messages[0]);
      }

      setInterval(refreshMessages, POLL_INTERVAL_MS);
      await refreshMessages();
    </script>
  </body>
</html>
