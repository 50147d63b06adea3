import 'reflect-metadata';
import { createAddition } from '../../../dev/lists/create-operation';
import { validateOperations } from './validate-operations';

it.each([
  ['text over 200 characters', { fields: { text: 'a'.repeat(201) } }],
  ['blank text', { fields: { text: ' \u0000 ' } }],
  ['null text', { fields: { text: null } }],
  ['a note over 500 characters', { fields: { text: 'milk', note: 'a'.repeat(501) } }],
  ['a zero quantity', { fields: { text: 'milk', quantity: 0 } }],
  ['a huge quantity', { fields: { text: 'milk', quantity: 1e300 } }],
  ['a quantity as text', { fields: { text: 'milk', quantity: '2' } }],
  ['the status pending', { fields: { text: 'milk', status: 'pending' } }],
  ['a selection without a branch', { fields: { text: 'milk', selectedProduct: {} } }],
  ['no fields', { fields: undefined }],
  ['fields as an array', { fields: [] }],
  ['a malformed item id', { itemId: 'milk' }],
  ['a malformed time', { updatedAt: 'yesterday' }],
  ['a leap second', { updatedAt: '2026-12-31T23:59:60Z' }],
])('rejects an operation with %s and accepts the next one', (_, overrides) => {
  const invalidOperation = { ...createAddition({ text: 'milk' }), ...overrides };

  const result = validateOperations([invalidOperation, createAddition({ text: 'bread' })]);

  expect(result).toMatchObject({
    operations: [{ fields: { text: 'bread' } }],
    invalidOperations: [{ id: invalidOperation.id, code: 'invalidOperation' }],
  });
});
