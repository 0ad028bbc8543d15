import { escapeHtml, type Language } from '@standbook/domain';

/** All values are plain text; the layout escapes them. */
export interface MailContent {
  subject: string;
  heading: string;
  paragraphs: string[];
  facts?: { label: string; value: string }[];
  /** A code for the reader to type, shown large. */
  code?: string;
  action?: { label: string; url: string };
  /** Small print, such as when a link expires. */
  note?: string;
}

interface LayoutTexts {
  linkHint: string;
  footer: string;
}

const LAYOUT_TEXTS: Record<Language, LayoutTexts> = {
  en: {
    linkHint: 'If the button does not work, open this address:',
    footer: 'Sent by Standbook, the shared map and register of your forest.',
  },
  de: {
    linkHint:
      'Falls die Schaltfläche nicht funktioniert, öffnen Sie diese Adresse:',
    footer:
      'Gesendet von Standbook, der gemeinsamen Karte und dem Bestandesbuch Ihres Waldes.',
  },
};

const COLORS = {
  page: '#f6efe8',
  card: '#fffdfb',
  text: '#17351f',
  muted: '#52665a',
  brand: '#1f5c3a',
};

// Many mail programs drop style sheets, so every style is inline.
const STYLES = {
  body: `margin:0;padding:24px 12px;background:${COLORS.page};color:${COLORS.text};font:16px/1.5 Manrope,'Segoe UI',Helvetica,Arial,sans-serif`,
  column: 'max-width:560px;margin:0 auto;overflow-wrap:anywhere',
  brand: `margin:0 0 16px 24px;font-size:20px;font-weight:800;color:${COLORS.brand}`,
  card: `padding:28px 24px 12px;border-radius:20px;background:${COLORS.card}`,
  heading: 'margin:0 0 16px;font-size:24px;line-height:1.25',
  paragraph: 'margin:0 0 16px',
  facts: 'width:100%;margin:0 0 16px;border-collapse:collapse',
  factLabel: `padding:8px 12px 8px 0;border-top:1px solid ${COLORS.page};color:${COLORS.muted}`,
  factValue: `padding:8px 0;border-top:1px solid ${COLORS.page};font-weight:700;text-align:right`,
  code: `margin:0 0 16px;padding:16px;border-radius:14px;background:${COLORS.page};font:700 24px/1.2 Menlo,Consolas,monospace;letter-spacing:2px;text-align:center`,
  button: `display:inline-block;padding:14px 24px;border-radius:14px;background:${COLORS.brand};color:${COLORS.card};font-weight:700;text-decoration:none`,
  note: `margin:0 0 16px;font-size:13px;color:${COLORS.muted}`,
  footer: `margin:16px 24px 0;font-size:13px;color:${COLORS.muted}`,
};

function renderElement(
  tag: string,
  style: keyof typeof STYLES,
  text: string,
): string {
  return `<${tag} style="${STYLES[style]}">${escapeHtml(text).replaceAll('\n', '<br>')}</${tag}>`;
}

function renderFacts(facts: NonNullable<MailContent['facts']>): string {
  const rows = facts.map(
    ({ label, value }) =>
      `<tr>${renderElement('td', 'factLabel', label)}${renderElement('td', 'factValue', value)}</tr>`,
  );
  return `<table style="${STYLES.facts}">${rows.join('')}</table>`;
}

function renderAction(
  { label, url }: NonNullable<MailContent['action']>,
  linkHint?: string,
): string {
  const button = `<a href="${escapeHtml(url)}" style="${STYLES.button}">${escapeHtml(label)}</a>`;
  const hint = linkHint
    ? renderElement('p', 'note', `${linkHint}\n${url}`)
    : '';
  return `<p style="${STYLES.paragraph}">${button}</p>${hint}`;
}

function renderHtml(
  content: MailContent,
  language: Language,
  { linkHint, footer }: Partial<LayoutTexts>,
): string {
  const { subject, heading, paragraphs, facts, code, action, note } = content;
  const blocks = [
    renderElement('h1', 'heading', heading),
    ...paragraphs.map((paragraph) =>
      renderElement('p', 'paragraph', paragraph),
    ),
    facts && renderFacts(facts),
    code && renderElement('p', 'code', code),
    action && renderAction(action, linkHint),
    note && renderElement('p', 'note', note),
  ];
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(subject)}</title>
</head>
<body style="${STYLES.body}">
<div style="${STYLES.column}">
${renderElement('p', 'brand', 'Standbook')}
<div style="${STYLES.card}">${blocks.filter(Boolean).join('\n')}</div>
${footer ? renderElement('p', 'footer', footer) : ''}
</div>
</body>
</html>`;
}

function renderText(content: MailContent, language: Language): string {
  const { heading, paragraphs, facts, code, action, note } = content;
  const blocks = [
    heading,
    ...paragraphs,
    facts?.map(({ label, value }) => `${label}: ${value}`).join('\n'),
    code,
    action && `${action.label}:\n${action.url}`,
    note,
    `-- \n${LAYOUT_TEXTS[language].footer}`,
  ];
  return blocks.filter(Boolean).join('\n\n');
}

export function renderMail(
  content: MailContent,
  language: Language,
): { subject: string; html: string; text: string } {
  return {
    subject: content.subject,
    html: renderHtml(content, language, LAYOUT_TEXTS[language]),
    text: renderText(content, language),
  };
}

/** The same card as a web page, for the target of a mail's link. */
export function renderPage(content: MailContent, language: Language): string {
  return renderHtml(content, language, {});
}
