import openApiDocument from '../openapi.json';

export interface Schema {
  $ref?: string;
  type?: string | string[];
  format?: string;
  pattern?: string;
  enum?: unknown[];
  minimum?: number;
  maxLength?: number;
  items?: Schema;
  properties?: Record<string, Schema>;
  required?: string[];
}

/** A parameter, or a top-level property of the body. */
export interface Field {
  name: string;
  location: 'path' | 'query' | 'json' | 'form' | 'file';
  isRequired: boolean;
  schema: Schema;
}

export interface Operation {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  isPublic: boolean;
  fields: Field[];
}

interface OperationObject {
  security: unknown[];
  parameters?: {
    name: string;
    in: 'path' | 'query';
    required: boolean;
    schema: Schema;
  }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

const { paths, components } = openApiDocument as unknown as {
  paths: Record<string, Record<string, OperationObject>>;
  components: { schemas: Record<string, Schema> };
};

export function resolveSchema(schema: Schema): Schema {
  return components.schemas[schema.$ref?.split('/').at(-1) ?? ''] ?? schema;
}

function getBodyLocation(
  contentType: string,
  schema: Schema,
): Field['location'] {
  if (contentType === 'application/json') return 'json';
  return (schema.items ?? schema).format === 'binary' ? 'file' : 'form';
}

function listBodyFields(contentType: string, body: Schema): Field[] {
  const { properties = {}, required = [] } = resolveSchema(body);
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    location: getBodyLocation(contentType, schema),
    isRequired: required.includes(name),
    schema: resolveSchema(schema),
  }));
}

function listFields({
  parameters = [],
  requestBody,
}: OperationObject): Field[] {
  return [
    ...parameters.map((parameter) => ({
      name: parameter.name,
      location: parameter.in,
      isRequired: parameter.required,
      schema: resolveSchema(parameter.schema),
    })),
    ...Object.entries(requestBody?.content ?? {}).flatMap(
      ([contentType, { schema }]) => listBodyFields(contentType, schema),
    ),
  ];
}

/** Every route of the committed OpenAPI file. */
export const OPERATIONS: Operation[] = Object.entries(paths).flatMap(
  ([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      method: method as Operation['method'],
      path,
      isPublic: operation.security.length === 0,
      fields: listFields(operation),
    })),
);
