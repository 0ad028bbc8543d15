import type { Language } from '@standbook/domain';

const LOCALES: Record<Language, string> = { en: 'en-GB', de: 'de-DE' };

/** Names the time zone, because the server does not know the reader's. */
export function formatUtcTime(time: string | Date, language: Language): string {
  return new Date(time).toLocaleString(LOCALES[language], {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
    timeZone: 'UTC',
    timeZoneName: 'short',
  });
}
