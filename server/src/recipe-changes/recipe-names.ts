import { capitalize } from './rewrite-text';

const PROPER_FIRST_WORD =
  /^(American|Anzac|Asian|Belgian|Caesar|Cajun|Chinese|Cornish|Cuban|English|French|Greek|Hawaiian|Indian|Irish|Italian|Jamaican|Japanese|Korean|Mexican|Mongolian|Moroccan|Spanish|Swedish|Swiss|Thai|Tuscan|Vietnamese|Welsh|Yorkshire|\S+['’]s|\p{Lu}{2,})\b/u;

export function isTitleCase(name: string): boolean {
  const longWords = name.split(' ').filter(word => word.length > 4);
  return name.includes(' ') && longWords.length > 1 && longWords.every(word => word === capitalize(word));
}

/** "Vegan" and "Banana bread" give "Vegan banana bread". */
export function prefixName(label: string, name: string): string {
  if (name.toLowerCase().replaceAll('-', ' ').includes(label.replaceAll('-', ' '))) return name;
  const keepsCapital = isTitleCase(name) || PROPER_FIRST_WORD.test(name);
  return `${capitalize(label)} ${keepsCapital ? name : name.charAt(0).toLowerCase() + name.slice(1)}`;
}

/** Appends "with peas" or "without ham", continuing a phrase that starts with the same preposition. */
export function suffixName(name: string, preposition: 'with' | 'without', phrase: string): string {
  if (name.toLowerCase().includes(phrase.toLowerCase()) && preposition === 'with') return name;
  const lastPreposition = name
    .match(/\bwith(?:out)?\b/gi)
    ?.at(-1)
    ?.toLowerCase();
  const conjunction = preposition === 'with' ? 'and' : 'or';
  return `${name} ${lastPreposition === preposition ? conjunction : preposition} ${phrase}`;
}
