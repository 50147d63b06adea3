import { getFood } from '../../foods/lexicon';

/** What a shopper most likely means by a general food. Other kinds still match, after these. */
const USUAL_KIND_IDS = new Map(
  Object.entries({
    batteries: ['aa-batteries'],
    bread: ['white-bread'],
    cheese: ['cheddar', 'tasty-cheese', 'mild-cheddar'],
    chicken: ['chicken-breasts'],
    chocolate: ['milk-chocolate'],
    chops: ['lamb-chops', 'pork-chops'],
    coffee: ['ground-coffee', 'instant-coffee'],
    fish: ['white-fish'],
    'ice-cream': ['vanilla-ice-cream'],
    mince: ['beef-mince'],
    oil: ['vegetable-oil', 'rapeseed-oil'],
    peas: ['frozen-peas', 'baby-peas'],
    rice: ['white-rice', 'long-grain-rice'],
    sausages: ['pork-sausages', 'beef-sausages'],
    sugar: ['white-sugar'],
    sweetcorn: ['canned-sweetcorn', 'frozen-sweetcorn', 'corn-on-the-cob'],
    tea: ['black-tea'],
    vinegar: ['white-vinegar'],
    wine: ['red-wine', 'white-wine'],
  }).map(([foodId, kindIds]) => [getFood(foodId).id, kindIds.map(kindId => getFood(kindId).id)]),
);

export function getUsualKindIds(foodId: string): readonly string[] {
  return USUAL_KIND_IDS.get(foodId) ?? [];
}

export function isUsualKind(kindId: string | null, foodId: string): boolean {
  return kindId !== null && getUsualKindIds(foodId).includes(kindId);
}
