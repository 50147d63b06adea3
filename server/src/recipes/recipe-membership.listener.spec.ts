import { createRecipe } from '../../test/recipe-builders';
import { useTestServer } from '../../test/test-server';

const server = useTestServer();

async function getRecipes(user) {
  return (await user.api.get('/recipes').expect(200)).body;
}

async function createMemberWithRecipes() {
  const { owner, member } = await server.createHousehold();
  await createRecipe(member, { name: 'Shared' });
  await createRecipe(member, { name: 'Private', isPrivate: true });
  return { owner, member };
}

it('makes a joiner’s recipes private', async () => {
  const { owner } = await server.createHousehold();
  const joiner = await server.createUser();
  await createRecipe(joiner, { name: 'Dal' });
  const { body: invite } = await owner.api.post('/invites');

  await joiner.api
    .post(`/invites/${invite.url.split('/').at(-1)}/join`)
    .send({})
    .expect(204);

  expect(await getRecipes(joiner)).toMatchObject([{ name: 'Dal', isPrivate: true }]);
});

it('passes a leaver’s shared recipes to the owner and lets them keep their private ones', async () => {
  const { owner, member } = await createMemberWithRecipes();

  await member.api.post('/household/leave');

  expect(await getRecipes(owner)).toMatchObject([{ name: 'Shared', ownerId: owner.id }]);
  expect(await getRecipes(member)).toMatchObject([{ name: 'Private' }]);
});

it('keeps only the shared recipes of a deleted account', async () => {
  const { owner, member } = await createMemberWithRecipes();

  await member.api.delete('/me').send({});

  const rows = await server.dataSource.query('SELECT name, owner_id FROM recipes WHERE household_id = $1', [
    owner.householdId,
  ]);
  expect(rows).toEqual([{ name: 'Shared', owner_id: owner.id }]);
});
