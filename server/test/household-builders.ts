import type { PersonDto, SavePersonDto } from '../src/households/dto/person.dto';
import type { TestUser } from './test-server';

export function buildPerson(overrides: Partial<SavePersonDto> = {}): SavePersonDto {
  return { displayLabel: 'Robin', allergies: [], diets: [], dislikes: [], ...overrides };
}

export async function createInviteToken(owner: TestUser): Promise<string> {
  const { body } = await owner.api.post('/invites').expect(201);
  return body.url.split('/').at(-1);
}

export async function createPerson(owner: TestUser, overrides?: Partial<SavePersonDto>): Promise<PersonDto> {
  return (await owner.api.post('/people').send(buildPerson(overrides)).expect(201)).body;
}

export async function saveStoreSet(user: TestUser, ...branchIds: string[]): Promise<void> {
  await user.api.put('/store-set').send({ branchIds }).expect(200);
}
