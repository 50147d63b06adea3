import { buildPerson, createPerson } from '../../test/household-builders';
import { ListClient } from '../../test/list-client';
import { useTestServer } from '../../test/test-server';

const server = useTestServer();

async function createList(allergies = ['peanuts']) {
  const user = await server.createUser();
  const person = await createPerson(user, { allergies });
  const updatePerson = details => user.api.put(`/people/${person.id}`).send(buildPerson(details)).expect(200);
  const setAllergies = values => updatePerson({ allergies: values });
  return { user, list: await ListClient.create(user), updatePerson, setAllergies };
}

const PENDING = { status: 'pending', avoidFlag: 'asked' };
const KEPT = { status: 'confirmed', avoidFlag: 'keptAnyway' };
const UNFLAGGED = { status: 'confirmed', avoidFlag: 'none', conflicts: [] };

describe('a conflicting item', () => {
  it.each([
    { text: 'peanut butter' },
    { text: '2 jars of satay sauce', isPlain: true },
    { text: 'penut butter', isPlain: true },
    { text: 'peanut butter', status: 'confirmed' },
    { text: 'peanut butter', acceptedConflicts: ['milk'] },
  ])('is pending when added as %j', async fields => {
    const { list } = await createList();

    await list.addItems(fields);

    expect(await list.getItems()).toMatchObject([
      { ...PENDING, conflicts: [{ kind: 'allergy', value: 'peanuts', personLabels: ['Robin'] }] },
    ]);
  });

  it("shows one person's allergy beside another's dislike of the same food", async () => {
    const { user, list, updatePerson } = await createList([]);
    await updatePerson({ dislikes: ['peanuts'] });
    await createPerson(user, { displayLabel: 'Kim', allergies: ['peanuts'] });

    await list.addItems('peanut butter');

    expect(await list.getItems()).toMatchObject([{ conflicts: [{ kind: 'dislike' }, { kind: 'allergy' }] }]);
  });

  it('is confirmed once its conflict is accepted', async () => {
    const { list } = await createList();
    const [id] = await list.addItems('peanut butter');

    expect((await list.editItem(id, { acceptedConflicts: ['peanuts'] })).items).toMatchObject([KEPT]);
  });

  it('stays pending while one of its conflicts is unaccepted', async () => {
    const { list } = await createList(['tree-nuts', 'milk']);

    await list.addItems({ text: 'pesto', acceptedConflicts: ['milk'] });

    expect(await list.getItems()).toMatchObject([PENDING]);
  });

  it('does not join a row that was accepted earlier', async () => {
    const { list } = await createList();

    await list.addItems(
      { text: 'peanuts', quantity: 1, acceptedConflicts: ['peanuts'] },
      { text: 'peanuts', quantity: 2 },
    );

    expect(await list.getRowLabels()).toEqual(['1 peanuts', '2 peanuts']);
  });
});

describe('a rename', () => {
  it('clears the acceptance', async () => {
    const { list } = await createList();
    const [id] = await list.addItems({ text: 'peanut butter', acceptedConflicts: ['peanuts'] });

    expect((await list.editItem(id, { text: 'satay sauce' })).items).toMatchObject([PENDING]);
  });

  it('voids an acceptance that was made before it and arrives after it', async () => {
    const { list } = await createList();
    const [id] = await list.addItems('peanut butter');
    await list.editItem(id, { text: 'satay sauce' });

    expect((await list.editItem(id, { acceptedConflicts: ['peanuts'] }, -60_000)).items).toMatchObject([PENDING]);
  });

  it('to a harmless food confirms the item', async () => {
    const { list } = await createList();
    const [id] = await list.addItems('peanut butter');

    expect((await list.editItem(id, { text: 'jam' })).items).toMatchObject([UNFLAGGED]);
  });
});

