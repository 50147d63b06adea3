import { indexPhrases, type PhraseIndex } from '../../phrases';
import type { MarkerKind } from '../spans/span.types';
import { FILLER_PHRASES, HESITATION_PHRASES, SHOPPING_VERB_PHRASES } from './fillers';

const DAYS = 'monday|tuesday|wednesday|thursday|friday|saturday|sunday';
const CORRECTION_LEADS = 'no|wait|actually|sorry|hang on|hold on|oops';
const SUBJECTS = 'im|were|i am|we are|ill be|well be|am|be';

/** The phrases of each marker kind. The longest phrase wins, and of equally long ones the first in this table. */
export const PHRASES_BY_MARKER: readonly (readonly [MarkerKind, PhraseIndex])[] = [
  ['hesitation', HESITATION_PHRASES],
  ['and', indexPhrases('and, &, n')],
  ['or', indexPhrases('or')],
  ['addition', indexPhrases('also, too, as well, i (almost|nearly|) forgot, one (more|other|last) (thing|item)')],
  [
    'separator',
    indexPhrases(`plus, then, but, comma, full stop, new line, next item, (along|together) with, as well as,
    in addition (to|), additionally, followed by, (and|oh) actually, actually (also|add|and), not to mention`),
  ],
  ['link', indexPhrases('with, without, w /, w / o, in, of, with no')],
  [
    'reset',
    indexPhrases(
      `start (over|again), (scratch|cancel|forget|delete|scrap|clear) (everything|all that|all of that|it all|that all)`,
    ),
  ],
  [
    'retract',
    indexPhrases(`never mind (that|), nevermind, nvm, (scratch|cancel|forget|delete|remove|scrap|strike|ignore|undo|skip|drop)
    (that|it|those|them|that one|the last one|that last one), (dont|do not) (bother|worry), (dont|do not) (need|want) (that|it|those|them),
    (${CORRECTION_LEADS}) (we|i) (already|still|) (have|got) (that|it|those|them), (weve|ive) (already|) got (that|it|those|them),
    (we|i) (already|still) (have|got) (that|it|those|them), take (that|it) (back|off), (we|i) have (plenty|enough) (already|at home),  (no|actually) not (that|those)`),
  ],
  [
    'replace',
    indexPhrases(`no, nope, nah, wait, sorry, oops, whoops, actually, i mean, i meant, (or|) rather, correction, hang on, hold on,
    make (that|it|those), (${CORRECTION_LEADS}|) (change|switch|swap|replace) (that|it|those|them) (to|for|with), make the, on second (thought|thoughts), or (maybe|even) make (it|that),
    (no|actually) just`),
  ],
  [
    'remove',
    indexPhrases(`forget (about|), never mind the, scratch, cancel, remove, delete, skip, scrap, drop the, take (off|out) the, cross (off|out), ignore the, (dont|do not) worry about, strike the, leave the, hold the, lose the, take the, (were|im|we are|i am) (good|fine|ok|okay|set) (on|for),
    leave (out|off), get rid of, (dont|do not|no longer|wont) (need|want), (dont|do not) (get|buy|add), (dont|do not) bother with,
    no need (for|to get|to buy), (we|i) (already|still) (have|got), (weve|ive) (already|still) got, already (have|got|bought),
    (we|i) (have|got) (enough|plenty of), (weve|ive) got (enough|plenty of), (${CORRECTION_LEADS}|oh) (we|i) (do|) (have|got),
    (${CORRECTION_LEADS}|oh) (weve|ive) got, (change|swap|replace|switch) the, (${CORRECTION_LEADS}) (change|swap|replace|switch) (the|), (${CORRECTION_LEADS}) not, actually no more,
    i (think|reckon|know) (we have|weve got|we got|i have|ive got)`),
  ],
  [
    'contrast',
    indexPhrases('not, instead of, rather than, in place of, but (not|no), minus, (nothing|none) (with|containing)'),
  ],
  [
    'cook',
    indexPhrases(`make, making, cook, bake, prepare, preparing, whip up, rustle up, having, doing, (lets|ill|well|to) do, lets have,
    (${SUBJECTS}) (cooking|baking|roasting|grilling|serving), (cooking|baking) (a|an|some), recipe (for|), homemade, home made,
    (ingredients|stuff|things|everything|fixings|supplies|makings|bits) (i need|we need|needed|) for, (what|whatever) (do|will|) (i|we) need for,
    ingredients, fixings, from scratch, (a|a big|a double|double) batch of`),
  ],
  [
    'mealtime',
    indexPhrases(`for (dinner|tea|supper|lunch|breakfast|brunch|dessert|pudding), (${DAYS}|tomorrow) (night|evening|morning|),
    (${DAYS}) (dinner|lunch), tonight, today, (this|next|the) (week|weekend|evening|morning|afternoon), mon, tue, tues, thu, thur, thurs,
    fri, tmrw, tmr, tomoz, tonite, (on|at|over) (christmas|xmas|boxing|new years|thanksgiving|easter|valentines|mothers|fathers) (day|eve|), night, (dinner|lunch) (tonight|today|tomorrow|is), for (everyone|all of us|the family|the whole family)`),
  ],
  [
    'include',
    indexPhrases(`including, starting with, such as, (one|two|three|four) of (them|which) (should|must|can|to|will|) (be|being|is|are|),
    one (should be|being|is|night|with), make one (of them|)`),
  ],
  ['shop', SHOPPING_VERB_PHRASES],
  // These start like "wait, we have", but ask for what follows.
  [
    'separator',
    indexPhrases(
      `(${CORRECTION_LEADS}|oh|i think|i reckon|i know) (we have|i have|weve got|ive got) (no|to|run out|ran out|hardly any)`,
    ),
  ],
  // These start like a correction, but are a pause for thought.
  [
    'separator',
    indexPhrases(
      `(wait|sorry|hang on|hold on) (a sec|a second|a minute|a moment|what else|where was i|let me think|let me see)`,
    ),
  ],
  ['filler', FILLER_PHRASES],
];
