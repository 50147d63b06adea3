import { mapWithoutBlocking } from './map-without-blocking';

afterEach(() => jest.restoreAllMocks());

it.each([
  [1, ['a', 'b', 'other task']],
  [50, ['a', 'other task', 'b']],
])('with %i ms of work for each value, runs in the order %j', async (durationMs, expectedOrder) => {
  let nowMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => nowMs);
  const order = [];
  const otherTask = new Promise(resolve => setImmediate(() => resolve(order.push('other task'))));

  await mapWithoutBlocking(['a', 'b'], value => {
    nowMs += durationMs;
    order.push(value);
  });
  await otherTask;

  expect(order).toEqual(expectedOrder);
});
