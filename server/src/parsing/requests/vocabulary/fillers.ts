import { createWordSet, indexPhrases } from '../../phrases';

/** Sounds and words that can interrupt a name or an amount without ending it. */
export const HESITATION_PHRASES = indexPhrases(
  'um, umm, ummm, uh, uhh, uhm, er, err, erm, ah, ahh, eh, hm, hmm, hmmm, mm, mmm',
);

/** Verbs that ask for a product. They end a request to cook or to remove. */
export const SHOPPING_VERB_PHRASES =
  indexPhrases(`add, ad, adds, added, adding, put, puts, putting, get, gets, getting, buy, buying,
  need, needs, needed, needing, grab, grabbing, purchase, purchasing, include, included, insert, append, want, wants, wanted,
  pick up, pickup, fetch, bring, order, ordering, reorder, restock, replenish, require, requires, stock up, top up, jot, write,
  re-add, refill (on|of|my|our|the), scribble, tack, toss, throw, place, placed, enter, out of, outta, low on, short (on|of), run out,
  (have|has|got|theres|there is|there are|is|are) (no|zero), no more, (no longer|dont|do not) have, missing, lacking, (in|a) need (of|for),
  (need|needs|have|got|time) to replace, (hardly|barely) any`);

/** Verbs that also name a product: "pop milk on the list", but "add pop". */
export const AMBIGUOUS_VERBS = createWordSet(
  'pop chuck stick pencil note slip drop bung whack slap shove pin log mark plop squeeze record register input type slot bang plonk lob',
);

