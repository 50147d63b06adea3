import { parseAppLink } from './appLinks';

it.each([
  ['https://punnet.test/invite/abc_1?from=chat', { type: 'invite', token: 'abc_1' }],
  ['punnet://lists', { type: 'home' }],
  ['punnet://lists/1', { type: 'list', listId: '1' }],
  ['punnet://subscription', { type: 'subscription' }],
  ['punnet://add', { type: 'addItem', text: '', listName: '' }],
  [
    'punnet://add?text=mac%20%26%20cheese&list=Beach+house',
    { type: 'addItem', text: 'mac & cheese', listName: 'Beach house' },
  ],
])('reads %s', (url, expected) => {
  expect(parseAppLink(url)).toEqual(expected);
});

it.each([
  ['another scheme', 'other://lists/1'],
  ['an unknown path', 'punnet://checkout'],
  ['an invite without a token', 'punnet://invite/'],
  ['text over the limit', `punnet://add?text=${'a'.repeat(2000)}`],
])('ignores %s', (_, url) => {
  expect(parseAppLink(url)).toBeNull();
});
