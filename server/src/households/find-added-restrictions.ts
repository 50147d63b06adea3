import type { PersonDto } from './dto/person.dto';

const RESTRICTION_FIELDS = ['allergies', 'diets', 'dislikes'] as const;

/** Returns each value that one of `people` has under a field where the same person in `previousPeople` lacks it. */
export function findAddedRestrictions(previousPeople: PersonDto[], people: PersonDto[]): string[] {
  return people.flatMap(person => {
    const previousPerson = previousPeople.find(({ id }) => id === person.id);
    return RESTRICTION_FIELDS.flatMap(field => person[field].filter(value => !previousPerson?.[field].includes(value)));
  });
}
