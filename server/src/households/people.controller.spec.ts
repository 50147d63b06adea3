import { buildPerson } from '../../test/household-builders';
import { useTestServer } from '../../test/test-server';

const server = useTestServer();

async function createPerson(user, overrides = {}) {
  const { body } = await user.api.post('/people').send(buildPerson(overrides)).expect(201);
  return body;
}

it('shows a member the people that the owner added', async () => {
  const { owner, member } = await server.createHousehold();
  await createPerson(owner, { allergies: ['peanuts', 'kiwifruit'], diets: ['vegan'] });

  const { body } = await member.api.get('/people');

  expect(body).toMatchObject([{ displayLabel: 'Robin', allergies: ['peanuts', 'kiwifruit'], diets: ['vegan'] }]);
});

it('normalizes spacing and drops repeated entries', async () => {
  const person = await createPerson(await server.createUser(), {
    displayLabel: '  Robin\n Lee ',
    dislikes: ['blue  cheese', 'blue cheese\u0000'],
  });

  expect(person).toMatchObject({ displayLabel: 'Robin Lee', dislikes: ['blue cheese'] });
});

it("replaces a person's details", async () => {
  const user = await server.createUser();
  const { id } = await createPerson(user, { allergies: ['eggs'] });

  await user.api
    .put(`/people/${id}`)
    .send(buildPerson({ allergies: ['milk'] }))
    .expect(200);

  expect((await user.api.get('/people')).body).toMatchObject([{ id, allergies: ['milk'] }]);
});

it('deletes a person', async () => {
  const user = await server.createUser();
  const { id } = await createPerson(user);

  await user.api.delete(`/people/${id}`).expect(204);

  expect((await user.api.get('/people')).body).toEqual([]);
});

it.each(['put', 'delete'])("answers %s of another household's person with 404", async method => {
  const { id } = await createPerson(await server.createUser());
  const otherUser = await server.createUser();

  await otherUser.api[method](`/people/${id}`).send(buildPerson()).expect(404);
});

it.each([
  ['a blank name', { displayLabel: ' \u200B' }],
  ['a name of 41 characters', { displayLabel: 'a'.repeat(41) }],
  ['an unknown diet', { diets: ['carnivore'] }],
  ['allergies that are not a list', { allergies: 'peanuts' }],
  ['a nested allergy', { allergies: [['peanuts']] }],
  ['a missing list', { dislikes: null }],
])('refuses %s', async (_title, overrides) => {
  const user = await server.createUser();

  await user.api.post('/people').send(buildPerson(overrides)).expect(400);
});

it('refuses a 21st person', async () => {
  const user = await server.createUser();
  await Promise.all(Array.from({ length: 20 }, () => createPerson(user)));

  const { body } = await user.api.post('/people').send(buildPerson()).expect(409);

  expect(body.code).toBe('tooManyPeople');
});
