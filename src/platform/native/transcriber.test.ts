import Voice from '@react-native-voice/voice';
import { Platform } from 'react-native';
import { speechPermission } from './permissions';
import { OnDeviceTranscriber } from './transcriber';

jest.mock('@react-native-voice/voice', () => ({
  isAvailable: jest.fn(),
  start: async () => undefined,
  destroy: async () => undefined,
}));
jest.mock('./permissions', () => ({ speechPermission: { getState: jest.fn() } }));
jest.mock('./specs/NativeTextRecognition', () => ({}));

function createTranscriber({ os = 'android', hasOnDeviceRecognizer = true, permission = 'granted' } = {}) {
  Platform.OS = os;
  Voice.isAvailable.mockResolvedValue(hasOnDeviceRecognizer);
  speechPermission.getState.mockResolvedValue(permission);
  return new OnDeviceTranscriber();
}

async function failListening(transcriber, code) {
  await transcriber.startListening({ onInterrupted: jest.fn() });
  Voice.onSpeechError({ error: { code } });
}

it.each([
  ['ios', true, 'granted', 'available'],
  ['ios', true, 'denied', 'permissionDenied'],
  ['ios', false, 'undetermined', 'undetermined'],
  ['ios', false, 'granted', 'modelMissing'],
  ['android', true, 'undetermined', 'undetermined'],
  ['android', false, 'undetermined', 'unsupported'],
])(
  'on %s with on-device recognition %s and permission %s is %s',
  async (os, hasOnDeviceRecognizer, permission, expected) => {
    const transcriber = createTranscriber({ os, hasOnDeviceRecognizer, permission });

    expect(await transcriber.getSpeechAvailability()).toBe(expected);
  },
);

it.each([
  ['12', 'unsupported'],
  ['13', 'modelMissing'],
  ['201', 'modelMissing'],
  ['interrupted', 'available'],
])('after the recognizer error %s is %s', async (code, expected) => {
  const transcriber = createTranscriber();

  await failListening(transcriber, code);

  expect(await transcriber.getSpeechAvailability()).toBe(expected);
});

it('allows another attempt after reporting a missing model once', async () => {
  const transcriber = createTranscriber();
  await failListening(transcriber, '13');

  await transcriber.getSpeechAvailability();

  expect(await transcriber.getSpeechAvailability()).toBe('available');
});
