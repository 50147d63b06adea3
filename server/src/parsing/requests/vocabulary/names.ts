import { indexPhrases } from '../../phrases';

/** Parts of names that hold "and", a filler or a marker, and so must be read whole. */
export const NAME_PHRASES = indexPhrases(`
  head (and|&|n) shoulders, arm (and|&|n) hammer, ben (and|&|n) (jerry|jerrys), johnson (and|&) johnson, lea (and|&) perrins,
  green (and|&) blacks, black (and|&) (gold|decker), marks (and|&) spencer, cow (and|&) gate, soap (and|&) glory, tate (and|&) lyle,
  good (and|&) (gather|plenty), mike (and|&) ike, m (and|&) (m|ms|s), l (and|&) p, a (and|&) w, g (and|&) t, crosse (and|&) blackwell,
  bath (and|&) body (works|), huntley (and|&) (palmer|palmers), moet (and|&|et) chandon, (shake|slice) (and|&|n) bake, spic (and|&|n) span,
  crabtree (and|&) evelyn, procter (and|&) gamble, dolce (and|&) gabbana, fortnum (and|&) mason,
  salt (and|&|n) shake, (sweet|nice|soft|fresh) (and|&|n) (low|easy|gentle|natural), up (and|&|n) (up|go), stop (and|&) shop,
  (hair|hand|face) (and|&) (body|nail), (day|cold|cough) (and|&) (night|flu|cold), nuts (and|&) bolts,
  bread (and|&) butter pickles, fruit (and|&|n) (fibre|fiber), pork (and|&|n) beans, (sweet|hot) (and|&|n) (sour|spicy|salty), (pick|mix) (and|&|n) (mix|match), clean (and|&) clear,
  no (added|) (sugar|salt|fat|pulp|bits|alcohol|caffeine) (added|), no (bake|cook|rinse|name|frills|tears),
  (2|two|3|three|4|four|5|five|all) (-|) in (-|) (1|one), (one|two|1|2) (percent|per cent), all (purpose|natural|butter|bran|beef),
  (sheeps|goats|cows|ewes) (milk|cheese|yoghurt|yogurt), (honey|maple|oak|beer) (roasted|roast|smoked|cured|baked|battered),
  (one|1) a day, (biscuits|beans|franks) (and|&|n) (gravy mix|franks|weiners), i cant believe its not butter, wash (and|&) go, (30|60|90) second, (wheat|gluten|dairy|egg|nut) (and|&) (wheat|gluten|dairy|egg|nut) free, make up, take away, post it, ready to (eat|drink|cook|roll|bake), (to|on the) go (cups|mugs|containers), thank you (card|cards|notes),
  get well (soon|), roll on, leave in, pull ups, (bone|skin) (in|on|off), on the (vine|bone|cob), boil in (the|) bag, free from,
  (shopping|grocery) (bag|bags), washing up, wake up, plug in, stick on, night (cream|light|time), (can|tin|bottle) opener`);

export const NOTE_PHRASES =
  indexPhrases(`(only|) if (its|theyre|they are|it is|) (on sale|on special|on offer|cheap|ripe|fresh|in season|available),
  if (they have|they have any|they have it|theyve got any|there is any|there are any|you can find it|you see any), on (sale|special|offer),
  (any|whatever) (kind|brand|type|sort), (is|are) (cheapest|cheap|on sale|on special|on offer), to taste, optional`);
