import { findInviteToken } from './findInviteToken';

it.each([
  [' https://punnet.test/invite/a-B_1\n', 'a-B_1'],
  ['punnet://invite/abc', 'abc'],
  ['Join Flat 2 on Punnet: https://punnet.test/invite/abc.', 'abc'],
  ['See https://example.com, then <https://punnet.test/invite/abc?utm_source=chat>', 'abc'],
  ['https://punnet.test/lists/abc', null],
  ['milk, bread', null],
])('reads %j as the token %j', (text, expectedToken) => {
  expect(findInviteToken(text)).toBe(expectedToken);
});
