import { z } from 'zod';
import { createFormatter } from '@standbook/domain';
import { createI18n } from './createI18n';
import { translateIssue } from './translateIssue';

function getMessage(schema: z.ZodType, input: unknown): string | undefined {
  const t = createI18n('en').getFixedT(null, 'validation');
  const { error } = schema.safeParse(input, {
    error: (issue) => translateIssue(issue, t, createFormatter('en')),
  });
  return error?.issues[0]?.message;
}

describe('translateIssue', () => {
  it.each([
    ['Fill in this field.', z.string().trim().min(1), '  '],
    ['Fill in this field.', z.number(), null],
    ['Use at most 3 characters.', z.string().max(3), 'Beech'],
    ['Enter a number, without thousands separators.', z.number(), Number.NaN],
    ['Enter a whole number.', z.int(), 1.5],
    ['Enter more than 0.', z.number().positive(), 0],
    ['Enter 10,000 or less.', z.number().max(10_000), 10_001],
    ['Use steps of 0.01.', z.number().multipleOf(0.01), 1.234],
    ['Choose an option.', z.enum(['ha', 'pct']), null],
  ])('says "%s"', (expected, schema, input) => {
    expect(getMessage(schema, input)).toBe(expected);
  });
});
