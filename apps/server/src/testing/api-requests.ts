import fc from 'fast-check';
import type { InjectOptions } from 'fastify';
import type { OpenAPIV3 } from 'openapi-types';

type Schema = OpenAPIV3.SchemaObject;

export interface Operation {
  method: InjectOptions['method'];
  path: string;
  spec: OpenAPIV3.OperationObject;
}

/** Real values for requests to name, so that they get past the first "not found". */
export interface Known {
  ids: string[];
  keys: string[];
  dates: string[];
  /** By field, where a schema does not say what is valid. */
  fields: Record<string, string>;
}

export interface RequestParts {
  path: Record<string, unknown>;
  query: Record<string, unknown>;
  body: unknown;
}

export const operationsIn = ({ paths }: OpenAPIV3.Document): Operation[] =>
  Object.entries(paths).flatMap(([path, item]) =>
    Object.entries(item ?? {}).map(
      ([method, spec]) => ({ method: method.toUpperCase(), path, spec }) as Operation,
    ),
  );

function fittingText({ format, pattern, minLength = 1 }: Schema, known: Known): fc.Arbitrary<string> {
  if (format === 'uuid') return fc.constantFrom(...known.ids);
  if (format === 'date') return fc.constantFrom(...known.dates);
  if (pattern?.includes('{64}')) return fc.constantFrom(...known.keys);
  return fc.stringMatching(new RegExp(`^[a-z]{${minLength},${minLength + 5}}$`));
}

function fitting(schema: Schema, known: Known, field = ''): fc.Arbitrary<unknown> {
  const choices = (schema.anyOf ?? schema.oneOf) as Schema[] | undefined;
  if (field in known.fields) return fc.constant(known.fields[field]);
  if (choices) return fc.oneof(...choices.map((choice) => fitting(choice, known)));
  if (schema.enum) return fc.constantFrom(...(schema.enum as unknown[]));
  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {});
      const model = fields.map(([name, inner]) => [name, fitting(inner as Schema, known, name)] as const);
      return fc.record(Object.fromEntries(model), { requiredKeys: schema.required ?? [] });
    }
    case 'array':
      return fc.array(fitting(schema.items as Schema, known), { maxLength: 3 });
    case 'boolean':
      return fc.boolean();
    case 'integer':
    case 'number':
      return fc.nat(3).map((step) => Math.max(schema.minimum ?? 0, 0) + step);
    default:
      return fittingText(schema, known);
  }
}

/** Requests that fit an operation's own description. */
export function fittingRequests({ spec }: Operation, known: Known): fc.Arbitrary<RequestParts> {
  const parameters = (place: string) => {
    const found = ((spec.parameters ?? []) as OpenAPIV3.ParameterObject[]).filter(
      (each) => each.in === place,
    );
    const properties = Object.fromEntries(found.map(({ name, schema }) => [name, schema as Schema]));
    const required = found.filter((each) => each.required).map(({ name }) => name);
    return fitting({ type: 'object', properties, required }, known) as fc.Arbitrary<Record<string, unknown>>;
  };
  const body = (spec.requestBody as OpenAPIV3.RequestBodyObject | undefined)?.content['application/json']
    ?.schema;
  return fc.record({
    path: parameters('path'),
    query: parameters('query'),
    body: body ? fitting(body as Schema, known) : fc.constant(undefined),
  });
}

const inAddress = (value: unknown) =>
  encodeURIComponent(
    Buffer.from(typeof value === 'string' ? value : (JSON.stringify(value) ?? '')).toString(),
  );

export function injectionOf({ method, path }: Operation, parts: RequestParts, token?: string): InjectOptions {
  const filled = path.replace(/\{(\w+)\}/g, (_, name: string) => inAddress(parts.path?.[name]));
  const query = Object.entries(parts.query ?? {}).map(
    ([name, value]) => `${inAddress(name)}=${inAddress(value)}`,
  );
  return {
    method,
    url: `${filled}?${query.join('&')}`,
    payload: JSON.stringify(parts.body),
    headers: {
      ...(parts.body !== undefined && { 'content-type': 'application/json' }),
      ...(token && { authorization: `Bearer ${token}` }),
    },
  };
}

const TROUBLE: unknown[] = [
  ...[
    '',
    ' ',
    '\0',
    'a\0bcdef',
    'half \ud83d',
    '../..',
    "'; --",
    '%',
    '__proto__',
    'constructor',
    'x'.repeat(9000),
  ],
  ...[
    '0000-01-01',
    '9999-12-31',
    '2027-02-30',
    '0000-01-01T00:00:00Z',
    '00000000-0000-0000-0000-000000000000',
  ],
  ...[-1, 0.5, 2 ** 31, 2 ** 53 - 1, 1e308, true, null, undefined, [], {}, [[]]],
  { toString: 1 },
];

const placesIn = (value: unknown): string[][] =>
  value && typeof value === 'object'
    ? Object.entries(value).flatMap(([key, inner]) => [
        [key],
        ...placesIn(inner).map((rest) => [key, ...rest]),
      ])
    : [];

function withValueAt(whole: unknown, [key, ...rest]: string[], value: unknown): unknown {
  if (key === undefined) return value;
  const copy = structuredClone(whole) as Record<string, unknown>;
  return Object.assign(copy, { [key]: withValueAt(copy[key], rest, value) });
}

/** The same values with one part, at any depth, swapped for something troublesome or for one of `others`. */
export const spoiled = <Value>(values: fc.Arbitrary<Value>, others: unknown[]): fc.Arbitrary<Value> =>
  fc
    .tuple(
      values,
      fc.nat(),
      fc.oneof(
        { weight: 4, arbitrary: fc.constantFrom(...TROUBLE) },
        { weight: 2, arbitrary: fc.constantFrom(...others) },
        { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }) },
      ),
    )
    .map(([value, pick, part]) => {
      const places = placesIn(value);
      return withValueAt(value, places[pick % places.length] ?? [], part) as Value;
    });
