import { AxiosError } from 'axios';
import { client } from '../services/generated/client.gen';
import { apiTransport } from './apiTransport';
import { RequestRejectedError } from './transport';

/** Returns the error of a request that is answered with `status` and `data`. */
function getRequestError(status, data) {
  client.setConfig({
    async adapter(config) {
      const response = { status, data, config, headers: {} };
      if (status >= 400) throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, config, null, response);
      return response;
    },
  });
  return apiTransport.deleteList('list').then(
    () => null,
    error => error,
  );
}

it.each([400, 403, 404])('treats a %d from the server as final', async statusCode => {
  expect(await getRequestError(statusCode, { statusCode, message: 'No.' })).toBeInstanceOf(RequestRejectedError);
});

it.each([
  [401, { statusCode: 401 }],
  [429, { statusCode: 429 }],
  [503, { statusCode: 503 }],
  [404, '<html>No such site</html>'],
  [200, '<html>Sign in to the store’s Wi-Fi</html>'],
])('leaves a %d with the body %j to be retried', async (status, data) => {
  const error = await getRequestError(status, data);

  expect(error).toBeInstanceOf(Error);
  expect(error).not.toBeInstanceOf(RequestRejectedError);
});
