import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { SIGNED_OUT_SNAPSHOT } from '../../../utils/widgetSnapshot';
import { storage } from '../storage';
import { WidgetConfigurationScreen } from './WidgetConfigurationScreen';
import { handleWidgetTask, saveWidgetListId, widgetPublisher } from './widgetPublisher';

jest.mock('../storage', () => ({ storage: require('../../../../test/inMemoryStorage').createInMemoryStorage() }));

const widgetInfo = { widgetId: 7 };

function buildList(id, title) {
  return { id, content: { title, headline: '1 left', itemLabels: ['Milk'], message: null, url: `punnet://lists/${id}` } };
}

function publishLists() {
  const lists = [buildList('1', 'Weekly shop'), buildList('2', 'Beach house')];
  return widgetPublisher.publishSnapshot({ ...SIGNED_OUT_SNAPSHOT, lists, defaultContent: lists[0].content });
}

/** Returns the props of the root view that the widget would draw. */
async function drawWidget(theme = 'light') {
  const renderWidget = jest.fn();
  await handleWidgetTask({ widgetAction: 'WIDGET_UPDATE', widgetInfo, renderWidget });
  const element = renderWidget.mock.lastCall[0][theme];
  return element.type(element.props).props;
}

beforeEach(async () => Promise.all((await storage.getAllKeys()).map(key => storage.removeItem(key))));

it('asks for a sign-in before the app has run', async () => {
  expect((await drawWidget()).accessibilityLabel).toBe('Punnet, Sign in, Open Punnet to see your list here.');
});

it('draws the chosen list, and opens it on a tap', async () => {
  await publishLists();
  await saveWidgetListId(7, '2');

  expect(await drawWidget()).toMatchObject({
    accessibilityLabel: 'Beach house, 1 left, Milk',
    clickActionData: { uri: 'punnet://lists/2' },
  });
});

it('has a dark version', async () => {
  expect((await drawWidget('dark')).style.backgroundColor).toBe('#1B211D');
});

it('forgets the choice of a removed widget', async () => {
  await saveWidgetListId(7, '2');

  await handleWidgetTask({ widgetAction: 'WIDGET_DELETED', widgetInfo });

  expect(await storage.getAllKeys()).toEqual([]);
});

it('saves the list that is picked on the configuration screen', async () => {
  await publishLists();
  const setResult = jest.fn();
  render(<WidgetConfigurationScreen widgetInfo={widgetInfo} renderWidget={jest.fn()} setResult={setResult} />);

  fireEvent.press(await screen.findByText('Beach house'));

  await waitFor(() => expect(setResult).toHaveBeenCalledWith('ok'));
  expect((await drawWidget()).accessibilityLabel).toMatch(/^Beach house/);
});

it('cancels the configuration on a back press', async () => {
  await publishLists();
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  const setResult = jest.fn();
  render(<WidgetConfigurationScreen widgetInfo={widgetInfo} renderWidget={jest.fn()} setResult={setResult} />);
  await screen.findByText('Beach house');

  addBackListener.mock.lastCall[1]();

  expect(setResult.mock.calls).toEqual([['cancel']]);
});
