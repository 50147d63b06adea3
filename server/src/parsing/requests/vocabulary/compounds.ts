import { tokenizeWords } from '../../../foods/text';

/** Products, and the foods that can be their flavour or material: "strawberry yoghurt", "lamb sausages". */
export interface CompoundRule {
  products: ReadonlySet<string>;
  modifiers: ReadonlySet<string>;
}

export function createNameSet(names: string): ReadonlySet<string> {
  return new Set(names.split(',').map(name => tokenizeWords(name).join(' ')));
}

const FRUITS = `apple, apricot, banana, berry, blackberry, blackcurrant, blueberry, cherry, coconut, cranberry, date, elderflower, fig,
  fruit, ginger, grape, grapefruit, guava, lemon, lime, mandarin, mango, melon, orange, passion fruit, passionfruit, peach, pear,
  pineapple, plum, pomegranate, raisin, raspberry, rhubarb, strawberry, sultana, watermelon, mint, peppermint,
  lemongrass, elderberry, gooseberry, kiwi, lychee, feijoa, boysenberry, chamomile, hibiscus, turmeric, cucumber`;
const SWEET_FLAVOURS = `${FRUITS}, almond, caramel, salted caramel, chocolate, chocolate chip, dark chocolate, milk chocolate,
  white chocolate, cinnamon, hazelnut, macadamia, maple, nut, oat, peanut, pecan, pistachio, toffee, vanilla, walnut, brown sugar, sea salt, pumpkin spice, butterscotch, marshmallow`;
const MEATS =
  'beef, chicken, duck, lamb, pork, turkey, venison, veal, fish, salmon, tuna, cod, prawn, shrimp, crab, vegetable, veggie';
const VEGETABLES = `basil, bean, beetroot, broccoli, carrot, cauliflower, chickpea, chilli, sweet chilli, chive, coriander, corn, dill,
  garlic, herb, leek, lentil, mushroom, olive, onion, parsley, pea, pepper, black pepper, potato, sweet potato, pumpkin, rosemary,
  sage, sesame, spinach, sweetcorn, thyme, tomato, truffle, paprika, fennel, lemon, lime, artichoke,
  asparagus, black bean, butternut squash, red pepper, red onion, jalapeno, chipotle, sea salt, cider vinegar, balsamic vinegar,
  cheddar, parmesan, stilton, feta, ricotta, mascarpone, mozzarella, chorizo, oregano, cumin, mango, ginger`;

export const COMPOUND_RULES: readonly CompoundRule[] = [
  {
    products:
      createNameSet(`yoghurt, greek yoghurt, ice cream, gelato, sorbet, cake, cheesecake, muffin, cookie, cookies, biscuit, scone, tart,
      pie, crumble, pudding, mousse, custard, jelly, jam, syrup, granola, muesli, bar, milkshake, croissant, doughnut, bagel, wafer,
      spread, extract, essence, icing, frosting, creamer, protein powder, loaf, bun, brownie, pancake, waffle, porridge, oatmeal, granola bar, muesli bar, cereal bar, chocolate`),
    modifiers: createNameSet(SWEET_FLAVOURS),
  },
  {
    products:
      createNameSet(`juice, squash, cordial, smoothie, tea, tea bag, green tea, iced tea, soda, cider, kombucha, lemonade,
      sparkling water, marmalade, chutney, compote, curd, vinegar, vodka, gin`),
    modifiers: createNameSet(FRUITS),
  },
  {
    products:
      createNameSet(`sausage, burger, mince, meatball, nugget, patty, kebab, skewer, dumpling, gyoza, pate, schnitzel, jerky, steak,
      chop, stock, stock cube, broth, gravy, sauce, pie, pasty, cat food, dog food, spring roll, sandwich, soup, curry, casserole, stew, lasagne, ravioli`),
    modifiers: createNameSet(MEATS),
  },
  {
    products:
      createNameSet(`soup, sauce, pasta sauce, dip, salsa, hummus, pesto, relish, chutney, dressing, seasoning, stuffing, crisps, chip,
      cracker, pringles, focaccia, naan, bread, bagel, pizza, quiche, pie, ravioli, tortellini, curry, risotto, salad, oil, salt, butter, cream cheese, burger, fritter, wrap,
      pastry, pasty, tart, couscous, marinade, rub, noodle soup, pot noodle`),
    modifiers: createNameSet(VEGETABLES),
  },
  {
    products: createNameSet('pizza, quiche, sandwich, toastie, scone, sauce, twist, straw, ravioli, tortellini'),
    modifiers: createNameSet('cheese, pepperoni, cheddar, blue cheese'),
  },
  {
    products:
      createNameSet(`shampoo, conditioner, soap, hand soap, hand wash, body wash, shower gel, lotion, candle, air freshener,
      washing up liquid, dish soap, toothpaste, lip balm`),
    modifiers: createNameSet(
      'lemon, lime, coconut, lavender, mint, honey, shea butter, rosemary, vanilla, aloe vera, eucalyptus, tea tree',
    ),
  },
];

