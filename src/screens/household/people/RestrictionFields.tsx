import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { Illustration } from '../../../components/illustrations/Illustration';
import { SectionTitle } from '../../../components/SectionTitle';
import { EntryField } from './EntryField';
import type { PersonDraft } from './personDraft';
import {
  addAllergies,
  addDislikes,
  ALLERGEN_ILLUSTRATIONS,
  ALLERGENS,
  DIET_NAMES,
  DIETS,
  getAllergyName,
  toggleValue,
} from './restrictions';

interface RestrictionFieldsProps {
  draft: PersonDraft;
  onChange: (changes: Partial<PersonDraft>) => void;
}

export function RestrictionFields({ draft, onChange }: RestrictionFieldsProps) {
  const { allergies, allergyText, diets, dislikes, dislikeText } = draft;
  const toggleAllergy = (allergy: string) => onChange({ allergies: toggleValue(allergies, allergy) });
  return (
    <>
      <SectionTitle title="Allergies" />
      <View className="mb-4 flex-row flex-wrap gap-2">
        {ALLERGENS.map(allergen => (
          <Chip
            key={allergen}
            label={getAllergyName(allergen)}
            leading={<Illustration name={ALLERGEN_ILLUSTRATIONS[allergen]} size={16} />}
            isSelected={allergies.includes(allergen)}
            onPress={() => toggleAllergy(allergen)}
          />
        ))}
      </View>
      <EntryField
        label="Other allergies"
        placeholder="Type a food"
        entries={allergies.filter(allergy => !ALLERGENS.some(allergen => allergen === allergy))}
        text={allergyText}
        onChangeText={text => onChange({ allergyText: text })}
        onAdd={() => onChange({ allergies: addAllergies(allergies, allergyText), allergyText: '' })}
        onRemove={toggleAllergy}
      />

      <SectionTitle title="Diets" />
      <View className="flex-row flex-wrap gap-2">
        {DIETS.map(diet => (
          <Chip
            key={diet}
            label={DIET_NAMES[diet]}
            isSelected={diets.includes(diet)}
            onPress={() => onChange({ diets: toggleValue(diets, diet) })}
          />
        ))}
      </View>

      <SectionTitle title="Dislikes" />
      <EntryField
        label="Foods to leave out"
        placeholder="Type a food"
        entries={dislikes}
        text={dislikeText}
        onChangeText={text => onChange({ dislikeText: text })}
        onAdd={() => onChange({ dislikes: addDislikes(dislikes, dislikeText), dislikeText: '' })}
        onRemove={dislike => onChange({ dislikes: toggleValue(dislikes, dislike) })}
      />
    </>
  );
}
