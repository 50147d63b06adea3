import ShareMenu from 'react-native-share-menu';
import { shareInbox } from './shareInbox';

jest.mock('react-native-share-menu', () => ({ getInitialShare: jest.fn(), addNewShareListener: jest.fn() }));

function receiveShare(share, method = 'getInitialShare') {
  const contents = [];
  shareInbox.onShare(content => contents.push(content));
  ShareMenu[method].mock.lastCall[0](share);
  return contents;
}

it.each(['getInitialShare', 'addNewShareListener'])('delivers text from %s', method => {
  expect(receiveShare({ mimeType: 'text/plain', data: 'Dal' }, method)).toEqual([{ kind: 'text', text: 'Dal' }]);
});

it.each([
  ['content://media/1', ['content://media/1']],
  [
    ['content://media/1', 'content://media/2'],
    ['content://media/1', 'content://media/2'],
  ],
])('delivers the images %j', (data, imageUris) => {
  expect(receiveShare({ mimeType: 'image/*', data })).toEqual([{ kind: 'images', imageUris }]);
});

it.each([
  ['an intent that is not a share', null],
  ['a share that was already read', { mimeType: 'text/plain', data: null }],
  ['a file URI', { mimeType: 'image/png', data: 'file:///data/image.png' }],
])('ignores %s', (_, share) => {
  expect(receiveShare(share)).toEqual([]);
});
