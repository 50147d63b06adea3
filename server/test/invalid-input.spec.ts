import { randomUUID } from 'node:crypto';
import { FakeBillingStore } from '../dev/subscriptions/fake-billing-store';
import { CART_ENVIRONMENT } from './cart-builders';
import { createInviteToken } from './household-builders';
import { createHouseholdRecords } from './household-records';
import { buildSample, ROUTES } from './openapi-routes';
import { importBranch } from './small-catalog';
import { useTestServer } from './test-server';

/** JSON source text, because `JSON.stringify` cannot write every one of them. */
const INVALID_JSON_VALUES = {
  'malformed JSON': '{"a":',
  null: 'null',
  'a boolean': 'true',
  'an object': '{"constructor":1,"toString":1,"length":1}',
  'a nested array': '[[null]]',
  'an empty string': '""',
  'a NUL character': '"a\\u0000b"',
  'a lone surrogate': '"a\\ud800b"',
  'a prototype key': '"__proto__"',
  'a long string': `"${'a'.repeat(20_001)}"`,
  'a negative number': '-1',
  'a tiny number': '5e-324',
  'a huge number': '1e300',
  'an infinite number': '1e999',
};
const INVALID_URL_VALUES = [
  '%00',
  '%ED%A0%80',
  '%',
  '__proto__',
  '-1',
  '1.5',
  '1e999',
  '9'.repeat(30),
  'a'.repeat(5000),
];
const PLACEHOLDER = '<placeholder>';

const server = useTestServer(() => ({
  environment: CART_ENVIRONMENT,
  services: { billingStores: { apple: new FakeBillingStore() } },
}));
beforeAll(() => importBranch(server, 'a-north', 'A'));

/** Returns a copy of `value` for each of its nodes, the root included, with `PLACEHOLDER` in place of that node. */
function listTemplates(value, location = 'body') {
  const children = typeof value === 'object' ? Object.entries(value) : [];
  const childTemplates = children.flatMap(([key, child]) =>
    listTemplates(child, `${location}.${key}`).map(entry => ({
      ...entry,
      template: Object.assign(structuredClone(value), { [key]: entry.template }),
    })),
  );
  return [{ location, template: PLACEHOLDER }, ...childTemplates];
}

function buildUrl({ path, parameters }, values) {
  const query = parameters.filter(parameter => parameter.in === 'query').map(({ name }) => `${name}=${values[name]}`);
  return `${path.replace(/{(\w+)}/g, (_, name) => values[name])}?${query.join('&')}`;
}

function buildRequest(route, { urlValues, bodyValues }) {
  const body = route.bodySchema && buildSample(route.bodySchema, bodyValues);
  return { url: buildUrl(route, urlValues), payload: JSON.stringify(body) };
}

/** Returns copies of the route's valid request, each with one invalid value. */
function listInvalidRequests(route, values) {
  const request = buildRequest(route, values);
  const urlRequests = route.parameters.flatMap(({ name }) =>
    INVALID_URL_VALUES.map(value => ({
      ...request,
      label: `${name}: ${value.slice(0, 30)}`,
      url: buildUrl(route, { ...values.urlValues, [name]: value }),
    })),
  );
  const bodyRequests = (request.payload ? listTemplates(JSON.parse(request.payload)) : []).flatMap(
    ({ location, template }) =>
      Object.entries(INVALID_JSON_VALUES).map(([title, json]) => ({
        ...request,
        label: `${location}: ${title}`,
        payload: JSON.stringify(template).replace(`"${PLACEHOLDER}"`, json),
      })),
  );
  return [...urlRequests, ...bodyRequests];
}

function sendRequest(user, { method }, { url, payload }) {
  const headers = { authorization: `Bearer ${user.token}`, ...(payload && { 'content-type': 'application/json' }) };
  // Ids that the client generates are new in each request, so that none is ignored as a repeat.
  return server.app.inject({ method, url, headers, payload: payload?.replaceAll('<uuid>', () => randomUUID()) });
}

async function createValidValues({ path }) {
  const { owner, ids } = await createHouseholdRecords(server);
  const { listId, memberId, personId, recipeId, runId } = ids;
  const idsByResource = { lists: listId, household: memberId, people: personId, recipes: recipeId, 'cart-runs': runId };
  const urlValues = {
    id: idsByResource[path.split('/')[1]],
    branchId: 'a-north',
    token: await createInviteToken(owner),
    version: 1,
    since: 0,
    query: 'north',
    successorId: memberId,
  };
  const bodyValues = {
    id: '<uuid>',
    itemId: '<uuid>',
    listId,
    personIds: [personId],
    branchId: 'a-north',
    branchIds: ['a-north'],
    productId: 'milk-2l',
    baseVersion: 2,
    updatedAt: new Date().toISOString(),
    email: '<uuid>@example.com',
    code: '123456',
    token: JSON.stringify({ purchaseId: owner.id, status: 'active', plan: 'yearly' }),
    sourceUrl: 'https://recipes.example.test/dal',
  };
  return { owner, values: { urlValues, bodyValues } };
}

const ROUTES_WITH_INPUT = ROUTES.filter(route => route.bodySchema || route.parameters.length > 0);

describe.each(ROUTES_WITH_INPUT)('$operationId', route => {
  let owner;
  let values;
  beforeAll(async () => ({ owner, values } = await createValidValues(route)));

  it('answers no invalid value with a server error', async () => {
    const failures = [];
    for (const request of listInvalidRequests(route, values)) {
      const response = await sendRequest(owner, route, request);
      if (response.statusCode >= 500) failures.push(request.label);
    }

    expect(failures).toEqual([]);
  });

  it('passes validation without an invalid value', async () => {
    const response = await sendRequest(owner, route, buildRequest(route, values));

    expect(response.body).not.toMatch(/"(invalidRequest|invalidOperation|notFound)","message"/);
  });
});
