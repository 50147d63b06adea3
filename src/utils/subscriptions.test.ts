import {
  describeRenewalTerms,
  describeSubscriptionStatus,
  formatMonthlyEquivalent,
  getYearlySavingPercent,
} from './subscriptions';

const NOW = new Date(2030, 0, 9, 12);
const YEARLY = { plan: 'yearly', displayPrice: '$49.99', priceMicros: 49_990_000, currencyCode: 'USD' };
const MONTHLY = { plan: 'monthly', displayPrice: '$5.99', priceMicros: 5_990_000, currencyCode: 'USD' };

it.each([
  [YEARLY, /4[.,]17/],
  [{ priceMicros: 7_000_000_000, currencyCode: 'JPY' }, /^\D*583\D*$/],
])('divides the yearly price by 12 at the precision of the currency', (offer, expectedPrice) => {
  expect(formatMonthlyEquivalent(offer)).toMatch(expectedPrice);
});

it.each([
  [[MONTHLY, YEARLY], 30],
  [[YEARLY], 0],
])('compares the yearly price with 12 monthly ones', (offers, expectedPercent) => {
  expect(getYearlySavingPercent(offers)).toBe(expectedPercent);
});

it.each([
  [{ ...YEARLY, isTrialEligible: true }, 'Then $49.99 a year from 23 January, renewing until you cancel.'],
  [{ ...MONTHLY, isTrialEligible: false }, '$5.99 a month from today, renewing until you cancel.'],
])('states when billing starts', (offer, expectedTerms) => {
  expect(describeRenewalTerms(offer, NOW)).toBe(expectedTerms);
});

it.each([
  [23, '14 days left in your trial'],
  [10, '1 day left in your trial'],
  [9, 'Your trial ends today'],
])('counts the days of a trial that ends on day %i', (day, expectedText) => {
  const trialEndsAt = new Date(2030, 0, day, 8).toISOString();

  expect(describeSubscriptionStatus({ subscriptionStatus: 'trial', trialEndsAt }, NOW)).toBe(expectedText);
});
