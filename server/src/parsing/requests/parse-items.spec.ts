import { summarizeRequest } from '../../../test/summarize-request';

function expectSummary(text, expectedSummary) {
  expect(summarizeRequest(text)).toEqual(expectedSummary);
}

describe('parseRequestText with single items', () => {
  it.each([
    ['2 apples,3 pears', ['2 apples', '3 pears']],
    ['juice 1,5 l, juice 1.5 l', ['1.5 l juice', '1.5 l juice']],
    ['Produce\n- kale\n- 2 x leeks\n\nDairy\n- milk', ['kale', '2 leeks', 'milk']],
    ['Costco\nrice\nfoil', ['rice', 'foil']],
    ['Big Friday shop\n- rice', ['rice']],
    ['Market\n[ ] jam\n[x] butter', ['jam', 'butter']],
    ['1. milk\r\n2. eggs x12\r\n3. 2 lemons', ['milk', '12 eggs', '2 lemons']],
    ['1) 2 onions 2) garlic', ['2 onions', 'garlic']],
    ['Meat: 500g mince, bacon\neggs: 12', ['500 g mince', 'bacon', '12 eggs']],
    ['🥛 milk\n🍌 x6', ['milk', '6 bananas']],
    ['milk 2l bread 1 loaf eggs 12', ['2 l milk', '1 loaf bread', '12 eggs']],
    ['limes, 🥑 x3, rice', ['limes', '3 avocados', 'rice']],
    ['eggs 12 bread 2 butter', ['12 eggs', '2 bread', 'butter']],
    ['mince 500g onions 2 garlic 1 bulb passata', ['500 g mince', '2 onions', '1 bulb garlic', 'passata']],
    ['1 - apples\n2 - rice', ['apples', 'rice']],
    ['4 - apples\n2 - leeks', ['4 apples', '2 leeks']],
    ['1️⃣ milk 2️⃣ eggs', ['milk', 'eggs']],
    ['a. rice\nb. beans', ['rice', 'beans']],
    ['❌ bread\n⬜ jam', ['bread', 'jam']],
    ["Mum's list: tea bags, digestives", ['tea bags', 'digestives']],
    ['Snacks for school:\n* raisins', ['raisins']],
    ['Haribo Starmix, rice', ['Haribo Starmix', 'rice']],
    ['onions, 3', ['3 onions']],
    ['six rolls and ham', ['6 rolls', 'ham']],
    ['2 milk', ['2 milk']],
    ['Dr. Pepper; mi\u200Blk', ['Dr. Pepper', 'milk']],
  ])('reads the typed list %j', expectSummary);

  it.each([
    ['red, green and yellow peppers', ['red peppers', 'green peppers', 'yellow peppers']],
    ['2 red and 3 white onions', ['2 red onions', '3 white onions']],
    ['plain and self raising flour', ['plain flour', 'self raising flour']],
    ['milk, caster and icing sugar', ['milk', 'caster sugar', 'icing sugar']],
    ['still and sparkling water', ['still water', 'sparkling water']],
    ['white and brown bread', ['white bread', 'brown bread']],
    ['3 red and green peppers', ['3 red and green peppers']],
    ['sweet and sour sauce', ['sweet and sour sauce']],
  ])('shares a noun between the varieties in "%s"', expectSummary);

  it.each([
    ['200g each of cheddar and feta, milk', ['200 g cheddar', '200 g feta', 'milk']],
    ['a tin each of tuna, corn and peas', ['1 can tuna', '1 can corn', '1 can peas']],
    ['apples and pears, 2 of each', ['2 apples', '2 pears']],
    ['6 eggs, limes and lemons two each', ['6 eggs', '2 limes', '2 lemons']],
  ])('shares the amount in "%s"', expectSummary);

  it.each([
    ['cake (the walnut one)', ['walnut cake']],
    ['yoghurt the greek one and figs', ['greek yoghurt', 'figs']],
    ['bread (the gluten free kind)', ['gluten free bread']],
  ])('moves the choice in "%s" into the name', expectSummary);

  it.each([
    ['milk eggs bread butter', ['milk', 'eggs', 'bread', 'butter']],
    ['tofu sesame oil spring onions strawberry yoghurt', ['tofu', 'sesame oil', 'spring onions', 'strawberry yoghurt']],
    ['so uh we need two um onions three carrots and a leek', ['2 onions', '3 carrots', '1 leek']],
    ['frozen peas frozen corn cheddar cheese', ['frozen peas', 'frozen corn', 'cheddar cheese']],
    ['kelloggs corn flakes bananas', ['kelloggs corn flakes', 'bananas']],
    ['two fifty grams of butter and jam', ['250 g butter', 'jam']],
    ['two of the small cartons of cream', ['2 carton cream']],
    ['lambs lettuce hens eggs', ['lambs lettuce', 'hens eggs']],
    ["Fruit 'n Fibre milk", ["Fruit 'n Fibre", 'milk']],
    ['dark chocolate eggs', ['dark chocolate eggs']],
    ['eggs noodles', ['eggs', 'noodles']],
    ['milk comma jam full stop', ['milk', 'jam']],
  ])('finds where each item ends in the dictation "%s"', expectSummary);

  it.each([
    ['put eggs on my list', ['eggs']],
    ['could you pop some crumpets on my Costco list for me', ['crumpets']],
    ['add pop to the list', ['pop']],
    ['we have no rice, so it needs to go on the list', ['rice']],
    ['have I got jam on the list? If not, add jam', ['jam']],
    ['we have friends coming so get crisps', ['crisps']],
    ['we need to replace the olive oil', ['olive oil']],
    ["there's hardly any cheese left", ['cheese']],
    ['for the cake I need 4 eggs', ['4 eggs']],
    ['from the bakery two baguettes', ['2 baguettes']],
    ['first milk second bread third eggs', ['milk', 'bread', 'eggs']],
    ['we have eggs but we need bacon', ['bacon']],
    ["we've got plenty of rice but no pasta", ['pasta']],
    ['no milk left and no bread either', ['milk', 'bread']],
    ['shall we get pizza yeah two pizzas', ['2 pizzas']],
    ['a small thing of cream, love you', ['1 cream']],
    ['Ben needs deodorant', ['deodorant']],
    ['Sarah asked for hair ties', ['hair ties']],
    ['the dog needs biscuits', ['biscuits']],
    ['be a pal and put beer on the list', ['beer']],
    ['add a phone charger and milk to my list', ['1 phone charger', 'milk']],
  ])('leaves out the request words of "%s"', expectSummary);

  it.each([
    ['two no three tins of chopped tomatoes', ['3 can chopped tomatoes']],
    ['a bag of spinach no two bags', ['2 bag spinach']],
    ['milk and butter no wait margarine', ['milk', 'margarine']],
    ['green grapes I mean red', ['red grapes']],
    ['two litres of milk and bread, make the milk three litres', ['3 l milk', 'bread']],
    ['apples oranges cancel that', ['apples']],
    ['tea and honey, actually we already have tea', ['honey']],
    ['bread and jam actually no bread', ['jam']],
    ['limes not lemons', ['limes (not lemons)']],
    ['tea and jam, start over, rice', ['rice']],
    ['oranges and lemons but no lemons', ['oranges']],
    ['butter, jam, replace the butter with margarine', ['jam', 'margarine']],
    ['two leeks and rice, change the two leeks to five', ['5 leeks', 'rice']],
    ['cola, swap that for lemonade', ['lemonade']],
    ['figs and dates oh we have figs', ['dates']],
    ['figs, rice and tea, forget the figs and the tea', ['rice']],
    ['two figs and rice, and make the figs four', ['4 figs', 'rice']],
    ['six potatoes maybe eight', ['8 potatoes']],
    ['three bananas plus two more', ['5 bananas']],
    ['cheese maybe brie and crackers', ['brie', 'crackers']],
    ['white bread I mean brown and milk', ['brown bread', 'milk']],
    ["milk I think we've got bread so just milk", ['milk']],
    ['rice, beer and wine, no just beer', ['rice', 'beer']],
    ['rice, wine and beer, no just beer', ['rice', 'beer']],
    ['crisps, never mind', []],
  ])('applies the self-correction in "%s"', expectSummary);

  it.each([
    ['milk wait I also need eggs', ['milk', 'eggs']],
    ['milk oh we have no bread', ['milk', 'bread']],
    ['rice hang on a sec beans', ['rice', 'beans']],
    ['bread wait what else oh cheese', ['bread', 'cheese']],
    ['milk and hang on bread', ['milk', 'bread']],
  ])('does not take the afterthought in "%s" for a correction', expectSummary);

  it.each([
    ['salt and vinegar crisps and salt and pepper', ['salt and vinegar crisps', 'salt', 'pepper']],
    ['pork and apple sausages and onions', ['pork and apple sausages', 'onions']],
    ['half and half and coffee', ['half and half', 'coffee']],
    ['milk and orange juice', ['milk', 'orange juice']],
    ['lemon and olive oil', ['lemon', 'olive oil']],
    ['bacon and eggs', ['bacon', 'eggs']],
    ['cheddar and chive crackers', ['cheddar and chive crackers']],
    ['pork and prawn wontons', ['pork and prawn wontons']],
    ['chicken and rice dog food', ['chicken and rice dog food']],
    ['honey and vanilla greek yoghurt', ['honey and vanilla greek yoghurt']],
    ['lavender and chamomile fabric softener', ['lavender and chamomile fabric softener']],
    ['crisps salt and vinegar', ['salt and vinegar crisps']],
    ['pringles sour cream and onion', ['pringles sour cream and onion']],
    ['two bags of cheese and onion', ['2 bag cheese and onion']],
    ['milk and bread', ['milk', 'bread']],
    ['eggs and chicken soup', ['eggs', 'chicken soup']],
    ['spinach and tomato sauce', ['spinach', 'tomato sauce']],
  ])('keeps "and" only within a name in "%s"', expectSummary);

  it.each([
    ['5 spice powder, 00 flour, 2 minute noodles', ['5 spice powder', '00 flour', '2 minute noodles']],
    ['size 4 nappies and 2 packs of 3 ply tissues', ['size 4 nappies', '2 pack 3 ply tissues']],
    ['70% dark chocolate x2', ['2 70% dark chocolate']],
  ])('keeps the numbers within names in "%s"', expectSummary);

  it.each([
    ['rice (the big bag)', ['rice (the big bag)']],
    ['yoghurt the blue one and figs', ['yoghurt (the blue one)', 'figs']],
    ["lamb if it's not too expensive", ["lamb (if it's not too expensive)"]],
    ['eggs for the walnut cake', ['eggs (for the walnut cake)']],
    ['cake, not the peanut one', ['cake (not the peanut one)']],
    ['granola that Sam likes', ['granola (that Sam likes)']],
    ['bananas, mashed', ['bananas (mashed)']],
    ['bananas, ripe', ['bananas (ripe)']],
    ['butter or margarine', ['butter (or margarine)']],
    ["candles for Sam's cake", ["candles (for Sam's cake)"]],
    ['eggs to make a cake', ['eggs (to make a cake)']],
    ['2 × 400 g tins of tomatoes', ['2 can tomatoes (400 g)']],
  ])('makes a note of the remark in "%s"', expectSummary);

  it.each([
    ['rice (basmati)', ['basmati rice']],
    ['bread, gluten free', ['gluten free bread']],
    ['cookies (peanut butter)', ['peanut butter cookies']],
  ])('moves the remark that selects a product into the name of "%s"', expectSummary);

  it.each([
    ['brownies (with walnuts)', ['brownies with walnuts']],
    ['cookies (peanuts)', ['cookies with peanuts']],
    ['crackers, nothing with nuts', ['crackers without nuts']],
    ['muesli bars no nuts', ['muesli bars without nuts']],
  ])('keeps the remark about allergens in the name of "%s"', expectSummary);

  it('corrects typos', () => {
    expect(summarizeRequest('bannanas, toliet paper, 3 pakets of biscits')).toEqual([
      'bananas',
      'toilet paper',
      '3 pack biscuits',
    ]);
  });

  it('keeps regional words', () => {
    expect(summarizeRequest('capsicum arugula aubergine')).toEqual(['capsicum', 'arugula', 'aubergine']);
  });

  it.each([
    ['violin rosin, walk the dog', ['violin rosin', 'walk the dog']],
    ['https://shop.example/item?id=12', ['https://shop.example/item?id=12']],
    ['牛乳、卵', ['牛乳', '卵']],
    ['42', ['42']],
    ['what do you think', ['what do you think']],
  ])('keeps the unknown text "%s"', expectSummary);
});
