import fc from 'fast-check';

import document from '../../openapi.json';

const anyText = fc.string({ unit: 'binary' });
const boundaryValue = fc.constantFrom(
    '',
    '\0',
    "'; --",
    '0000-00-00',
    'x'.repeat(3000),
    -1,
    0.5,
    2 ** 53
);
const invalidValue = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    anyText,
    boundaryValue,
    fc.constant(undefined)
);
const timestamp = fc.date({
    noInvalidDate: true,
    min: new Date('0000-01-01'),
    max: new Date('9999-12-31'),
});

const STRING_BY_FORMAT = {
    uuid: fc.uuid(),
    uri: fc.tuple(fc.webUrl(), anyText).map((parts) => parts.join('/')),
    date: timestamp.map((date) => date.toISOString().slice(0, 10)),
    'date-time': timestamp.map((date) => date.toISOString()),
};

/** Generates values that mostly match `schema`, with an invalid value at any depth at times. */
function buildValueArbitrary(schema, knownValues, name) {
    const options = [
        { weight: 1, arbitrary: invalidValue },
        {
            weight: name in knownValues ? 2 : 15,
            arbitrary: buildValidArbitrary(schema, knownValues),
        },
    ];
    if (name in knownValues) {
        options.push({ weight: 12, arbitrary: fc.constantFrom(...knownValues[name]) });
    }
    return fc.oneof(...options);
}

function buildValidArbitrary(schema, knownValues) {
    if (schema.$ref) {
        const name = schema.$ref.split('/').at(-1);
        return buildValidArbitrary(document.components.schemas[name], knownValues);
    }
    if (schema.oneOf) {
        return fc.oneof(...schema.oneOf.map((option) => buildValidArbitrary(option, knownValues)));
    }
    if (schema.enum) {
        return fc.constantFrom(...schema.enum);
    }
    if (schema.properties) {
        return buildRecordArbitrary(Object.entries(schema.properties), knownValues);
    }
    if (schema.type === 'integer') {
        return fc.integer({ min: schema.minimum, max: Number.MAX_SAFE_INTEGER });
    }
    return STRING_BY_FORMAT[schema.format] ?? anyText;
}

function buildRecordArbitrary(namedSchemas, knownValues) {
    const entries = namedSchemas.map(([name, schema]) => [
        name,
        buildValueArbitrary(schema, knownValues, name),
    ]);
    return fc.record(Object.fromEntries(entries));
}

/** `knownValues` maps a parameter or property name to values that the server will recognize. */
export function buildRequestArbitrary(operation, knownValues) {
    const parameters = (operation.parameters ?? []).map(({ name, schema }) => [name, schema]);
    const jsonSchema = operation.requestBody?.content['application/json']?.schema;
    const json =
        jsonSchema &&
        buildValueArbitrary(jsonSchema, knownValues).map((value) => JSON.stringify(value));
    return fc.record({
        parameters: buildRecordArbitrary(parameters, knownValues),
        body: operation.requestBody
            ? fc.oneof(
                  { weight: 9, arbitrary: json ?? fc.constantFrom(...knownValues.photo) },
                  { weight: 1, arbitrary: fc.uint8Array().map((bytes) => Buffer.from(bytes)) }
              )
            : fc.constant(undefined),
        forgedCredential: fc.oneof(
            { weight: 9, arbitrary: fc.constant(undefined) },
            { weight: 1, arbitrary: fc.string() }
        ),
    });
}
