import { createWordSet, hasPhraseAt, indexPhrases } from '../phrases';
import { getWord, type Token } from '../tokens';

const PREPARATION_WORDS =
  createWordSet(`chopped minced diced sliced grated shredded crushed peeled seeded deseeded cored cubed
  julienned halved quartered trimmed melted softened beaten whisked sifted sieved packed cooked uncooked toasted mashed
  crumbled drained rinsed washed cleaned scrubbed skinned squeezed juiced zested torn snipped shaved chilled cooled thawed
  defrosted blanched sauteed steamed boiled hard-boiled hard-cooked warmed stemmed hulled shucked deveined shelled pureed
  cracked smashed bruised pounded separated divided cut broken picked soaked scalded brewed pressed strained reserved`);
const ADVERBS =
  createWordSet(`finely coarsely roughly thinly thickly freshly lightly loosely firmly tightly fully very well
  just slightly gently fine`);
/** Products that are sold prepared, so the participle is part of the name. */
const PRODUCT_PHRASES =
  indexPhrases(`(chopped|diced|crushed|peeled) (plum|) tomatoes, crushed (red pepper|pineapple|ice|chillies),
  minced (beef|pork|lamb|turkey|chicken|meat|steak), shredded (coconut|wheat|suet), toasted sesame oil, cracked wheat,
  sliced (white|brown|) bread`);
const CONNECTORS = createWordSet(', and or then &');

export function isPreparationWord(word: string): boolean {
  return PREPARATION_WORDS.has(word);
}

/** Returns the index after the preparation that starts at `index` ("finely chopped", "peeled and diced"), else `index`. */
export function skipPreparation(tokens: readonly Token[], index: number): number {
  let end = index;
  for (let cursor = index; cursor < tokens.length; cursor++) {
    const word = getWord(tokens, cursor);
    const isFreshlyGround =
      word === 'ground' && ['freshly', 'finely', 'coarsely', 'fresh'].includes(getWord(tokens, cursor - 1));
    if (hasPhraseAt(tokens, cursor, PRODUCT_PHRASES)) break;
    if (isPreparationWord(word) || isFreshlyGround) end = cursor + 1;
    else if (!ADVERBS.has(word) && !(end > index && CONNECTORS.has(word))) break;
  }
  return end;
}
