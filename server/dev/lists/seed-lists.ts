import { randomUUID } from 'node:crypto';
import type { INestApplicationContext } from '@nestjs/common';
import type { AuthenticatedUser } from '../../src/auth/authenticated-user';
import type { ItemFieldsDto } from '../../src/lists/dto/operation.dto';
import { ListsService } from '../../src/lists/lists.service';
import { OperationsService } from '../../src/lists/operations/operations.service';
import { parseAmountText } from '../../src/parsing/parse-amount-text';
import { ComparisonService } from '../../src/pricing/comparison.service';
import { StoreSetsService } from '../../src/store-sets/store-sets.service';
import type { SeededHousehold } from '../accounts/seed-household';
import { createAddition } from './create-operation';

interface SeedItems extends ItemFieldsDto {
  addedBy: keyof SeededHousehold;
  /** Separated by commas. */
  lines: string;
}

interface SeedList {
  name: string;
  isPrivate?: boolean;
  branchIds?: string[];
  items: SeedItems[];
}

const DEFAULT_BRANCH_IDS = ['tally-city', 'fernfield-city', 'harbour-city'];

/** The list that is created last is shown first. */
const LISTS: SeedList[] = [
  {
    name: 'Birthday tea',
    isPrivate: true,
    items: [
      { addedBy: 'owner', lines: '500 g strawberries, 300 ml cream' },
      {
        addedBy: 'owner',
        lines: '6 eggs, 250 g butter, caster sugar, self-raising flour, strawberry jam',
        checked: true,
      },
    ],
  },
  {
    name: 'Beach house',
    branchIds: ['fernfield-coast', 'harbour-coast', 'tally-coast'],
    items: [
      { addedBy: 'member', lines: 'watermelon, 4 corn on the cob, 8 sausages, ice cream, burger buns' },
      { addedBy: 'owner', lines: 'ketchup, 2 sparkling water, crisps' },
      { addedBy: 'owner', lines: 'sunscreen', note: 'Factor 50' },
    ],
  },
  {
    name: 'Weekly shop',
    items: [
      { addedBy: 'owner', lines: '6 bananas, 2 broccoli, 2 l milk, bread, fresh basil, 12 eggs, 250 g beef mince' },
      { addedBy: 'owner', lines: '500 g beef mince, 8 tortillas, 3 tomatoes, 500 g cheddar', dishName: 'Beef tacos' },
      { addedBy: 'member', lines: '2 avocados', note: 'Ripe by Tuesday' },
      {
        addedBy: 'member',
        lines: 'Greek yoghurt, 600 g chicken thighs, spaghetti, frozen peas, light soy sauce, toilet paper, Coke',
      },
      {
        addedBy: 'member',
        lines: '1 kg carrots, 6 apples, butter, 2 cans chopped tomatoes, rice, olive oil',
        checked: true,
      },
    ],
  },
];

async function addItems(
  app: INestApplicationContext,
  user: AuthenticatedUser,
  listId: string,
  items: SeedItems,
): Promise<void> {
  const { addedBy, lines, ...fields } = items;
  const operations = lines.split(', ').map(line => {
    const { name, quantity, unit } = parseAmountText(line);
    return createAddition({ ...fields, text: name, quantity, unit });
  });
  await app.get(OperationsService).applyOperations(user, listId, { operations });
}

/** Gives the household its default branches and three priced lists. The catalogue must be seeded first. */
export async function seedLists(app: INestApplicationContext, household: SeededHousehold): Promise<void> {
  const { owner } = household;
  await app.get(StoreSetsService).saveStoreSet(owner, DEFAULT_BRANCH_IDS);
  for (const { name, isPrivate, branchIds, items } of LISTS) {
    const { id } = await app.get(ListsService).createList(owner, { id: randomUUID(), name, isPrivate });
    if (branchIds) await app.get(ListsService).updateList(owner, id, { branchIds });
    for (const seedItems of items) await addItems(app, household[seedItems.addedBy], id, seedItems);
    await app.get(ComparisonService).priceList(owner, id);
  }
}
