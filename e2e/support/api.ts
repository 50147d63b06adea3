import axios from 'axios';
import { SERVER_URL } from './urls';

export const anonymousApi = axios.create({ baseURL: SERVER_URL, proxy: false });

function addApiClient(session) {
  const api = axios.create({
    baseURL: SERVER_URL,
    proxy: false,
    headers: { Authorization: `Bearer ${session.token}` },
  });
  return { ...session, api };
}

/** Returns `{ token, account, api }` for a new account. `options` are the dev server's AccountOptions. */
export async function createUser(options = {}) {
  const { data } = await anonymousApi.post('/dev/accounts', { hasAiConsent: true, ...options });
  return addApiClient(data);
}

/** Signs in to the seeded household, which all tests share: use it for reading only. */
export async function signInSeededUser(loginId = 'owner') {
  const { data } = await anonymousApi.post(`/dev/logins/${loginId}`);
  return addApiClient(data);
}
