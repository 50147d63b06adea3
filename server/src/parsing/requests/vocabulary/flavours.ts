import type { Aisle } from '../../../foods/food.types';
import { createNameSet } from './compounds';

/** Products that are named after two of their foods, and the aisles and families that those foods come from. */
interface PairedFlavourRule {
  /** The last words of a product's name. */
  products: ReadonlySet<string>;
  aisles: readonly Aisle[];
  ancestorIds: readonly string[];
}

export const PAIRED_FLAVOUR_RULES: readonly PairedFlavourRule[] = [
  {
    products:
      createNameSet(`soup, pie, pasty, tart, quiche, pizza, sandwich, toastie, panini, wrap, croissant, sausage, dumpling, wonton,
      gyoza, spring roll, ravioli, tortellini, risotto, fishcake, fritter, mash, bake, kiev, pate, dip, stuffing, dog food, cat food, baby food`),
    aisles: ['produce', 'meat-fish', 'deli'],
    ancestorIds: ['cheese', 'pulses', 'grains', 'rice', 'eggs', 'tuna', 'hoisin-sauce'],
  },
  {
    products: createNameSet('crisps, chip, cracker, popcorn, rice cake'),
    aisles: ['herbs-spices', 'sauces-oils'],
    ancestorIds: ['cheese', 'sour-cream', 'herbs', 'onions', 'chillies'],
  },
  {
    products:
      createNameSet(`yoghurt, ice cream, granola, muesli, porridge, cookie, biscuit, muffin, cake, loaf, flapjack, bar,
      smoothie, shot, mix`),
    aisles: [],
    ancestorIds: ['fruit', 'dried-fruit', 'nuts', 'seeds', 'honey', 'oats', 'vanilla', 'ginger', 'turmeric'],
  },
  {
    products: createNameSet(
      `shampoo, conditioner, soap, wash, shower gel, lotion, candle, air freshener, fabric softener, bubble bath`,
    ),
    aisles: [],
    ancestorIds: ['herbs', 'herbal-tea', 'honey', 'coconut', 'vanilla'],
  },
];

/** The flavours that also follow their snack, or stand for it. */
export const SNACK_FLAVOURS = createNameSet(
  'salt vinegar, sea salt vinegar, cheese onion, sour cream onion, sour cream chive, fruit nut',
);
