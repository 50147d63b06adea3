import { isAxiosError } from 'axios';
import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 15_000;

interface ApiClientOptions {
  serverUrl: string;
  getToken: () => string | undefined;
  onUnauthorized: () => void;
}

/** Points the generated client at the server. The token is attached to requests for `serverUrl` only. */
export function configureApiClient({ serverUrl, getToken, onUnauthorized }: ApiClientOptions): void {
  const { interceptors } = client.instance;
  client.setConfig({ baseURL: serverUrl, timeout: REQUEST_TIMEOUT_MS });
  interceptors.request.clear();
  interceptors.response.clear();

  interceptors.request.use(
    request => {
      const token = getToken();
      const isServerRequest = client.instance.getUri(request).startsWith(`${serverUrl}/`);
      if (token && isServerRequest) request.headers.Authorization = `Bearer ${token}`;
      return request;
    },
    null,
    { synchronous: true },
  );

  interceptors.response.use(null, (error: unknown) => {
    // A late 401 for an earlier session must not end the current one.
    const isCurrentSession = isAxiosError(error) && error.config?.headers.Authorization === `Bearer ${getToken()}`;
    if (isCurrentSession && error.response?.status === 401) onUnauthorized();
    throw error;
  });
}
