import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { CountdownCircleTimer } from 'react-native-countdown-circle-timer';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { RouteError } from '../../../dev/inMemoryServer/routeHandlers';
import { createFakePlatform } from '../../../test/fakePlatform';
import { createServerWithList, getServerItems } from '../../../test/listBuilders';
import { buildParsedItem, buildParseResult } from '../../../test/parseBuilders';
import { pressControl } from '../../../test/pressControl';
import { renderApp } from '../../../test/renderApp';

const getField = () => screen.getByLabelText('Add items, dishes or meals');

async function openList({ hasAiConsent = true, speechAvailability = 'available' } = {}) {
  const server = createServerWithList();
  server.handlers.parseText = ({ body }) => buildParseResult({ items: [buildParsedItem(body.text)] });
  const platform = createFakePlatform();
  platform.transcriber.availability = speechAvailability;
  await renderApp({ server, platform, account: { hasAiConsent } });
  fireEvent.press(await screen.findByText('Weekly shop'));
  await screen.findByLabelText('Add items, dishes or meals');
  await act(async () => undefined);
  return { server, platform, transcriber: platform.transcriber };
}

async function submitText(text) {
  fireEvent.changeText(getField(), text);
  await act(async () => void fireEvent(getField(), 'submitEditing'));
}

async function startHandsFree() {
  await act(async () => fireEvent(screen.getByRole('button', { name: 'Add by voice' }), 'accessibilityAction'));
}

describe('typing', () => {
  it('puts one item straight on the list, with the Confirm bar', async () => {
    await openList();

    await submitText('milk');

    expect(await screen.findByText('Milk added')).toBeOnTheScreen();
  });

  it('continues the Confirm bar’s countdown when the list is opened again', async () => {
    await openList();
    await submitText('milk');
    await screen.findByText('Milk added');
    await pressControl('Back');
    const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 5000);

    await pressControl(/^Weekly shop/);
    nowSpy.mockRestore();

    expect(screen.UNSAFE_getByType(CountdownCircleTimer).props.initialRemainingTime).toBeLessThanOrEqual(3);
  });

  it('adds plain items after Not now', async () => {
    const { server } = await openList({ hasAiConsent: false });
    await submitText('milk, 2 leeks');

    await pressControl('Not now');

    await waitFor(() =>
      expect(getServerItems(server)).toMatchObject([
        { text: 'milk', isPlain: true },
        { text: '2 leeks', isPlain: true },
      ]),
    );
  });

  it('does not ask for consent again after Not now', async () => {
    await openList({ hasAiConsent: false });
    await submitText('milk');
    await pressControl('Not now');
    await screen.findByText('Milk added');

    await submitText('bread');

    expect(await screen.findByText('Bread added')).toBeOnTheScreen();
  });

  it('adds plain items when parsing fails', async () => {
    const { server } = await openList();
    server.handlers.parseText = () => {
      throw new RouteError(503, 'Try again.');
    };

    await submitText('tacos for 4\nmilk');

    await waitFor(() => expect(getServerItems(server).map(({ text }) => text)).toEqual(['tacos for 4', 'milk']));
  });

  it('refuses text over the limit and keeps it in the field', async () => {
    await openList();
    const text = 'a'.repeat(20_001);

    await submitText(text);

    expect(screen.getByText(/more than 20,000 characters/)).toBeOnTheScreen();
    expect(getField()).toHaveDisplayValue(text);
  });
});

describe('voice', () => {
  it('shows a hint after a short tap', async () => {
    await openList();

    await act(async () => fireGestureHandler(getByGestureTestId('mic')));

    expect(await screen.findByText('Hold the mic while you talk.')).toBeOnTheScreen();
  });

  it('starts and stops with taps under a screen reader', async () => {
    const { transcriber } = await openList();
    await startHandsFree();
    act(() => transcriber.hear('coffee'));

    await pressControl('Done');

    expect(await screen.findByText('Coffee added')).toBeOnTheScreen();
  });

  it('leaves the words in the field after a phone call', async () => {
    const { transcriber } = await openList();
    await startHandsFree();
    act(() => transcriber.hear('two litres of'));

    await act(async () => transcriber.listener.onInterrupted());

    expect(getField()).toHaveDisplayValue('two litres of');
  });

  it('stops listening in the background', async () => {
    AppState.addEventListener.mockClear();
    const { transcriber } = await openList();
    await startHandsFree();

    await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')));

    expect(transcriber.listener).toBeNull();
  });

  it.each([
    ['permissionDenied', /allow the microphone/],
    ['modelMissing', /download English/],
    ['unsupported', /voice is off/],
  ])('replaces the mic with a hint when speech is %s', async (speechAvailability, hint) => {
    await openList({ speechAvailability });

    expect(screen.getByText(hint)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add by voice' })).toBeNull();
  });
});
