import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { photoPicker } from './photoPicker';

jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

it.each([
  [{ assets: [{ uri: 'file:///1.jpg' }, {}] }, { outcome: 'picked', imageUris: ['file:///1.jpg'] }],
  [{ didCancel: true }, { outcome: 'cancelled' }],
  [{ errorCode: 'permission' }, { outcome: 'permissionDenied' }],
  [{ errorCode: 'others' }, { outcome: 'unavailable' }],
])('maps the response %j', async (response, expected) => {
  launchImageLibrary.mockResolvedValue(response);

  expect(await photoPicker.pickPhotos('library')).toEqual(expected);
});

it.each([
  ['ios', 'granted', 'picked'],
  ['ios', 'blocked', 'permissionDenied'],
  ['ios', 'unavailable', 'unavailable'],
  ['android', 'blocked', 'picked'],
])('on %s with the camera permission %s gives %s', async (os, status, outcome) => {
  Platform.OS = os;
  request.mockResolvedValue(status);
  launchCamera.mockResolvedValue({ assets: [{ uri: 'file:///1.jpg' }] });

  expect(await photoPicker.pickPhotos('camera')).toMatchObject({ outcome });
});
