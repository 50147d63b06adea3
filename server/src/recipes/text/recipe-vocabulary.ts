function splitWords(words: string): string[] {
  return words.trim().split(/\s+/);
}

/** Verbs that open an instruction. Words that more often open an ingredient ("cream", "flour", "salt") are absent. */
export const COOKING_VERBS: ReadonlySet<string> = new Set(
  splitWords(`
    add adjust allow arrange assemble bake barbecue baste beat begin blanch blend blitz boil braise break bring broil
    brush carve check chill chop churn coat combine continue cook cool cover crack crumble crush cut decorate
    deep-fry deglaze dice dip discard dissolve divide dollop drain dredge dress drizzle drop dry dump dust empty enjoy
    fill finish flatten flip fluff fold form freeze fry garnish gather get give grate grease grill grind halve have
    heat increase insert invert keep knead ladle lay layer leave let lift line lower make marinate mash measure melt
    microwave mix mould move muddle
    pan-fry pat peel pick pierce pile pipe place poach pop position pour pre-heat preheat
    prep prepare press prick process pulse puree purée push put reduce refrigerate reheat remove repeat reserve rest return
    rinse roast roll rub saute sauté scatter scoop score scramble scrape scrub seal sear season separate serve set
    shake shape shred sieve sift simmer skim slice slide smash soak soften spoon spray spread sprinkle squeeze stack
    start steam steep stir stir-fry store strain stretch stuff swirl take taste tear thread throw tip toast top toss
    transfer trim turn uncover use wait warm wash weigh whip whisk whizz wipe work wrap
  `),
);

/** A regular expression alternation of the words that measure an ingredient. */
export const MEASURE_WORDS = splitWords(`
  g gr grams? kg kilos? ml l litres? liters? tsps? teaspoons? tbsps? tbs tablespoons? cups? c oz ounces? lbs? pounds?
  pints? quarts? cans? tins? jars? packs? packets? packages? cloves? sticks? slices? sprigs? stalks? bunch bunches
  handfuls? pinch pinches dash knob splash
`).join('|');
