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
import { PageTooComplexError } from './html-tree';

describe('extractRecipe with JSON-LD', () => {
  it.each([
    ['a plain recipe', buildJsonLd()],
    ['a graph', { '@graph': [{ '@type': 'WebSite', name: 'Site' }, buildJsonLd()] }],
    ['a main entity with several types', [{ mainEntity: buildJsonLd({ '@type': ['Recipe', 'NewsArticle'] }) }]],
    ['a teaser before the recipe', [{ '@type': 'Recipe', name: 'Related: naan' }, buildJsonLd()]],
    ['a name with the site’s name', buildJsonLd({ name: 'Red lentil dal | Pat’s Kitchen' })],
    ['a yield array', buildJsonLd({ recipeYield: ['4', '4 bowls'] })],
    ['a yield object', buildJsonLd({ recipeYield: { '@type': 'QuantitativeValue', value: 4 } })],
    ['steps as HTML', buildJsonLd({ recipeInstructions: STEP_LIST })],
    ['steps as escaped HTML', buildJsonLd({ recipeInstructions: STEP_LIST.replaceAll('<', '&lt;') })],
    ['steps as one numbered string', buildJsonLd({ recipeInstructions: `1. ${DAL.steps[0]} 2. ${DAL.steps[1]}` })],
    [
      'numbered step names',
      buildJsonLd({ recipeInstructions: DAL.steps.map((text, index) => ({ name: `Step ${index + 1}`, text })) }),
    ],
    [
      'steps by reference',
      [
        buildJsonLd({ recipeInstructions: [{ '@id': '#0' }, { '@id': '#1' }] }),
        ...DAL.steps.map((text, index) => ({ '@id': `#${index}`, text })),
      ],
    ],
    ['ingredients as one string', buildJsonLd({ recipeIngredient: DAL.ingredientLines.join('\n') })],
    [
      'headings among the ingredients',
      buildJsonLd({ recipeIngredient: ['For the dal:', 'TEMPERING', '', ...DAL.ingredientLines] }),
    ],
    ['a trailing comma', JSON_TEXT.replace(/}$/, ',}')],
    ['a raw tab in a string', JSON_TEXT.replace('Red lentil', 'Red\tlentil')],
    ['a CDATA wrapper and a semicolon', `//<![CDATA[\n${JSON_TEXT};\n//]]>`],
    ['two objects in one script', `{"@type":"WebSite"}\n${JSON_TEXT}`],
    ['quotes as entities', JSON_TEXT.replaceAll('"', '&quot;')],
  ])('reads %s', async (_, content) => {
    expect(await extractRecipe(buildScript(content))).toEqual(DAL);
  });

  it('decodes entities that were escaped twice', async () => {
    const recipe = await extractRecipe(buildScript(buildJsonLd({ name: 'Mac &amp;amp; cheese &#8211; Mum&#039;s' })));

    expect(recipe?.name).toBe("Mac & cheese – Mum's");
  });

  it('takes the lower bound of a yield range, and every step under two headings in order', async () => {
    const recipeInstructions = [
      { '@type': 'HowToSection', name: 'Pastry', itemListElement: [{ text: 'Rub in.' }, { text: 'Chill.' }] },
      { '@type': 'HowToSection', name: 'Filling', itemListElement: { text: 'Stew.' } },
    ];

    const recipe = await extractRecipe(buildScript(buildJsonLd({ recipeYield: 'Serves 6 to 8', recipeInstructions })));

    expect(recipe).toMatchObject({ servings: 6, steps: ['Pastry: Rub in.', 'Chill.', 'Filling: Stew.'] });
  });

  it('reads the embedded state of a client-rendered page', async () => {
    expect(await extractRecipe(buildScript({ props: { recipe: buildJsonLd() } }, 'application/json'))).toEqual(DAL);
  });

  it('takes missing fields from the visible page', async () => {
    const script = buildScript(buildJsonLd({ recipeYield: '', recipeInstructions: [] }));

    expect(await extractRecipe(script + buildPage(`<p>Serves 4</p>${INGREDIENT_LIST}${STEP_LIST}`))).toEqual(DAL);
  });

  it('ends at a step that refers to itself', async () => {
    const loop = { '@id': '#loop', itemListElement: [{ '@id': '#loop' }, { '@id': '#loop' }] };

    const recipe = await extractRecipe(buildScript([buildJsonLd({ recipeInstructions: loop }), loop]));

    expect(recipe?.steps).toEqual([]);
  });
});

