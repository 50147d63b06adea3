import type { SavePersonDto } from '../src/households/dto/person.dto';
import type { TestUser } from './test-server';

export function buildPerson(overrides: Partial<SavePersonDto> = {}): SavePersonDto {
  return { displayLabel: 'Robin', allergies: [], diets: [], dislikes: [], ...overrides };
}

export async function createInviteToken(owner: TestUser): Promise<string> {
  const { body } = await owner.api.post('/invites').expect(201);
  return body.url.split('/').at(-1);
}
