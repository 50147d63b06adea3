import { cleanText } from '../text/clean-text';
import { mentionsFood } from '../text/line-kinds';
import { findElements, getRawText, type HtmlElement } from './html-tree';

function getOpenGraphValue(root: HtmlElement, name: string): string | undefined {
  return findElements(root, element => element.attributes.property === `og:${name}`)[0]?.attributes.content;
}

/** Returns the part of the page's title that is not the site's name or section. */
export function getPageTitle(root: HtmlElement): string {
  const title =
    getOpenGraphValue(root, 'title') || findElements(root, element => element.tag === 'title').map(getRawText)[0];
  const siteName = getOpenGraphValue(root, 'site_name');
  const parts = cleanText(title?.slice(0, 500) ?? '')
    .split(/ [|–—·•»-] | ?:: ?/)
    .filter(part => part !== siteName && !/^(?:recipes?|home)$/i.test(part));
  return parts.find(mentionsFood) ?? parts[0] ?? '';
}

function getWords(text: string): string[] {
  return text.toLowerCase().match(/\p{L}{3,}/gu) ?? [];
}

export function isSimilarToTitle(heading: string, title: string): boolean {
  const words = getWords(heading);
  const titleWords = new Set(getWords(title));
  const sharedCount = words.filter(word => titleWords.has(word)).length;
  return sharedCount >= Math.max(Math.min(2, titleWords.size), 0.3 * words.length, 1);
}

/** Returns "Dal" for "Dal | Pat's Kitchen", and for "Dal - Pat's Kitchen" when the page declares that as its site. */
export function removeSiteName(name: string, root: HtmlElement): string {
  const [title = ''] = name.split(' | ');
  const [, start, suffix] = /^(.+) [–—-] (.+)$/.exec(title.slice(0, 500)) ?? [];
  return start && suffix === getOpenGraphValue(root, 'site_name') ? start : title;
}
