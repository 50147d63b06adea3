import type { INestApplicationContext } from '@nestjs/common';
import type { AuthenticatedUser } from '../../src/auth/authenticated-user';
import { SessionsService } from '../../src/auth/sessions.service';
import { PeopleService } from '../../src/households/people.service';
import { AccountFactory, type AccountOptions } from './account-factory';
import { MEMBER_EMAIL, OWNER_EMAIL } from './test-logins';

export interface SeededHousehold {
  owner: AuthenticatedUser;
  member: AuthenticatedUser;
}

async function createUser(app: INestApplicationContext, options: AccountOptions): Promise<AuthenticatedUser> {
  const { token } = await app.get(AccountFactory).createAccount({ ...options, hasAiConsent: true });
  const user = await app.get(SessionsService).authenticate(token);
  if (!user) {
    throw new Error(`The new session of ${options.email} did not authenticate.`);
  }
  return user;
}

export async function seedHousehold(app: INestApplicationContext): Promise<SeededHousehold> {
  const owner = await createUser(app, {
    email: OWNER_EMAIL,
    displayName: 'Maya',
    householdName: 'The Okafors',
    subscriptionStatus: 'active',
  });
  const member = await createUser(app, { email: MEMBER_EMAIL, displayName: 'Jordan', householdId: owner.householdId });

  const people = [
    { displayLabel: 'Robin', allergies: ['peanuts'], diets: [], dislikes: [] },
    { displayLabel: 'Jordan', allergies: [], diets: [], dislikes: ['olives'] },
  ];
  for (const person of people) {
    await app.get(PeopleService).createPerson(owner.householdId, person);
  }
  return { owner, member };
}
