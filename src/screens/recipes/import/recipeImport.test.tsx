import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakePlatform } from '../../../../test/fakePlatform';
import { pressControl } from '../../../../test/pressControl';
import { renderApp } from '../../../../test/renderApp';
import { pageDownloader } from '../../../platform/native/pageDownloader';

/** Answers every XMLHttpRequest with a page, and returns the requests. The API client uses the in-memory adapter. */
function stubRecipeSite() {
  const requests = [];
  global.XMLHttpRequest = class {
    headers = {};
    open(_method, url) {
      this.url = url;
    }
    setRequestHeader(name, value) {
      this.headers[name] = value;
    }
    send(body) {
      requests.push({ url: this.url, headers: this.headers, withCredentials: this.withCredentials, body });
      Object.assign(this, { status: 200, responseText: '<h1>Dal</h1>' }).onload();
    }
  };
  return requests;
}

async function waitForReview() {
  await screen.findByText('Recipe review');
  // Flushes the effects of the import screen that the review replaced.
  await act(async () => undefined);
}

async function startImport(route, options) {
  const app = await renderApp(options);
  await pressControl('Recipes');
  await pressControl('Add recipe');
  await pressControl(route);
  return app;
}

it('offers to paste the text when a page cannot be downloaded', async () => {
  await startImport(/^Paste link/);

  fireEvent.changeText(screen.getByLabelText('Recipe link'), 'example.com/dal');
  await pressControl('Get the recipe');

  expect(await screen.findByLabelText('Paste the text instead')).toBeOnTheScreen();
});

it('sends a photo’s text and not the photo', async () => {
  const line = { text: '2 eggs', x: 0.1, y: 0.1, width: 0.2, height: 0.02 };
  const platform = createFakePlatform();
  platform.photoPicker.pickPhotos.mockResolvedValue({ outcome: 'picked', imageUris: ['file:///page.jpg'] });
  platform.transcriber.recognizeText.mockResolvedValue([line]);
  const { server } = await startImport(/^Photos/, { platform });

  await pressControl('Take photo');
  await pressControl('Read the recipe');
  await waitForReview();

  expect(server.getRequests('readRecipePhotoText')[0].body).toEqual({ pages: [{ lines: [line] }] });
});

it('leaves text and link import when photo access is denied', async () => {
  const platform = createFakePlatform({ photoPicker: { pickPhotos: async () => ({ outcome: 'permissionDenied' }) } });
  await startImport(/^Photos/, { platform });

  await pressControl('Choose photos');

  expect(await screen.findByLabelText('Type or paste text')).toBeOnTheScreen();
  expect(screen.getByLabelText('Use a link')).toBeOnTheScreen();
});

it('saves nothing before the review is confirmed', async () => {
  const { server, platform } = await renderApp();

  act(() => platform.shareInbox.sendShare({ kind: 'text', text: 'Dal\n250 g red lentils' }));
  await waitForReview();

  expect(server.getRequests('createRecipe')).toEqual([]);
});

it('sends the recipe site no session token and no cookies', async () => {
  const siteRequests = stubRecipeSite();
  await startImport(/^Paste link/, { platform: createFakePlatform({ pageDownloader }) });

  fireEvent.changeText(screen.getByLabelText('Recipe link'), 'https://recipes.test/dal');
  await pressControl('Get the recipe');
  await waitForReview();

  expect(siteRequests).toEqual([
    { url: 'https://recipes.test/dal', headers: { Accept: expect.any(String) }, withCredentials: false },
  ]);
});
