import { createWordSet, hasPhraseAt, indexPhrases } from '../phrases';
import { getWord, type Token } from '../tokens';

const PREPARATION_WORDS =
  createWordSet(`chopped minced diced sliced grated shredded crushed peeled seeded deseeded de-seeded
  cored cubed julienned halved quartered trimmed melted softened beaten whisked sifted sieved packed cooked uncooked toasted
  mashed crumbled drained rinsed washed cleaned scrubbed skinned squeezed juiced zested torn snipped shaved chilled cooled
  thawed defrosted blanched sauteed steamed boiled hard-boiled hard-cooked soft-boiled warmed stemmed hulled shucked deveined
  shelled pureed cracked smashed bruised pounded separated divided cut broken picked soaked scalded brewed pressed strained
  braised grilled poached slivered boned filleted heated refrigerated unpeeled spiralized butterflied coarse-ground
  fresh-ground freshly-ground fresh-squeezed freshly-squeezed finely-chopped finely-grated thinly-sliced room-temperature`);
const ADVERBS =
  createWordSet(`finely coarsely roughly thinly thickly freshly lightly loosely firmly tightly fully very well
  just slightly gently stiffly diagonally`);
/** Products that are sold prepared, so the participle is part of the name. */
const PRODUCT_PHRASES = indexPhrases(`(chopped|diced|crushed|peeled) (plum|) tomatoes, shredded (coconut|wheat|suet),
  crushed (red pepper|pineapple|ice|chillies), minced (beef|pork|lamb|turkey|chicken|meat|steak), toasted sesame oil,
  cracked wheat, sliced (white|brown|) bread, seeded (bread|loaf|rolls|buns|mustard), steel cut, diced (beef|lamb|pork)`);
/** Pepper is bought whole or ground alike, so "ground" is its preparation. */
const GROUND_PEPPER_PHRASES = indexPhrases('ground (black|) pepper');
/** Alone these describe the product ("pitted olives"), but in a series they are preparation ("pitted and halved"). */
const SERIES_WORDS = createWordSet('pitted stoned roasted dried ground');
const CONNECTORS = createWordSet(', and or then &');

function isPreparation(tokens: readonly Token[], index: number): boolean {
  const word = getWord(tokens, index);
  const isInSeries = CONNECTORS.has(getWord(tokens, index + 1)) && PREPARATION_WORDS.has(getWord(tokens, index + 2));
  if (isInSeries && SERIES_WORDS.has(word)) return true;
  if (word !== 'ground') return PREPARATION_WORDS.has(word) && !hasPhraseAt(tokens, index, PRODUCT_PHRASES);
  return ADVERBS.has(getWord(tokens, index - 1)) || hasPhraseAt(tokens, index, GROUND_PEPPER_PHRASES);
}

const MAX_PREPARATION_LENGTH = 12;

/** Returns the index after the preparation that starts at `index` ("finely chopped", "peeled and diced"), else `index`. */
export function skipPreparation(tokens: readonly Token[], index: number): number {
  let end = index;
  for (let cursor = index; cursor < index + MAX_PREPARATION_LENGTH; cursor++) {
    const word = getWord(tokens, cursor);
    if (isPreparation(tokens, cursor)) end = cursor + 1;
    else if (!ADVERBS.has(word) && !(end > index && CONNECTORS.has(word))) break;
  }
  return end;
}
