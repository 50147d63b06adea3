import type { INestApplicationContext } from '@nestjs/common';
import { seedHousehold } from './accounts/seed-household';

/** Fills a new development database. */
export async function seedDatabase(app: INestApplicationContext): Promise<void> {
  await seedHousehold(app);
}
