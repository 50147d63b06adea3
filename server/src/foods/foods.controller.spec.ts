import { useTestServer } from '../../test/test-server';

const server = useTestServer();

const ROBIN = { displayLabel: 'Robin', allergies: ['peanuts'], diets: [], dislikes: [] };

const findEntry = (response, id) => response.body.foods.find(food => food.id === id);

async function createUserWithAllergy() {
  const user = await server.createUser();
  await user.api.post('/people').send(ROBIN).expect(201);
  return user;
}

describe('GET /foods/index', () => {
  it('describes a food with its names, aisle and illustration', async () => {
    const user = await server.createUser();

    const response = await user.api.get('/foods/index').expect(200);

    expect(findEntry(response, 'courgettes')).toEqual({
      id: 'courgettes',
      name: 'courgettes',
      synonyms: ['zucchini'],
      brands: [],
      aisle: 'produce',
      illustration: 'courgette',
      conflicts: [],
    });
  });

  it('lists the most commonly bought foods first', async () => {
    const user = await server.createUser();

    const { body } = await user.api.get('/foods/index');

    expect(body.foods.slice(0, 3).map(food => food.id)).toEqual(['milk', 'bread', 'eggs']);
  });

  it('lists regional spellings as synonyms', async () => {
    const user = await server.createUser();

    expect(findEntry(await user.api.get('/foods/index'), 'greek-yoghurt').synonyms).toContain('greek yogurt');
  });

  it("marks the conflicts of the caller's household", async () => {
    const user = await createUserWithAllergy();

    expect(findEntry(await user.api.get('/foods/index'), 'satay-sauce').conflicts).toEqual([
      { kind: 'allergy', value: 'peanuts', personLabels: ['Robin'] },
    ]);
  });

  it("omits another household's conflicts", async () => {
    await createUserWithAllergy();
    const user = await server.createUser();

    expect(findEntry(await user.api.get('/foods/index'), 'satay-sauce').conflicts).toEqual([]);
  });

  it('answers 304 to the current entity tag', async () => {
    const user = await server.createUser();
    const { headers } = await user.api.get('/foods/index');

    const response = await user.api.get('/foods/index').set('If-None-Match', headers.etag);

    expect([response.status, response.text]).toEqual([304, '']);
  });

  it('sends the index again after household details change', async () => {
    const user = await server.createUser();
    const { headers } = await user.api.get('/foods/index');
    await user.api.post('/people').send(ROBIN);

    const response = await user.api.get('/foods/index').set('If-None-Match', headers.etag);

    expect(response.status).toBe(200);
  });
});
