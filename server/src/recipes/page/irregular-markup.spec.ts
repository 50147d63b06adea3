import {
  buildJsonLd,
  buildList,
  buildPage,
  buildScript,
  DAL,
  INGREDIENT_LIST,
  JSON_TEXT,
  STEP_LIST,
} from '../../../test/recipe-page-builders';
import { extractRecipe } from './extract-recipe';

const [FIRST_LINES, LAST_LINES] = [DAL.ingredientLines.slice(0, 2), DAL.ingredientLines.slice(2)];
const VISIBLE_RECIPE = buildPage(`<p>Serves 4</p>${INGREDIENT_LIST}${STEP_LIST}`);

function wrapLines(lines, attributes) {
  return lines.map(line => `<span ${attributes}>${line}</span>`).join(' ');
}

describe('extractRecipe with irregular JSON', () => {
  it.each([
    ['ingredients under numeric keys', { recipeIngredient: { ...DAL.ingredientLines } }],
    [
      'groups of ingredients',
      { recipeIngredient: [{ name: 'Dal', itemListElement: FIRST_LINES }, { itemListElement: LAST_LINES }] },
    ],
    ['several ingredients in one entry', { recipeIngredient: [FIRST_LINES.join('<br>'), ...LAST_LINES] }],
    ['ingredients separated by commas', { recipeIngredient: DAL.ingredientLines.join(', ') }],
    [
      'steps named after the recipe',
      { recipeInstructions: DAL.steps.map(text => ({ name: `${DAL.name} step`, text })) },
    ],
    ['a yield of one dish before the servings', { recipeYield: ['1 pot', '4 servings'] }],
    ['a bold heading among the ingredients', { recipeIngredient: ['<b>Dal</b>', ...DAL.ingredientLines] }],
    ['a prefixed key', { name: undefined, 'schema:name': DAL.name }],
  ])('reads %s', async (_, overrides) => {
    expect(await extractRecipe(buildScript(buildJsonLd(overrides)))).toEqual(DAL);
  });

  it.each([
    ['an assignment', `<script>window.state = {"recipe": ${JSON_TEXT}};</script>`],
    ['a string inside other JSON', buildScript({ seo: JSON_TEXT }, 'application/json')],
    [
      'a site’s own format',
      buildScript(
        { title: DAL.name, servings: 4, ingredients: DAL.ingredientLines, steps: DAL.steps },
        'application/json',
      ),
    ],
  ])('reads a recipe in %s', async (_, html) => {
    expect(await extractRecipe(html)).toEqual(DAL);
  });

  it('ignores a HowTo whose supplies are not foods', async () => {
    const howTo = { '@type': 'HowTo', name: 'Hang a shelf', supply: ['4 screws', '1 plank'], step: ['Drill.', 'Fix.'] };

    expect(await extractRecipe(buildScript(howTo))).toBeNull();
  });

  it('takes the recipe that the page is named after', async () => {
    const otherRecipe = buildJsonLd({ name: 'Quick naan', recipeYield: 2 });

    expect(await extractRecipe(buildScript([otherRecipe, buildJsonLd()]) + buildPage(''))).toEqual(DAL);
  });

  it.each([
    ['only the first ingredient', { recipeIngredient: DAL.ingredientLines.slice(0, 1) }],
    ['ingredients without amounts', { recipeIngredient: ['red lentils', 'cumin', 'onion', 'Salt'] }],
    ['only the first step', { recipeInstructions: DAL.steps.slice(0, 1) }],
    ['a reference to the page for steps', { recipeInstructions: 'See the full recipe' }],
  ])('prefers the visible page to %s', async (_, overrides) => {
    expect(await extractRecipe(buildScript(buildJsonLd(overrides)) + VISIBLE_RECIPE)).toEqual(DAL);
  });
});

describe('extractRecipe with irregular markup', () => {
  it.each([
    [
      'hRecipe classes',
      `<div class="hrecipe"><b class="fn">${DAL.name}</b> <i class="yield">4</i> ${wrapLines(DAL.ingredientLines, 'class="ingredient"')}
       <div class="instructions">${DAL.steps.join('<br>')}</div></div>`,
    ],
    [
      'microdata outside its scope, with steps that mark their text',
      `<div itemscope itemtype="https://schema.org/Recipe"><b itemprop="name">${DAL.name}</b></div>
       <i itemprop="recipeYield">4</i>${wrapLines(DAL.ingredientLines, 'itemprop="recipeIngredient"')}
       <div itemprop="recipeInstructions">${wrapLines(DAL.steps, 'itemprop="text"')}<a href="/">Show photos</a></div>`,
    ],
    [
      'a hidden list in other units',
      buildPage(
        `<p>Serves 4</p>${INGREDIENT_LIST}${buildList('ul', ['9 oz lentils', '2 tsp cumin', '1 onion', 'Salt']).replace('<ul', '<ul hidden')}${STEP_LIST}`,
      ),
    ],
    [
      'a page whose title is not the dish',
      `<h1>Issue 42</h1><h3>${DAL.name}</h3><p><b>Yields</b>4 servings</p>${INGREDIENT_LIST}${STEP_LIST}`,
    ],
    [
      'ingredients on one line',
      buildPage(`<p>Serves 4</p><p>Ingredients: ${DAL.ingredientLines.join(' • ')}</p>${STEP_LIST}`),
    ],
    [
      'rows that put the amount last',
      buildPage(`<p>Serves 4</p><h3>Ingredients</h3><div><p>red lentils</p><p>250 g</p></div><div><p>cumin</p><p>2 tsp</p></div>
        <div><p>onion, sliced</p><p>1</p></div><div><p>Salt</p></div>${STEP_LIST}`),
    ],
  ])('reads %s', async (_, html) => {
    expect(await extractRecipe(html)).toEqual(DAL);
  });
});
