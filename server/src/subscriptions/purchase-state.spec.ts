import { getNextCheckDate } from './purchase-state';

const NOW = new Date('2030-03-10T12:00Z');

it.each([
  ['a distant expiry in a day', 'active', '2031-01-01T00:00Z', new Date('2030-03-11T12:00Z')],
  ['a near expiry at that expiry', 'trial', '2030-03-10T15:00Z', new Date('2030-03-10T15:00Z')],
  ['an overdue renewal in 10 minutes', 'active', '2030-03-10T11:00Z', new Date('2030-03-10T12:10Z')],
  ['a recent lapse in a day', 'lapsed', '2030-03-01T00:00Z', new Date('2030-03-11T12:00Z')],
  ['a lapse older than 60 days never', 'lapsed', '2030-01-01T00:00Z', null],
])('checks %s', (_title, status, expiresAt, expectedDate) => {
  expect(getNextCheckDate({ status, expiresAt: new Date(expiresAt) }, NOW)).toEqual(expectedDate);
});
