import { act, screen } from '@testing-library/react-native';
import { pressControl } from './pressControl';
import { renderApp } from './renderApp';

/** Lets pending requests and socket messages arrive, after running `change` if one is given. */
export function flushNetwork(change = () => undefined) {
  return act(async () => {
    change();
    await new Promise(resolve => setTimeout(resolve, 5));
  });
}

/** Renders the app on `server` and waits for its list "Weekly shop" on Lists. */
export async function openLists(server, options = {}) {
  const app = await renderApp({ server, ...options });
  await screen.findByText('Weekly shop');
  await flushNetwork();
  return app;
}

/** Renders the app on `server` and opens its list "Weekly shop". */
export async function openList(server, options = {}) {
  const app = await renderApp({ server, ...options });
  await pressControl(/^Weekly shop/);
  await screen.findByLabelText('List menu');
  await flushNetwork();
  return app;
}

export async function chooseMenuAction(title) {
  await pressControl('List menu');
  await pressControl(title);
  await flushNetwork();
}

export function pullToRefresh(testId) {
  return flushNetwork(() => screen.getByTestId(testId).props.refreshControl.props.onRefresh());
}