describe('a note', () => {
  const NUT_CAKE = { text: 'cake', note: 'the peanut one' };

  it('makes a new item pending', async () => {
    const { list } = await createList();

    await list.addItems(NUT_CAKE);

    expect(await list.getItems()).toMatchObject([PENDING]);
  });

  it('makes an item pending when it is added later', async () => {
    const { list } = await createList();
    const [id] = await list.addItems('cake');

    expect((await list.editItem(id, { note: 'the peanut one' })).items).toMatchObject([PENDING]);
  });

  it('is accepted together with its item', async () => {
    const { list } = await createList();

    await list.addItems({ ...NUT_CAKE, acceptedConflicts: ['peanuts'] });

    expect(await list.getItems()).toMatchObject([KEPT]);
  });

  it('takes its conflict and the acceptance with it when it is removed', async () => {
    const { list } = await createList();
    const [id] = await list.addItems({ ...NUT_CAKE, acceptedConflicts: ['peanuts'] });

    expect((await list.editItem(id, { note: null })).items).toMatchObject([UNFLAGGED]);
  });

  it('clears the acceptance when it asks for another food', async () => {
    const { list } = await createList();
    const [id] = await list.addItems({ ...NUT_CAKE, acceptedConflicts: ['peanuts'] });

    expect((await list.editItem(id, { note: 'with peanut butter icing' })).items).toMatchObject([PENDING]);
  });

  it('keeps the acceptance when it asks for no food', async () => {
    const { list } = await createList();
    const [id] = await list.addItems({ text: 'peanut butter', acceptedConflicts: ['peanuts'] });

    expect((await list.editItem(id, { note: 'a big one, for the toast' })).items).toMatchObject([KEPT]);
  });

  it('voids an acceptance that was made before it and arrives after it', async () => {
    const { list } = await createList();
    const [id] = await list.addItems(NUT_CAKE);
    await list.editItem(id, { note: 'with peanut butter icing' });

    expect((await list.editItem(id, { acceptedConflicts: ['peanuts'] }, -60_000)).items).toMatchObject([PENDING]);
  });

  it('is checked when the people change', async () => {
    const { list, setAllergies } = await createList([]);
    await list.addItems(NUT_CAKE);

    await setAllergies(['peanuts']);

    expect(await list.getItems()).toMatchObject([PENDING]);
  });
});

describe('a change to the people', () => {
  it('flags a checked item in the next delta', async () => {
    const { list, setAllergies } = await createList([]);
    await list.addItems({ text: 'peanut butter', checked: true }, 'jam');
    const { version } = await list.getDelta();

    await setAllergies(['peanuts']);

    expect((await list.getDelta(version)).items).toMatchObject([{ ...PENDING, checked: true }]);
  });

  it('asks again about a kept item that has a new conflict', async () => {
    const { list, setAllergies } = await createList(['milk']);
    await list.addItems({ text: 'pesto', acceptedConflicts: ['milk'] });

    await setAllergies(['milk', 'tree-nuts']);

    expect(await list.getItems()).toMatchObject([PENDING]);
  });

  it('asks again about a kept item when another person has the same allergy', async () => {
    const { user, list } = await createList();
    await list.addItems({ text: 'peanut butter', acceptedConflicts: ['peanuts'] });

    await createPerson(user, { displayLabel: 'Kim', allergies: ['peanuts'] });

    expect(await list.getItems()).toMatchObject([PENDING]);
  });

  it('asks again about a kept item when a dislike becomes an allergy', async () => {
    const { list, updatePerson } = await createList([]);
    await updatePerson({ dislikes: ['peanuts'] });
    await list.addItems({ text: 'peanut butter', acceptedConflicts: ['peanuts'] });

    await updatePerson({ allergies: ['peanuts'] });

    expect(await list.getItems()).toMatchObject([PENDING]);
  });

  it('keeps an acceptance when the person is only renamed', async () => {
    const { list, updatePerson } = await createList();
    await list.addItems({ text: 'peanut butter', acceptedConflicts: ['peanuts'] });

    await updatePerson({ displayLabel: 'Robbie', allergies: ['peanuts'] });

    expect(await list.getItems()).toMatchObject([KEPT]);
  });

  it('clears the flags of a removed allergy', async () => {
    const { list, setAllergies } = await createList();
    await list.addItems('peanut butter', { text: 'peanuts', acceptedConflicts: ['peanuts'] });

    await setAllergies([]);

    expect(await list.getItems()).toMatchObject([UNFLAGGED, UNFLAGGED]);
  });

  it('applies to an item that is restored afterwards', async () => {
    const { list, setAllergies } = await createList([]);
    const [id] = await list.addItems({ text: 'peanut butter', status: 'removed' });
    await setAllergies(['peanuts']);

    expect((await list.editItem(id, { status: 'confirmed' })).items).toMatchObject([PENDING]);
  });
});
