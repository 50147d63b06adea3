import type { INestApplicationContext } from '@nestjs/common';
import { seedHousehold } from './accounts/seed-household';
import { seedCatalog } from './catalog/seed-catalog';
import { seedLists } from './lists/seed-lists';
import { seedRecipes } from './recipes/seed-recipes';

/** Fills a new development database. */
export async function seedDatabase(app: INestApplicationContext): Promise<void> {
  await seedCatalog(app);
  const household = await seedHousehold(app);
  await seedLists(app, household);
  await seedRecipes(app, household.owner);
}
