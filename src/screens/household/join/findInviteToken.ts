import { parseAppLink } from '../../../navigation/appLinks';

const URL_PATTERN = /(?:punnet|https?):\/\/[\w.:/-]+/gi;

/** Finds the invite in a pasted link, or in the whole message that it came in. */
export function findInviteToken(text: string): string | null {
  for (const url of text.match(URL_PATTERN) ?? []) {
    const link = parseAppLink(url.replace(/[.:]+$/, ''));
    if (link?.type === 'invite') return link.token;
  }
  return null;
}
