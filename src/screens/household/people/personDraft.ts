import type { PersonDto, SavePersonDto } from '../../../services/generated';
import { addAllergies, addDislikes } from './restrictions';

export interface PersonDraft extends SavePersonDto {
  allergyText: string;
  dislikeText: string;
}

export function createDraft(person: PersonDto | undefined): PersonDraft {
  const { displayLabel = '', allergies = [], diets = [], dislikes = [] } = person ?? {};
  return { displayLabel, allergies, diets, dislikes, allergyText: '', dislikeText: '' };
}

/** Includes text that is still in a field, so a typed allergy is saved without a tap on Add. */
export function toPersonDetails(draft: PersonDraft): SavePersonDto {
  return {
    displayLabel: draft.displayLabel.trim(),
    allergies: addAllergies(draft.allergies, draft.allergyText),
    diets: draft.diets,
    dislikes: addDislikes(draft.dislikes, draft.dislikeText),
  };
}
