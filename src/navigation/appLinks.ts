export type AppLink = { type: 'invite'; token: string } | { type: 'list'; listId: string } | { type: 'subscription' };

const LINK_PATH_PATTERN = /^(?:punnet:\/\/|https?:\/\/[^/?#]+\/)([^?#]*)/i;
const ID_PATTERN = /^[\w-]{1,100}$/;

/** Reads a `punnet://` link or a web link with the same path. Returns null for any other URL. */
export function parseAppLink(url: string): AppLink | null {
  const [resource, id = ''] = LINK_PATH_PATTERN.exec(url.trim())?.[1]?.split('/') ?? [];
  if (resource === 'invite' && ID_PATTERN.test(id)) return { type: 'invite', token: id };
  if (resource === 'lists' && ID_PATTERN.test(id)) return { type: 'list', listId: id };
  if (resource === 'subscription') return { type: 'subscription' };
  return null;
}
