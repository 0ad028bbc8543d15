import request, { type Test } from 'supertest';
import {
  resolveSchema,
  type Field,
  type Operation,
  type Schema,
} from './openapi-operations';
import { PDF_BYTES } from './test-client';

/** Values by field name. An undefined one is left out of the request. */
export type Input = Record<string, unknown>;

export interface Caller {
  url: string;
  token?: string;
}

function createValidValue(reference: Schema): unknown {
  const schema = resolveSchema(reference);
  if (schema.enum) return schema.enum[0];
  if (schema.format === 'binary' || schema.items?.format === 'binary') {
    return PDF_BYTES;
  }
  switch ([schema.type].flat()[0]) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {}).map(([name, property]) => [
          name,
          createValidValue(property),
        ]),
      );
    case 'array':
      return [];
    case 'boolean':
      return true;
    case 'integer':
    case 'number':
      return schema.minimum ?? 0;
    default:
      return 'sampletext12';
  }
}

export function isIdField({ schema }: Field): boolean {
  return (schema.items ?? schema).format === 'uuid';
}

/**
 * Fills the required fields. `knownValues` has a key `name`, or `/resource/name`
 * where the value depends on the route, and must cover every id.
 */
export function buildValidInput(
  { path, fields }: Operation,
  knownValues: Input,
): Input {
  const resource = path.split('/')[1];
  const getValue = (field: Field): unknown => {
    const value =
      knownValues[`/${resource}/${field.name}`] ??
      (field.isRequired ? knownValues[field.name] : undefined);
    if (value !== undefined || !field.isRequired) return value;
    if (isIdField(field)) {
      throw new Error(`knownValues lacks the id ${field.name} of ${path}`);
    }
    return createValidValue(field.schema);
  };
  return Object.fromEntries(
    fields.map((field) => [field.name, getValue(field)]),
  );
}

/** Lists values that the field's schema forbids. */
export function listInvalidValues({
  location,
  isRequired,
  schema,
}: Field): unknown[] {
  const { type, format, pattern, maxLength } = schema;
  const values: unknown[] = [];
  if (isRequired && location !== 'path') values.push(undefined);
  if (location === 'file') return values;
  if (location === 'json') values.push(type === 'string' ? { a: 1 } : 'text');
  if (location === 'query') values.push(['1', '2']);
  if (maxLength) values.push('a'.repeat(maxLength + 1));
  if (format || pattern || schema.enum || type !== 'string') values.push('?');
  return values;
}

/** Starts a request with the path and query of `input`, and no body. */
export function startRequest(
  { url, token }: Caller,
  { method, path, fields }: Operation,
  input: Input,
): Test {
  const filledPath = path.replaceAll(/\{(\w+)\}/g, (_match, name: string) =>
    encodeURIComponent(String(input[name])),
  );
  const query = pickValues(fields, 'query', input);
  const test = request(url)[method](filledPath).query(query);
  return token ? test.auth(token, { type: 'bearer' }) : test;
}

function pickValues(
  fields: Field[],
  location: Field['location'],
  input: Input,
): Input {
  return Object.fromEntries(
    fields
      .filter((field) => field.location === location)
      .map(({ name }): [string, unknown] => [name, input[name]])
      .filter(([, value]) => value !== undefined),
  );
}

export function hasFieldIn(
  { fields }: Operation,
  location: Field['location'],
): boolean {
  return fields.some((field) => field.location === location);
}

export function sendInput(
  caller: Caller,
  operation: Operation,
  input: Input,
): Test {
  const { fields } = operation;
  const test = startRequest(caller, operation, input);
  if (hasFieldIn(operation, 'json')) {
    return test.send(pickValues(fields, 'json', input));
  }
  if (!hasFieldIn(operation, 'file')) return test;
  return Object.entries(pickValues(fields, 'file', input)).reduce(
    (upload, [name, bytes]) => upload.attach(name, bytes as Buffer, 'a.csv'),
    test.field(pickValues(fields, 'form', input) as Record<string, string>),
  );
}
