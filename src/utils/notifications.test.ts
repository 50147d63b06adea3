import { createPendingNotification, findNewPendingRows, getTrialReminderDate } from './notifications';

describe('findNewPendingRows', () => {
  const pendingRow = { itemIds: ['a'], isPending: true };

  it.each([
    ['a new pending row', [], 1],
    ['a row that has become pending', [{ itemIds: ['a'], isPending: false }], 1],
    ['a row that was already pending', [pendingRow], 0],
  ])('counts %s', (_, previousRows, expectedCount) => {
    expect(findNewPendingRows({ rows: previousRows }, { rows: [pendingRow] })).toHaveLength(expectedCount);
  });
});

describe('createPendingNotification', () => {
  it.each([
    ['Pesto needs your OK', [{ name: 'pesto' }]],
    ['2 items need your OK', [{ name: 'pesto' }, { name: 'satay' }]],
    ['Check the satay you ticked', [{ name: 'pesto' }, { name: 'satay', checked: true }]],
  ])('has the title "%s"', (title, rows) => {
    expect(createPendingNotification({ id: '1', name: 'Weekly shop' }, rows).title).toBe(title);
  });
});

describe('getTrialReminderDate', () => {
  const account = { role: 'owner', subscriptionStatus: 'trial', trialEndsAt: '2027-01-24T10:00:00Z' };
  const now = new Date('2027-01-10T10:00:00Z');

  it('is two days before the trial ends', () => {
    expect(getTrialReminderDate(account, now)).toEqual(new Date('2027-01-22T10:00:00Z'));
  });

  it.each([{ role: 'member' }, { subscriptionStatus: 'active' }, { trialEndsAt: '2027-01-11T10:00:00Z' }])(
    'is null with %j',
    overrides => {
      expect(getTrialReminderDate({ ...account, ...overrides }, now)).toBeNull();
    },
  );
});
