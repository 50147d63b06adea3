import { MAX_URL_LENGTH } from '../limits';

/** A share with at most this much text around its link is a page title, not a recipe. */
const MAX_CAPTION_LENGTH = 200;
const MAX_CAPTION_LINE_COUNT = 3;

/** Returns the first web address in `text`, or null. An address that is the whole text may omit `https://`. */
export function findPageUrl(text: string): string | null {
  const trimmedText = text.trim();
  const isBareAddress = /^(?:[\w-]+\.)+[a-z]{2,}(?:\/\S*)?$/i.test(trimmedText);
  const url = isBareAddress ? `https://${trimmedText}` : /https?:\/\/[^\s<>"/][^\s<>"]*/i.exec(trimmedText)?.[0];
  if (!url || url.length > MAX_URL_LENGTH) return null;
  return url
    .replace(url.includes('(') ? /[.,;:!?]+$/ : /[.,;:!?)]+$/, '')
    .replace(/^https?/i, scheme => scheme.toLowerCase());
}

/** Returns the address when shared text is a link with at most a caption, and null when it is a recipe's own text. */
export function findSharedUrl(text: string): string | null {
  const url = findPageUrl(text);
  const lineCount = text.split('\n').filter(line => line.trim()).length;
  return url && text.length - url.length <= MAX_CAPTION_LENGTH && lineCount <= MAX_CAPTION_LINE_COUNT ? url : null;
}

export function getHostName(url: string): string {
  return /^https?:\/\/(?:[^/@]*@)?(?:www\.)?([^/:?#]+)/i.exec(url)?.[1] ?? url;
}