/** Words and phrases that carry a request and never name a product. */
export const FILLER_PHRASES = indexPhrases(`
  i, im, ive, id, ill, me, my, mine, myself, we, were, weve, wed, well, us, our, ours, you, u, ya, your, youre, youd, youll, youve,
  he, hes, she, shes, him, her, his, they, theyre, theyve, them, em, their, it, its, itll, itd, that, thats, thatll, thatd, this,
  these, those, there, theres, here, heres, what, whats, which, who, when, whenever, where, why, how, whether, while, whilst,
  someone, somebody, anyone, everyone, something, anything, everything, nothing, none, some, sum, any, several, both,
  either, neither, each, every, enough, (too|) much, many, plenty, lots, loads, more, (a|) few, a (little|bit|lot|load|ton|touch), the,
  all (of|the|out|gone|done|i|we|for), (thats|that is|thatll be|were|im|are|is|am) all, one of (those|the|these), that one,
   (an|one|another|new|a new|the|this) (item|entry), (the|) other (thing|things), urgent, item, items, thing, things, stuff, entry,
  am, is, are, was, be, been, being, isnt, arent, wasnt, aint, do, does, did, done, dont, doesnt, didnt, have, has, had, havent,
  hasnt, got, gotta, gotten, can, cant, cannot, could, couldnt, will, wont, would, wouldnt, shall, should, shouldnt, may, might,
  must, ought, gonna, wanna, lets, let, lemme, gimme, to, onto, into, unto, at, by, from, for, of, on, in, off, up, down, out, over,
  about, around, as, under, inside, within, through, before, after, until, till, during, so, if, unless, because, cause, cos, coz,
  since, though, although, therefore, otherwise, else, than, except, now, again, already, yet, just, only, even, ever, never,
  always, really, very, quite, pretty much, almost, nearly, completely, totally, entirely, definitely, probably, possibly,
  perhaps, maybe, certainly, absolutely, currently, presently, immediately, urgently, desperately, badly, quickly, kindly,
  basically, literally, honestly, obviously, apparently, finally, lastly, firstly, secondly, second, first, last but not least, besides, next, later, soon, asap,
  sometime, anyway, anyways, somewhere, instead, still (need|needs|have|want|to|out|got), like, kinda, (kind|sort) of, etc,
  please, pls, plz, pleas, thanks, thx, ta, cheers, thank you (so much|very much|), thankyou, hey, hi, hello, yo, oi, oh, ooh, ok,
  okay, alright, all right, right, yes, yeah, yep, yup, sure, great, awesome, perfect, ugh, argh, damn, darn, dang, shoot, gosh,
  sent from my (iphone|ipad|phone|android|galaxy), love (you|u|ya), ty, tysm, tia, omg, btw, haha, whatever, whichever,
  wow, lol, x, xx, xxx, bye, good (morning|afternoon|evening|idea), (hey|hi|thanks) (honey|babe|love|mate|dear|darling|mum|mom|dad),
  (hey|hi|ok) punnet, alexa, siri, google, cortana, olly, ollie, computer, assistant, ai, pda, bixby, jarvis,
  list, lists, lsit, shopping, shoping, groceries, grocery, grocer, grocers, supermarket, checklist, reminder, reminders,
  remind, reminded, remember, remembered, forgot, forgotten, (dont|do not|not to|wont|never|cant|mustnt|i|we) forget,
  (dont|do not) let (me|us) forget, make (sure|certain|a note|note|a list|a reminder|an entry|an addition), making sure,
  make a (new|shopping|grocery) (shopping|grocery|) list, take (a|) note, note (down|that|to), ensure, check, checking, see,
  look, looks, seems, seem, appears, appear, show, shows, tell, told, say, says, said, ask, asked, know, think, thought, guess,
  believe, reckon, suppose, hope, wish, wonder, wondering, unsure, certain, noticed, realized, realised, verify, confirm, find,
  found, help, assist, mind, try, trying, go, goes, going, gone, went, come, comes, coming, came, keep, keeps, save, saved, give,
  send, set, open, opened, start, create, update, updated, updating, edit, modify, amend, revise, adjust, pull up, pick, picked,
  picking, take, use, used, using, ate, eaten, drank, finished, run, runs, ran, running, left, empty, listed,
  written, wrote, noted, bought, purchased, ordered, entered, stocked, contain, contains, includes, reflect, belongs, makes, made, (end|ends|wind|winds) up, plan, planning,
  suggest, recommend, love to, (id|would|wed) (love|prefer), appreciate, appreciated, able, possible, necessary, important,
  helpful, (had|id|wed|you|) better, be (nice|good|a dear|so kind|kind enough), do (me|us) a (favor|favour), go ahead, (get|have) a (chance|second|sec|minute|min|moment|mo),
  (in|just in) case, by the way, no (problem|worries), (is|are|running|getting|were|im|bit|really|very|pretty) (low|short),  (is|are|was|went|gone|has gone) (off|bad|stale|expired|mouldy|moldy|sour), expired, in stock, on hand, due,
  (the|our|my) last (of|), (the|) (top|bottom|end) of, (next|this|last|every|any|some|in) time, time (to|for), (its|it is) time, heading,
  headed, (on|) (the|my|your) way (home|back|), (at|to|from|in) the (store|shop|shops|market), (at|get|go|come|bring) home,
  (going|heading|coming|back) home, (in|around|for) the (house|fridge|pantry|cupboard|freezer|kitchen), as usual, the usual,
   (if|is|its|are|theyre|were|im|am|do|does) not,
  if (no|so|yes), not (sure|certain|already|there|on|in|yet|listed|enough|much|many|a lot), or not, but not, (do|did|if|whether|unless|can|could|may)
  (i|we) (already|) (have|got), (friends|people|guests|visitors|family|relatives|in-laws) (are|) (over|round|coming|staying|visiting),
  (the|my|our) (dog|dogs|cat|cats|baby|boys|girls|little one) (needs|need|wants|want|is|are|has|have),
  (from|at|in) the (bakery|deli|butcher|butchers|chemist|pharmacy|greengrocer|greengrocers|fishmonger) (counter|section|aisle|),
  (cleaning|baby|bathroom|kitchen|household|baking|breakfast|lunchbox) (stuff|things|bits), (a few|some|other) bits (and pieces|and bobs|),
  third, thirdly, no (question|doubt), nothing (too|) (spicy|fancy|heavy|complicated|fussy|expensive|difficult), following, called, named, my (wife|husband|partner|mum|mom|dad|son|daughter|kids)`);

/** Fillers only when no product word follows: "the kitchen is empty", but "kitchen scales". */
export const CONTEXT_WORDS =
  createWordSet(`store shop shops market home house kitchen fridge refrigerator pantry cupboard freezer
  cart basket trolley trip visit errand errands week weekly month day time moment minute way low last new current existing
  usual main good nice quick real all still back one ones supply supplies product products food foods app phone kids family
  everybody wife husband favor favour future additional addition`);
