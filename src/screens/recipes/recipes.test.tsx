import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { InMemoryServer } from '../../../dev/inMemoryServer/InMemoryServer';
import { RouteError } from '../../../dev/inMemoryServer/routeHandlers';
import { pressControl } from '../../../test/pressControl';
import { buildIngredient, buildRecipe } from '../../../test/recipeBuilders';
import { renderApp } from '../../../test/renderApp';

const PEANUT_CONFLICT = { kind: 'allergy', value: 'peanuts', personLabels: ['Robin'] };

async function renderRecipes(recipes, options = {}) {
  const server = new InMemoryServer();
  recipes.forEach(recipe => server.recipes.addRecipe(recipe));
  const app = await renderApp({ server, ...options });
  await pressControl('Recipes');
  return app;
}

async function openRecipe(overrides = {}, options = {}) {
  const recipe = buildRecipe(overrides);
  const app = await renderRecipes([recipe], options);
  await pressControl(/^Chicken and rice, Serves/);
  return { ...app, recipe };
}

async function saveRecipe(server) {
  await pressControl('Save recipe');
  await waitFor(() => expect(screen.queryByLabelText('Save recipe')).toBeNull());
  return [...server.recipes.recipeById.values()].at(-1);
}

describe('Recipes', () => {
  it('offers Add recipe when there are none', async () => {
    await renderRecipes([]);

    expect(await screen.findByText('No recipes yet')).toBeOnTheScreen();
    expect(screen.getByLabelText('Add recipe')).toBeOnTheScreen();
  });

  it('finds a recipe by an ingredient', async () => {
    await renderRecipes([buildRecipe(), buildRecipe({ name: 'Dal', ingredients: [buildIngredient('red lentils')] })]);

    fireEvent.changeText(await screen.findByLabelText('Search by name or ingredient'), 'Lentil');

    expect(screen.getByText('Dal')).toBeOnTheScreen();
    expect(screen.queryByText('Chicken and rice')).toBeNull();
  });

  it('saves a recipe written by hand without AI consent', async () => {
    const { server } = await renderRecipes([], { account: { hasAiConsent: false } });
    await pressControl('Add recipe');
    await pressControl(/^Write it yourself/);

    fireEvent.changeText(screen.getByLabelText('Name'), 'Toast');
    await pressControl('Add ingredient');
    fireEvent.changeText(screen.getByLabelText('Ingredient'), 'bread');
    fireEvent.changeText(screen.getByLabelText('Amount'), '1 1/2');

    expect(await saveRecipe(server)).toMatchObject({
      name: 'Toast',
      servings: 2,
      ingredients: [{ name: 'bread', quantity: 1.5 }],
    });
  });
});

