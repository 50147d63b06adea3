import openApi from '../openapi.json';

export const ROUTES = Object.entries(openApi.paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, { operationId, parameters, requestBody }]) => ({
    path,
    method,
    operationId,
    parameters,
    bodySchema: requestBody?.content['application/json'].schema,
  })),
);

/** Returns a value of `schema` with every optional property set. `valuesByName` replaces the properties that it names. */
export function buildSample(schema, valuesByName) {
  if (schema.$ref) return buildSample(openApi.components.schemas[schema.$ref.split('/').at(-1)], valuesByName);
  if (schema.allOf) return buildSample(schema.allOf[0], valuesByName);
  if (schema.enum) return schema.enum[0];
  if (schema.items) return [buildSample(schema.items, valuesByName)];
  if (!schema.properties) return { string: 'milk', number: 1, boolean: true }[schema.type];
  return Object.fromEntries(
    Object.entries(schema.properties).map(([name, child]) => [
      name,
      valuesByName[name] ?? buildSample(child, valuesByName),
    ]),
  );
}
