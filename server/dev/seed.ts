import type { INestApplicationContext } from '@nestjs/common';
import { seedHousehold } from './accounts/seed-household';
import { seedCatalog } from './catalog/seed-catalog';

/** Fills a new development database. */
export async function seedDatabase(app: INestApplicationContext): Promise<void> {
  await seedCatalog(app);
  await seedHousehold(app);
}
