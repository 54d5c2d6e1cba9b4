import fc from 'fast-check';
import { openApiDocument } from './openApiOperations.js';

const date = fc.date({ noInvalidDate: true });
const nearDate = fc.date({
  min: new Date('2027-01-10'),
  max: new Date('2027-01-12'),
  noInvalidDate: true,
});
const instant = fc
  .oneof(date, nearDate, nearDate)
  .map(value => value.toISOString());
const unusualText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    '',
    '\0',
    "'; drop table users; --",
    '%',
    '__proto__',
    '1e999',
    'x'.repeat(400),
  ),
);

/** Mostly `validValue`, so that requests get past validation. */
function mixValues(validValue, otherValue) {
  return fc.oneof(
    { arbitrary: validValue, weight: 19 },
    { arbitrary: otherValue, weight: 1 },
  );
}

function createStringArbitrary(schema, knownValues) {
  const formats = {
    'date-time': instant,
    date: instant.map(value => value.slice(0, 10)),
    email: fc.emailAddress(),
  };
  return (
    formats[schema.format] ??
    fc.oneof(
      fc.constantFrom(...knownValues),
      fc.constantFrom(...knownValues),
      fc.uuid(),
      unusualText,
    )
  );
}

function createNumberArbitrary({ minimum, maximum }, name: string) {
  const anyNumber = fc.double({ min: minimum, max: maximum, noNaN: true });
  if (/lat$/i.test(name)) {
    return mixValues(
      fc.double({ min: 45.6, max: 45.85, noNaN: true }),
      anyNumber,
    );
  }
  return /lon$/i.test(name)
    ? mixValues(fc.double({ min: 5.8, max: 6, noNaN: true }), anyNumber)
    : anyNumber;
}

function createTypedArbitrary(schema, name: string, knownValues: string[]) {
  const createChild = (childSchema, childName = name) =>
    createValueArbitrary(childSchema, childName, knownValues);

  switch ([schema.type].flat()[0]) {
    case 'object':
      return fc.record(
        Object.fromEntries(
          Object.entries(schema.properties).map(([key, property]) => [
            key,
            createChild(property, key),
          ]),
        ),
        { requiredKeys: schema.required ?? [], noNullPrototype: true },
      );
    case 'array':
      return fc.array(createChild(schema.items), { maxLength: 3 });
    case 'string':
      return createStringArbitrary(schema, knownValues);
    case 'integer':
      return fc.integer({ min: schema.minimum, max: schema.maximum });
    case 'number':
      return createNumberArbitrary(schema, name);
    case 'boolean':
      return fc.boolean();
    default:
      return fc.constant(null);
  }
}

/** Values for a JSON schema, a few of which violate it. Strings are often one of `knownValues`. */
function createValueArbitrary(schema, name: string, knownValues: string[]) {
  if (schema.$ref) {
    return createValueArbitrary(
      openApiDocument.components.schemas[schema.$ref.split('/').at(-1)],
      name,
      knownValues,
    );
  }
  const alternatives = schema.oneOf ?? schema.anyOf;
  if (alternatives) {
    return fc.oneof(
      ...alternatives.map(alternative =>
        createValueArbitrary(alternative, name, knownValues),
      ),
    );
  }

  const constants = 'const' in schema ? [schema.const] : schema.enum;
  const validValue = constants
    ? fc.constantFrom(...constants)
    : createTypedArbitrary(schema, name, knownValues);
  return mixValues(
    validValue,
    fc.oneof(unusualText, fc.jsonValue({ maxDepth: 1 })),
  );
}

/** `{ url, body }` for an operation of openapi.json. */
export function createRequestArbitrary(
  { path, parameters = [], requestBody },
  knownValues: string[],
) {
  const urlParameters = parameters.filter(
    parameter => parameter.in !== 'header',
  );
  const values = fc.record(
    Object.fromEntries(
      urlParameters.map(({ name, schema }) => [
        name,
        createValueArbitrary(schema, name, knownValues),
      ]),
    ),
    {
      requiredKeys: urlParameters
        .filter(({ required }) => required)
        .map(({ name }) => name),
    },
  );
  const formatValue = value =>
    encodeURIComponent(
      typeof value === 'string' ? value : JSON.stringify(value),
    );
  const bodySchema = requestBody?.content['application/json'].schema;

  return fc.record({
    url: values.map(({ id = '', ...query }) => {
      const queryString = Object.entries(query)
        .map(([name, value]) => `${name}=${formatValue(value)}`)
        .join('&');
      return `${path.replace('{id}', formatValue(id))}?${queryString}`;
    }),
    body: bodySchema
      ? createValueArbitrary(bodySchema, 'body', knownValues).map(value =>
          JSON.stringify(value),
        )
      : fc.constant(undefined),
  });
}
