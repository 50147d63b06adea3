import { summarizeRequest } from '../../../test/summarize-request';
import { parseRequestText } from './parse-request-text';

const HOUSEHOLD_RECIPE = {
  id: 'recipe-1',
  name: "Nana's rice and beans",
  servings: 4,
  ingredients: [{ name: 'rice', quantity: 300, unit: 'g', note: null }],
  steps: [],
};

function expectSummary(text, expectedSummary) {
  expect(summarizeRequest(text)).toEqual(expectedSummary);
}

describe('parseRequestText with dishes', () => {
  it.each([
    ['risotto for four people', 4],
    ['risotto to serve 3', 3],
    ['risotto (serves 6)', 6],
    ['5 portions of risotto', 5],
    ['risotto for me and my wife', 2],
    ['risotto for a family of five', 5],
    ['risotto for 3 adults and 1 child', 4],
    ['risotto on Friday for seven', 7],
    ['there are five of us, make risotto', 5],
    ['risotto for four no six', 6],
  ])('reads the servings of "%s"', (text, servings) => {
    expect(summarizeRequest(text)).toEqual([`dish: risotto for ${servings}`]);
  });

  it.each([
    ['milk bread and lasagne for four', ['milk', 'bread', 'dish: lasagne for 4']],
    ['make tacos and get milk', ['milk', 'dish: tacos']],
    ['make lasagne and garlic bread for 4', ['dish: lasagne for 4', 'dish: garlic bread for 4']],
    ['toad in the hole for two, 2 l milk', ['2 l milk', 'dish: toad in the hole for 2']],
    ['Mon: tacos\nTue: lasagne', ['dish: tacos', 'dish: lasagne']],
    ['bake 12 blueberry muffins', ['dish: blueberry muffins for 12']],
    ['make chicken, leek and ham pie for 4', ['dish: chicken, leek and ham pie for 4']],
    ['a roast for six', ['dish: roast for 6']],
    ['ratatouile for 4', ['dish: ratatouille for 4']],
  ])('separates the dishes and items of "%s"', expectSummary);

  it.each([
    ['carbonara without mushrooms for two', ['dish: carbonara without mushrooms for 2']],
    ['burgers for four, no onions', ['dish: burgers without onions for 4']],
    ['a lamb and spinach curry for three', ['dish: lamb and spinach curry for 3']],
  ])('keeps the variation in "%s"', expectSummary);

  it.each([
    ['frozen pizza, tomato soup', ['frozen pizza', 'tomato soup']],
    ['2 jars of pesto', ['2 jar pesto']],
    ['put tacos on the list for me', ['tacos']],
    ['make tomato soup', ['dish: tomato soup']],
    ['tomato soup for 4', ['dish: tomato soup for 4']],
  ])('takes "%s" for a product unless servings or a verb of cooking come with it', expectSummary);

  it('offers the dish for a name that can be either', () => {
    expect(parseRequestText('lasagne').items).toMatchObject([
      { name: 'lasagne', alternativeDish: { name: 'Lasagne' } },
    ]);
  });

  it('reports a dish that it does not know', () => {
    expect(summarizeRequest('make zorvat for 3')).toEqual(['unknown dish: zorvat for 3']);
  });

  it('reads the name of a household recipe whole', () => {
    const { dishes } = parseRequestText("milk and nana's rice and beans", [HOUSEHOLD_RECIPE]);

    expect(dishes).toMatchObject([{ dish: { recipeId: 'recipe-1' } }]);
  });
});

describe('parseRequestText with meal requests', () => {
  it.each([
    ['three dinners for four', ['meals: 3 dinner for 4']],
    ['plan two quick vegetarian dinners', ['meals: 2 vegetarian dinner']],
    ['a week of lunches for one', ['meals: 7 lunch for 1']],
    ['dinners for five nights for three people', ['meals: 5 dinner for 3']],
    ['three dinners and two breakfasts for four', ['meals: 3 dinner for 4', 'meals: 2 breakfast for 4']],
    ['four dinners, one of them vegan', ['meals: 3 dinner', 'meals: 1 vegan dinner']],
    ['4 meals for 5 including a curry', ['dish: curry for 5', 'meals: 3 dinner for 5']],
    ['dinner for six: lasagne', ['dish: lasagne for 6']],
    ['feed three people for two nights', ['meals: 2 dinner for 3']],
    ['lunches Tuesday to Friday for one', ['meals: 4 lunch for 1']],
    ['something for dinner', ['meals: 1 dinner']],
  ])('reads "%s"', expectSummary);

  it('reads the foods to leave out', () => {
    expect(parseRequestText('4 dinners for 2, no fish').meals).toMatchObject([{ count: 4, excludedFoods: ['fish'] }]);
  });

  it.each(['two cheap dinners', 'two dinners for four, cheap and easy'])('reads the trait in "%s"', text => {
    expect(parseRequestText(text)).toMatchObject({ items: [], meals: [{ count: 2, keywords: ['cheap'] }] });
  });

  it('does not take a product for a meal request', () => {
    expect(summarizeRequest('2 dinner rolls and 3 ready meals')).toEqual(['2 dinner rolls', '3 ready meals']);
  });

  it('reads items, meals and a correction in one sentence', () => {
    const text = "um we're out of milk, three dinners for four, and two no three tins of chopped tomatoes";

    expect(summarizeRequest(text)).toEqual(['milk', '3 can chopped tomatoes', 'meals: 3 dinner for 4']);
  });
});
