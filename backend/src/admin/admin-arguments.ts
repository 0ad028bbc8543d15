import { parseArgs } from 'node:util';
import type { z, ZodObject } from 'zod';

/** A mistake in the command line. Its message is all that the operator needs. */
export class UsageError extends Error {
  override name = 'UsageError';
}

function splitArguments(
  args: string[],
  optionNames: string[],
): { positionals: string[]; values: object } {
  const options = Object.fromEntries(
    optionNames.map((name) => [name, { type: 'string' as const }]),
  );
  try {
    return parseArgs({ args, options, allowPositionals: true });
  } catch (cause) {
    throw new UsageError((cause as Error).message, { cause });
  }
}

/** The keys of `schema` that `positionalNames` does not list are options. */
export function parseArguments<Schema extends ZodObject>(
  args: string[],
  schema: Schema,
  positionalNames: string[] = [],
): z.output<Schema> {
  const { positionals, values } = splitArguments(
    args,
    Object.keys(schema.shape).filter((name) => !positionalNames.includes(name)),
  );
  if (positionals.length !== positionalNames.length) {
    throw new UsageError(
      `Expected ${positionalNames.length} arguments [${positionalNames.join(', ')}], received ${positionals.length}`,
    );
  }
  const result = schema.safeParse({
    ...values,
    ...Object.fromEntries(
      positionalNames.map((name, index) => [name, positionals[index]]),
    ),
  });
  if (!result.success) {
    throw new UsageError(
      result.error.issues
        .map((issue) => `${issue.path.join('.')}: ${issue.message}`)
        .join('\n'),
    );
  }
  return result.data;
}