describe('extractRecipe with microdata', () => {
  it('reads the properties of the recipe, not those of its author', async () => {
    const html = `<div itemscope itemtype="https://schema.org/Recipe">
      <p itemprop="author" itemscope itemtype="https://schema.org/Person"><span itemprop="name">Pat</span></p>
      <b itemprop="name">Red lentil dal</b><meta itemprop="recipeYield" content="4 servings">
      ${DAL.ingredientLines.map(line => `<span itemprop="recipeIngredient">${line}</span>`).join('')}
      <div itemprop="recipeInstructions"><h3>Method</h3>${STEP_LIST}</div></div>`;

    expect(await extractRecipe(html)).toEqual(DAL);
  });
});

describe('extractRecipe without structured data', () => {
  it.each([
    ['lists under headings', `<p>Serves 4</p><h3>Ingredients</h3>${INGREDIENT_LIST}<h3>Method</h3>${STEP_LIST}`],
    ['lists without headings', `${INGREDIENT_LIST}${STEP_LIST}<p>Serves 4.</p>`],
    [
      'paragraphs and line breaks',
      `<p><b>Serves 4</b></p><p>${DAL.ingredientLines.join('<br>')}</p><p>${DAL.steps.join('</p><p>')}</p><p>Thanks for reading!</p>`,
    ],
    ['preformatted text', `<pre>Serves 4\n\n${DAL.ingredientLines.join('\n')}\n\n${DAL.steps.join('\n')}</pre>`],
    [
      'a table',
      `<dl><dt>Servings</dt><dd>4</dd></dl><table><tr><td>250 g<td>red lentils<tr><td>2 tsp<td>cumin<tr><td>1<td>onion, sliced<tr><td><td>Salt</table>${STEP_LIST}`,
    ],
    [
      'equipment and nutrition lists',
      `<p>Serves 4</p><h3>Equipment</h3>${buildList('ul', ['1 large pan'])}<h3>Ingredients</h3>${INGREDIENT_LIST}${STEP_LIST}
       <h3>Nutrition</h3>${buildList('ul', ['12 g protein', '3 g fat', '40 g carbs', '2 g sugar', '1 g salt'])}`,
    ],
    [
      'groups of ingredients',
      `<p>Serves 4</p><h4>Dal</h4>${buildList('ul', DAL.ingredientLines.slice(0, 3))}<h4>To finish</h4>${buildList('ul', ['Salt'])}${STEP_LIST}`,
    ],
    ['a second copy for small screens', `<p>Serves 4</p>${INGREDIENT_LIST}${INGREDIENT_LIST}${STEP_LIST}`],
    ['the method first', `<p>Serves 4</p><h3>Method</h3>${STEP_LIST}<h3>Ingredients</h3>${INGREDIENT_LIST}`],
    [
      'parts that each have ingredients and steps',
      `<p>Serves 4</p><h3>Lentils</h3>${buildList('ul', DAL.ingredientLines.slice(0, 2))}<p>${DAL.steps[0]}</p>
       <h3>Topping</h3>${buildList('ul', DAL.ingredientLines.slice(2))}<p>${DAL.steps[1]}</p>`,
    ],
    ['a yield that only its class names', `<span class="yield">4 bowls</span>${INGREDIENT_LIST}${STEP_LIST}`],
    ['a yield in a field', `<label>People <input name="servings" value="4"></label>${INGREDIENT_LIST}${STEP_LIST}`],
    [
      'a yield in a table',
      `<table><tr><th>Prep time<th>Servings<th>Cook time<tr><td>5 min<td>4<td>25 min</table>${INGREDIENT_LIST}${STEP_LIST}`,
    ],
    [
      'blocks with generated class names',
      `<div>Serves 4</div><div>Ingredients</div>
       ${['250 g|red lentils', '2 tsp|cumin', '1|onion, sliced', '|Salt'].map(row => `<div class="x1"><div class="a7">${row.replace('|', '</div><div class="b2">')}</div></div>`).join('')}
       <div>Method</div>${DAL.steps.map((step, index) => `<div><div class="c3">${index + 1}</div><div class="d4">${step}</div></div>`).join('')}`,
    ],
    [
      'one block for each line, with inline styles',
      ['<b>Serves 4</b>', '<br>', ...DAL.ingredientLines, '<br>', ...DAL.steps, '<br>', 'Happy cooking, everyone!']
        .map(line => `<div><span style="color:#222">${line}</span></div>`)
        .join(''),
    ],
    [
      'steps with photos and a promotion between them',
      `<p>Serves 4</p>${INGREDIENT_LIST}<div><button>Add to basket</button><p>Get the app</p></div><h3>Directions</h3>
       ${DAL.steps.map((step, index) => `<h4>Step ${index + 1}</h4><p>${step}</p><figure><img><figcaption>Add the lentils</figcaption></figure>`).join('')}
       <h3>You may also like</h3><p>Try our naan, which takes ten minutes.</p>`,
    ],
    [
      'a method that starts as a paragraph and continues as a list',
      `<p>Serves 4</p>${INGREDIENT_LIST}<h3>Method</h3><p>${DAL.steps[0]}</p>${buildList('ol', DAL.steps.slice(1))}`,
    ],
    [
      'headings that share a line with their content',
      `<p>Serves 4</p><p><b>Ingredients:</b> ${DAL.ingredientLines.join('<br>')}</p><p><b>Method:</b> ${DAL.steps.join('<br>')}</p>`,
    ],
  ])('reads %s', async (_, content) => {
    expect(await extractRecipe(buildPage(content))).toEqual(DAL);
  });

  it('reads a list without amounts under an ingredients heading', async () => {
    const ingredientLines = ['Red lentils', 'Cumin', 'Onion', 'Salt'];

    const recipe = await extractRecipe(
      buildPage(`<h3>Ingredients</h3>${buildList('ul', ingredientLines)}${STEP_LIST}`),
    );

    expect(recipe?.ingredientLines).toEqual(ingredientLines);
  });

  it.each([
    ['an empty page', ''],
    ['an article', buildPage('<p>The line opened in 1962.</p>')],
    [
      'an index of recipes',
      buildPage(
        buildList(
          'ul',
          ['10 easy soups', '25 summer salads', '12 best cakes', '7 curries', '9 pies'].map(
            text => `<a href="/">${text}</a>`,
          ),
        ),
      ),
    ],
    [
      'a shop',
      buildPage(
        buildList('ul', ['2 year warranty', '3 colours', '4 sizes', '2 side pockets', '1 shoulder strap', '5 zips']),
      ),
    ],
  ])('finds no recipe in %s', async (_, html) => {
    expect(await extractRecipe(html)).toBeNull();
  });
});

describe('extractRecipe limits', () => {
  it.each([
    ['deeply nested', '<div>'.repeat(600)],
    ['with too many elements', '<br>'.repeat(100_001)],
  ])('refuses a page %s', async (_, html) => {
    await expect(extractRecipe(html)).rejects.toThrow(PageTooComplexError);
  });

  it('lets other work run while it parses a long page', async () => {
    const events = [];
    setImmediate(() => events.push('other work'));

    await extractRecipe(buildScript(buildJsonLd()) + '<p>text</p>'.repeat(10_000));
    events.push('extracted');

    expect(events).toEqual(['other work', 'extracted']);
  });
});
