import { createWordSet } from './phrases';

/** Words that describe a product and never name one alone. */
const ADJECTIVES =
  createWordSet(`small medium large big little mini jumbo giant thin thick long short extra fresh frozen dried
  dry canned tinned raw ripe unripe firm soft hard tender young mature mild strong hot cold warm cool sweet sour spicy smoked
  unsmoked salted unsalted sweetened unsweetened plain natural organic whole full low high reduced fat free range lean
  light lite dark white brown red green yellow black blue purple pink golden boneless skinless seedless bone-in skin-on
  crunchy smooth creamy crusty crisp crispy fine coarse flaky good nice cheap best regular normal ordinary original diet zero
  decaf skim skimmed semi semi-skimmed wholemeal wholegrain wholewheat still sparkling wild new baby unwaxed unbleached
  pitted roasted unroasted ground sliced chopped grated diced shredded peeled cooked good-quality high-quality best-quality
  free-range low-fat full-fat fat-free nonfat gluten-free dairy-free sugar-free low-sodium reduced-fat day-old stale meaty
  juicy floury waxy heavy sharp neutral flat round loose unscented scented sensitive preferably ideally any brand`);

export function isAdjective(word: string): boolean {
  return ADJECTIVES.has(word);
}