/** Forms that any food can take: "salmon fillets", "garlic granules". */
export const FORM_NAMES =
  createNameSet(`fillet, slice, stick, cube, piece, chunk, strip, flake, granule, powder, paste, puree, leaf,
  seed, capsule, tablet, pod, refill, spray, mix, kit, shell, ball, bite, finger, ring, wedge, half, floret, drink, flavour, thigh,
  breast, wing, leg, shank, shoulder, rib, loin, sachet, base, filling, concentrate, zest, peel`);

/** Foods that are written in pairs before a product, although each is also bought alone. */
export const FLAVOUR_PAIRS =
  createNameSet(`salt vinegar, sea salt vinegar, salt pepper, cheese onion, cheese bacon, cheese chive,
  cheese tomato, ham cheese, ham pineapple, ham mushroom, pea ham, sour cream onion, sour cream chive, steak ale, steak kidney,
  steak cheese, mince cheese, beef ale, chicken mushroom, chicken leek, chicken bacon, chicken sweetcorn, chicken corn, bacon egg,
  chicken vegetable, pork apple, pork leek, pork fennel, lamb mint, lamb rosemary, honey mustard, honey soy, honey garlic, honey oat,
  honey almond, honey lemon, garlic herb, garlic parsley, spinach ricotta, spinach feta, fruit nut, cookies cream, beef black bean, rosemary sea salt, rum raisin,
  ginger lemon, mint chocolate, oat honey, sage onion, broccoli stilton, coffee walnut, macaroni cheese, peach cream, strawberry cream, beef onion, beef tomato, tuna sweetcorn, egg cress, cheese pickle,
  rhubarb custard, herb garlic, ginger garlic, almond coconut, bacon cheddar, sun dried tomato basil, tomato basil, broccoli cheese, broccoli cheddar, coconut lime, chilli lime, tea tree mint, cranberry orange, feta spinach, oil vinegar, soy linseed, beef guinness, steak guinness, steak onion, steak mushroom, beef mushroom, chicken ham, chicken chorizo,
  chicken herb, chicken stuffing, salmon dill, pork sage, pork chive, pork cabbage, bacon brie, tuna mayo,
  cheese herb, lemon lime, lemon honey, honey nut, honey sesame,
  raspberry cream, berry cream, cinnamon sugar, maple brown sugar, nut seed, fruit seed, sugar spice, salt caramel, chocolate peanut butter, peanut butter chocolate,
  ham lentil, pumpkin sunflower seed, milk honey, cheese jalapeno, soy ginger, lemon herb, lemon pepper, lemon garlic, lemon thyme, chocolate hazelnut, chocolate orange, maple bacon, peanut butter jelly`);

/** Foods that head most lists, so they are separate items even with no comma between them. */
export const EVERYDAY_NAMES =
  createNameSet(`milk, bread, egg, butter, cheese, ham, bacon, chicken, rice, pasta, sugar, flour, coffee,
  tea, cereal, yoghurt, juice, water, beer, wine, salt, pepper, toilet paper`);

/** Foods without a plural that are more often a flavour than an item before "and": "mango and lime juice". */
export const FLAVOURING_NAMES = createNameSet(
  'mango, ginger, mint, vanilla, caramel, cinnamon, rhubarb, pineapple, pumpkin, coconut',
);

/** Products that have one flavour at most, so "lemon and olive oil" is two items. */
export const SINGLE_FLAVOUR_PRODUCTS = createNameSet('oil, salt, butter, bread, vinegar, stock, broth');

/** Words that tie the food before them to the product after them: "lemon scented bleach". */
export const LINKING_ADJECTIVES = createNameSet(
  'flavoured, flavour, scented, free, style, coated, covered, filled, stuffed, glazed, infused, based',
);
