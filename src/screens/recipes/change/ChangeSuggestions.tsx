import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { SectionTitle } from '../../../components/SectionTitle';
import type { RecipeDto } from '../../../services/generated';
import { getSuggestionGroups, type ChangeSuggestion } from './suggestionGroups';

interface ChangeSuggestionsProps {
  recipe: RecipeDto;
  request: string;
  isDisabled: boolean;
  onChoose: (suggestion: ChangeSuggestion) => void;
}

export function ChangeSuggestions({ recipe, request, isDisabled, onChoose }: ChangeSuggestionsProps) {
  return getSuggestionGroups(recipe, request).map(({ title, suggestions }) => (
    <View key={title}>
      <SectionTitle title={title} />
      <View className="flex-row flex-wrap gap-2">
        {suggestions.map(suggestion => (
          <Chip
            key={suggestion.label}
            label={suggestion.label}
            isDisabled={isDisabled}
            onPress={() => onChoose(suggestion)}
          />
        ))}
      </View>
    </View>
  ));
}
