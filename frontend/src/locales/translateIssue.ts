import type { ParseKeys, TFunction } from 'i18next';
import type { core } from 'zod';
import type { Formatter } from '@standbook/domain';

type Issue = core.$ZodRawIssue;
type LimitIssue = Extract<Issue, { code: 'too_small' | 'too_big' }>;

function getLimitKey(issue: LimitIssue): ParseKeys<'validation'> {
  const isMinimum = issue.code === 'too_small';
  if (issue.origin === 'string') return isMinimum ? 'minLength' : 'maxLength';
  if (issue.origin === 'array') return isMinimum ? 'minItems' : 'maxItems';
  if (issue.inclusive) return isMinimum ? 'atLeast' : 'atMost';
  return isMinimum ? 'greaterThan' : 'lessThan';
}

function isBlank(input: unknown): boolean {
  return input === undefined || input === null || input === '';
}

/** Returns the text shown beside the field that caused the zod `issue`. */
export function translateIssue(
  issue: Issue,
  t: TFunction<'validation'>,
  format: Formatter,
): string {
  if (issue.code === 'invalid_value') return t('choice');
  if (isBlank(issue.input)) return t('required');

  if (issue.code === 'too_small' || issue.code === 'too_big') {
    const limit = issue.code === 'too_small' ? issue.minimum : issue.maximum;
    return t(getLimitKey(issue), { limit: format.number(Number(limit)) });
  }
  if (issue.code === 'invalid_type' && issue.expected === 'int')
    return t('integer');
  if (issue.code === 'invalid_type' && issue.expected === 'number')
    return t('number');
  if (issue.code === 'invalid_format' && issue.format === 'email')
    return t('email');
  if (issue.code === 'invalid_format' && issue.format === 'url')
    return t('url');
  if (issue.code === 'not_multiple_of')
    return t('step', { step: format.number(issue.divisor) });
  return t('invalid');
}
