import { FREE_FROM_ATTRIBUTES, ATTRIBUTES } from '../../foods/attributes';
import { createTermSet, getAttributeTerm } from './terms';

export const ATTRIBUTE_TERMS: ReadonlySet<string> = new Set(ATTRIBUTES.map(getAttributeTerm));
export const FREE_FROM_TERMS: ReadonlySet<string> = new Set(FREE_FROM_ATTRIBUTES.map(getAttributeTerm));

/** What follows these words accompanies the product: "tuna in oil", "pasta with basil". */
export const PREPOSITION_TERMS = createTermSet('with without in for on plus no');

/** A food before these words is a flavour or a scent, not the product. */
export const FLAVOUR_MARKER_TERMS = createTermSet(
  'flavour flavoured scent scented fragrance infused style free coated filled topped',
);

/** These words mark unprocessed produce. */
export const FRESH_PRODUCE_TERMS = createTermSet(
  'fresh loose each ea bunch punnet per kg prepack prepacked pre tray net',
);

/** Words that say nothing about which food a product is. */
export const NEUTRAL_TERMS = createTermSet(`
  a an and co the of or with in for on from by to x s per kg g each ea approx min minimum pack pk packet packed pre prepack
  prepacked bag box bottle jar carton tub punnet tray bunch loose net container can tin count block pouch loaf piece size sized value family bulk
  twin multipack fresh freshly original classic regular standard traditional plain natural pure premium finest select
  selected quality choice everyday essential simply real best good great nice farm grown growing living enriched pasteurised pasteurized all local imported class grade rw
  approved certified thawed brand style type variety range new australian aussie british scottish irish welsh english american
  zealand nz usa uk large medium small big extra jumbo ripe ready eat washed whole some more any cheap favourite usual
  ordinary normal basic household store bought shop`);

/** Words that narrow a food down without making it another one. A branch that lacks them offers the plain food. */
export const DESCRIPTIVE_TERMS = createTermSet(`
  red green yellow white brown black purple pink orange golden blue dark baby mini little giant long short thin thick
  fine finely coarse coarsely roughly thinly soft hard firm crisp crusty mild medium strong hot sweet young mature aged
  italian french greek spanish mexican thai indian chinese japanese asian turkish lebanese dutch swiss wild kosher
  chopped diced minced crushed ground cracked peeled trimmed halved cubed flaked toasted blanched shelled deveined
  melted softened cold warm chilled boiled beaten squeezed packed half leaf sprig stalk fillet cut bone skin unwaxed
  lightly slightly chunky gourmet split grain grass fed barn cage homemade instant quick virgin pressed refill spare kid mens womens sensitive heavy duty`);

/** Words that make a food a prepared or flavoured version of itself. */
export const PROCESSED_TERMS = createTermSet(`
  flavour flavoured marinated marinade crumbed breaded battered tempura stuffed filled coated glazed seasoned spiced spicy
  pickled candied glace crystallised preserved fermented fried grilled chargrilled baked barbecue infused topped dipped
  creamy creamed cheesy mashed pulled peri teriyaki satay tandoori tikka masala cajun moroccan southern sticky crispy
  smashed loaded protein alcoholic brine syrup sundried freeze dehydrated microwave microwaveable`);

/** Nouns for what serves the thing named before them: "garlic press", "mop refill". */
export const ACCESSORY_TERMS = createTermSet(`
  press peeler cutter slicer grater masher maker mould pan dish plate spoon fork knife brush holder dispenser rack timer
  opener filter cover case liner basket pin clip hat refill cloth handle cleaner remover repair sharpener ink cartridge
  pellet bait killer trap toy plush book magazine card costume sticker seedling`);

/** Nouns that make a product something else than the food in its name: "apple bar", "curry kit". */
export const PRODUCT_TYPE_TERMS = new Set([
  ...ACCESSORY_TERMS,
  ...createTermSet(`
    bar ball bite snack kit mix base meal dinner bowl cup pot platter medley blend filling topping topper spread paste
    puree powder extract essence concentrate seasoning rub sprinkle drink shake smoothie mixer infusion latte dressing dip
    chew gummy drop pastille lozenge tablet capsule supplement puff crisp chip straw twist stick crunch cluster crumb
    flake granule cone melt bake roll slice finger ring burger patty nugget tender popper pocket parcel skewer kebab
    schnitzel kiev fritter spray gel foam wash scrub mask balm lotion serum wipe scent scented fragrance candle diffuser
    plant substitute alternative replacer`),
]);