describe('recipe detail', () => {
  it('rescales for viewing without editing the recipe', async () => {
    const { server } = await openRecipe();

    await pressControl('More servings');

    expect(screen.getByText('450 g')).toBeOnTheScreen();
    expect(server.getRequests('updateRecipe')).toEqual([]);
  });

  it('marks an avoided ingredient', async () => {
    await openRecipe({ ingredients: [buildIngredient('satay sauce', null, null, [PEANUT_CONFLICT])] });

    expect(await screen.findByText('Robin is allergic to peanuts')).toBeOnTheScreen();
  });

  it('offers no editing when the recipe is read-only', async () => {
    await openRecipe({ isReadOnly: true });

    expect(await screen.findByText(/read-only until/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Edit recipe')).toBeNull();
  });

  it('keeps the display on while the steps show', async () => {
    const { platform } = await openRecipe();

    await pressControl('Steps');

    expect(platform.keepAwake.activate).toHaveBeenCalled();
  });

  it('shares the recipe as text at the chosen servings', async () => {
    const { platform } = await openRecipe({ steps: ['Simmer.'] });
    await pressControl('Fewer servings');

    await pressControl('Recipe options');
    await pressControl('Share as text');

    expect(platform.shareSheet.shareText).toHaveBeenCalledWith(
      'Chicken and rice\nServes 1\n\nIngredients\n100 g rice\n150 g chicken\n\nMethod\n1. Simmer.',
    );
  });

  it('deletes the recipe after asking', async () => {
    await openRecipe();

    await pressControl('Recipe options');
    await pressControl('Delete recipe');
    await pressControl('Delete');

    expect(await screen.findByText('No recipes yet')).toBeOnTheScreen();
  });
});

describe('the editor', () => {
  it('saves reordered steps', async () => {
    const { server } = await openRecipe();
    await pressControl('Edit recipe');

    await pressControl('Reorder steps');
    await pressControl('Move step 2 up');

    expect((await saveRecipe(server)).steps).toEqual(['Simmer with the rice.', 'Brown the chicken.']);
  });

  it('saves rescaled amounts with new servings', async () => {
    const { server } = await openRecipe();
    await pressControl('Edit recipe');

    await pressControl('More servings');

    expect(await saveRecipe(server)).toMatchObject({
      servings: 3,
      ingredients: [{ quantity: 300 }, { quantity: 450 }],
    });
  });

  it('asks before losing an edit', async () => {
    await openRecipe();
    await pressControl('Edit recipe');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Pilaf');

    await pressControl('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps the edit when saving fails', async () => {
    const { server } = await openRecipe();
    await pressControl('Edit recipe');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Pilaf');
    server.isReachable = false;

    await pressControl('Save recipe');

    expect(await screen.findByText(/We couldn’t reach Punnet/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pilaf');
  });

  it('asks before saving over a newer edit', async () => {
    const { server, recipe } = await openRecipe();
    await pressControl('Edit recipe');
    server.recipes.saveVersion(recipe.id, buildRecipe({ name: 'Theirs' }));
    server.handlers.updateRecipe = ({ body }) => {
      if (body.baseVersion === 1) throw new RouteError(409, 'Changed.', 'recipeEditConflict');
      return server.recipes.saveVersion(recipe.id, body);
    };
    fireEvent.changeText(screen.getByLabelText('Name'), 'Mine');

    await pressControl('Save recipe');
    await pressControl('Save mine');

    expect(await screen.findByRole('heading', { name: 'Mine' })).toBeOnTheScreen();
  });
});

describe('Ask for a change', () => {
  it('sends the recipe’s text and no household detail', async () => {
    const { server } = await openRecipe({
      ingredients: [buildIngredient('peanuts', 50, 'g', [PEANUT_CONFLICT])],
      steps: [],
    });

    await pressControl('Ask for a change');
    await pressControl('Make it free of peanuts');
    await screen.findByLabelText('Save as new');

    expect(server.getRequests('changeRecipe')[0].body).toEqual({
      request: 'Make it free of peanuts',
      recipe: {
        name: 'Chicken and rice',
        servings: 2,
        ingredients: [{ quantity: 50, unit: 'g', name: 'peanuts', note: null }],
        steps: [],
      },
    });
  });

  it('keeps the original on Save as new', async () => {
    const { server } = await openRecipe();
    await pressControl('Ask for a change');
    await pressControl('Vegan');

    await pressControl('Save as new');
    await screen.findByRole('heading', { name: 'Red lentil dal' });

    expect([...server.recipes.recipeById.values()].map(recipe => recipe.name)).toEqual([
      'Chicken and rice',
      'Red lentil dal',
    ]);
  });

  it('says so when the recipe could not be changed', async () => {
    const { server } = await openRecipe();
    server.handlers.changeRecipe = () => {
      throw new RouteError(422, 'Not changed.', 'recipeNotChanged');
    };

    await pressControl('Ask for a change');
    await pressControl('Milder');

    expect(await screen.findByText("Couldn't change recipe, try again")).toBeOnTheScreen();
  });

  it('sends nothing when AI consent is declined', async () => {
    const { server } = await openRecipe({}, { account: { hasAiConsent: false } });
    await pressControl('Ask for a change');
    await pressControl('Milder');

    await pressControl('Not now');

    expect(await screen.findByText("Couldn't change recipe, try again")).toBeOnTheScreen();
    expect(server.getRequests('changeRecipe')).toEqual([]);
  });
});
