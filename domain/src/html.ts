import { escapeHtml } from './escape-html';

/** Markup whose interpolated text is already escaped. */
export interface Html {
  readonly markup: string;
}

/** `null`, `undefined` and `false` render nothing. */
export type HtmlValue =
  Html | string | number | null | undefined | false | readonly HtmlValue[];

function toMarkup(value: HtmlValue): string {
  if (value === null || value === undefined || value === false) return '';
  if (typeof value !== 'object') return escapeHtml(String(value));
  return 'markup' in value ? value.markup : value.map(toMarkup).join('');
}

/** Template tag that escapes every interpolated string. */
export function html(
  literals: TemplateStringsArray,
  ...values: HtmlValue[]
): Html {
  return {
    markup: literals
      .map((literal, index) => literal + toMarkup(values[index]))
      .join(''),
  };
}
