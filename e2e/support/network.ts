import { SERVER_URL } from './urls';

/** Leaves every request to `path` unanswered, for a loading state. */
export function stallRequests(page, path) {
  return page.route(SERVER_URL + path, () => undefined);
}

/** Fails every request to `path` without a response, as a lost connection does. */
export function abortRequests(page, path) {
  return page.route(SERVER_URL + path, route => route.abort());
}

/** Answers every request to `path` with a server error. */
export function failRequests(page, path) {
  return page.route(SERVER_URL + path, route => route.fulfill({ status: 500, json: { statusCode: 500 } }));
}

/** Passes the body of each response from `path` through `transform`, for a state that the dev data never reaches. */
export function transformResponses(page, path, transform) {
  return page.route(SERVER_URL + path, async route => {
    const response = await route.fetch();
    await route.fulfill({ response, json: transform(await response.json()) });
  });
}
