import { MAX_URL_LENGTH } from '../utils/limits';

/** Comes from the Android assistant, the launcher shortcut or any other app, so it only fills a list's field. */
export interface AddItemLink {
  type: 'addItem';
  text: string;
  listName: string;
}

export type AppLink =
  | { type: 'home' }
  | { type: 'invite'; token: string }
  | { type: 'list'; listId: string }
  | { type: 'subscription' }
  | AddItemLink;

export const HOME_URL = 'punnet://lists';
export const SUBSCRIPTION_URL = 'punnet://subscription';

const LINK_PATTERN = /^(?:punnet:\/\/|https?:\/\/[^/?#]+\/)([^?#]*)\??([^#]*)/i;
const ID_PATTERN = /^[\w-]{1,100}$/;

export function createListUrl(listId: string): string {
  return `${HOME_URL}/${listId}`;
}

function parseAddItemLink(query: string): AddItemLink | null {
  if (query.length > MAX_URL_LENGTH) return null;
  try {
    const parameters = new URLSearchParams(query);
    const getParameter = (name: string) => parameters.get(name)?.trim() ?? '';
    return { type: 'addItem', text: getParameter('text'), listName: getParameter('list') };
  } catch {
    // React Native's URLSearchParams throws on a malformed percent escape.
    return null;
  }
}

/** Reads a `punnet://` link or a web link with the same path. Returns null for any other URL. */
export function parseAppLink(url: string): AppLink | null {
  const [, path = '', query = ''] = LINK_PATTERN.exec(url.trim()) ?? [];
  const [resource, id = ''] = path.split('/');
  if (resource === 'invite' && ID_PATTERN.test(id)) return { type: 'invite', token: id };
  if (resource === 'lists' && ID_PATTERN.test(id)) return { type: 'list', listId: id };
  if (resource === 'lists' && id === '') return { type: 'home' };
  if (resource === 'subscription') return { type: 'subscription' };
  if (resource === 'add') return parseAddItemLink(query);
  return null;
}
