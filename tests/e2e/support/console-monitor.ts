import type { BrowserContext } from '@playwright/test';

const ALLOWED_MESSAGES: { pattern: RegExp; cause: string }[] = [
  {
    pattern:
      /^Failed to load resource: net::ERR_(CONNECTION_|EMPTY_RESPONSE|SOCKET_NOT_CONNECTED|INCOMPLETE_CHUNKED)/,
    cause: 'Chromium logs each request that fails while a device is offline.',
  },
  {
    pattern:
      /^Failed to load resource: the server responded with a status of 4/,
    cause: 'Chromium logs each refusal, such as that of a wrong password.',
  },
  {
    pattern: /^could not find scrollable ref!$/,
    cause: 'The web build of bottom-sheet reads a cleared ref on unmount.',
  },
  {
    pattern: /^\[Reanimated\] Reduced motion setting is enabled/,
    cause: 'The tests ask for reduced motion. Development mode only.',
  },
];

const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost'];

export interface ConsoleMonitor {
  watchContext(context: BrowserContext): void;
  /** Permits messages that one test provokes on purpose. */
  allowMessage(pattern: RegExp): void;
  getProblems(): string[];
}

/** Collects warnings, errors and requests that leave the loopback interface. */
export function createConsoleMonitor(): ConsoleMonitor {
  const allowedPatterns = ALLOWED_MESSAGES.map(({ pattern }) => pattern);
  const messages = new Set<string>();

  function watchContext(context: BrowserContext): void {
    context.on('console', (message) => {
      if (['warning', 'error'].includes(message.type()))
        messages.add(message.text());
    });
    context.on('weberror', (webError) => {
      messages.add(webError.error().stack ?? webError.error().message);
    });
    context.on('request', (request) => {
      const { protocol, hostname, href } = new URL(request.url());
      if (
        protocol.startsWith('http') &&
        !LOOPBACK_HOSTNAMES.includes(hostname)
      ) {
        messages.add(`Request to an external host: ${href}`);
      }
    });
  }

  return {
    watchContext,
    allowMessage: (pattern) => allowedPatterns.push(pattern),
    getProblems: () =>
      [...messages].filter(
        (message) => !allowedPatterns.some((pattern) => pattern.test(message)),
      ),
  };
}
