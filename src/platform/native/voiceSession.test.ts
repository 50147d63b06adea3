import Voice from '@react-native-voice/voice';
import { VoiceSession } from './voiceSession';

jest.mock('@react-native-voice/voice', () => ({ start: jest.fn(), stop: jest.fn(), destroy: jest.fn() }));

const emitPartialResult = text => Voice.onSpeechPartialResults({ value: [text] });
const emitFinalResult = text => Voice.onSpeechResults({ value: [text] });
const emitError = code => Voice.onSpeechError({ error: { code } });

async function startSession() {
  const listener = { onTranscript: jest.fn(), onLevel: jest.fn(), onInterrupted: jest.fn() };
  const session = new VoiceSession(listener, jest.fn());
  await session.start();
  return { session, listener };
}

beforeEach(() => {
  jest.useFakeTimers();
  [Voice.start, Voice.stop, Voice.destroy].forEach(method => method.mockReset().mockResolvedValue(undefined));
});

it('keeps the last word, which arrives after stop', async () => {
  const { session } = await startSession();
  emitPartialResult('milk and');

  const transcript = session.stop();
  emitFinalResult('milk and bread');

  expect(await transcript).toBe('milk and bread');
});

it('returns the partial transcript when no final result arrives', async () => {
  const { session } = await startSession();
  emitPartialResult('milk');

  const transcript = session.stop();
  jest.advanceTimersByTime(2500);

  expect(await transcript).toBe('milk');
});

it('keeps the partial transcript when the final result is empty', async () => {
  const { session } = await startSession();
  emitPartialResult('milk');

  const transcript = session.stop();
  emitFinalResult('');

  expect(await transcript).toBe('milk');
});

it('joins the segments on both sides of a pause', async () => {
  const { listener } = await startSession();

  emitFinalResult('milk');
  emitPartialResult('two leeks');

  expect(listener.onTranscript).toHaveBeenLastCalledWith('milk two leeks');
});

it.each(['6', '7', '1110'])('restarts the recognizer after the silence error %s', async code => {
  const { listener } = await startSession();

  emitError(code);

  expect(Voice.start).toHaveBeenCalledTimes(2);
  expect(listener.onInterrupted).not.toHaveBeenCalled();
});

it('releases the recognizer and reports any other error as an interruption', async () => {
  const { listener } = await startSession();

  emitError('interrupted');

  expect(Voice.destroy).toHaveBeenCalledTimes(1);
  expect(listener.onInterrupted).toHaveBeenCalledTimes(1);
});

it('ignores a result that arrives after cancel', async () => {
  const { session, listener } = await startSession();

  session.cancel();
  emitFinalResult('milk');

  expect(listener.onTranscript).not.toHaveBeenCalled();
  expect(Voice.start).toHaveBeenCalledTimes(1);
});

it('starts only after the previous session has released the recognizer', async () => {
  let finishDestroy;
  Voice.destroy.mockReturnValue(new Promise(resolve => (finishDestroy = resolve)));
  (await startSession()).session.cancel();

  const nextSession = startSession();
  await jest.advanceTimersByTimeAsync(100);
  const startCountBeforeRelease = Voice.start.mock.calls.length;
  finishDestroy();
  await nextSession;

  expect([startCountBeforeRelease, Voice.start.mock.calls.length]).toEqual([1, 2]);
});

it.each([
  [-2, 0],
  [5, 0.5],
  [12, 1],
])('reports the volume %d as the level %d', async (value, level) => {
  const { listener } = await startSession();

  Voice.onSpeechVolumeChanged({ value });

  expect(listener.onLevel).toHaveBeenCalledWith(level);
});
