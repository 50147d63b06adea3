import { useMemo } from 'react';
import { ScrollView } from 'react-native';
import { Chip } from '../../components/Chip';
import { Illustration } from '../../components/illustrations/Illustration';
import { useFoodIndex } from '../../hooks/foods/useFoodIndex';
import { usePastItems } from '../../hooks/lists/usePastItems';
import { createSuggestionCandidates, findSuggestions, type Suggestion } from '../../utils/suggestions';
import { capitalize } from '../../utils/text';

interface SuggestionChipsProps {
  text: string;
  onSelect: (suggestion: Suggestion) => void;
}

export function SuggestionChips({ text, onSelect }: SuggestionChipsProps) {
  const pastItems = usePastItems();
  const foods = useFoodIndex()?.foods;
  const hasText = text !== '';
  // Built at the first keystroke, so that opening a list does not pay for it.
  const candidates = useMemo(
    () => (hasText ? createSuggestionCandidates(pastItems, foods ?? []) : []),
    [hasText, pastItems, foods],
  );
  const suggestions = findSuggestions(candidates, text);
  if (suggestions.length === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      className="-mx-4 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {suggestions.map(suggestion => (
        <Chip
          key={suggestion.name}
          label={capitalize(suggestion.name)}
          accessibleName={`Suggestion: ${suggestion.name}`}
          leading={<Illustration name={suggestion.illustration ?? 'basket'} size={20} />}
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </ScrollView>
  );
}
