import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/Button';
import { FormScrollView, Screen, ScreenFooter } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { TextField } from '../../../components/TextField';
import { useConsentGate } from '../../../hooks/recipes/useConsentGate';
import { useChangeRecipe } from '../../../hooks/recipes/useRecipeDrafts';
import { useRecipe } from '../../../hooks/recipes/useRecipes';
import type { ScreenProps } from '../../../navigation/types';
import { getErrorCode, getErrorMessage } from '../../../services/apiErrors';
import type { RecipeDto } from '../../../services/generated';
import { MAX_CHANGE_REQUEST_LENGTH } from '../../../utils/limits';
import { MissingRecipe } from '../MissingRecipe';
import { ChangeFailure } from './ChangeFailure';
import { ChangeSuggestions } from './ChangeSuggestions';

function describeFailure(error: unknown): string {
  return getErrorCode(error) === 'recipeNotChanged'
    ? 'It may already be that way, or we didn’t follow the request.'
    : getErrorMessage(error);
}

export function RecipeChangeScreen({ navigation, route }: ScreenProps<'RecipeChange'>) {
  const recipe = useRecipe(route.params.recipeId);
  const [request, setRequest] = useState('');
  const change = useChangeRecipe();
  const { runWithConsent, isConsentDeclined } = useConsentGate();

  function previewChange(original: RecipeDto, changeRequest: string) {
    Keyboard.dismiss();
    return runWithConsent(() =>
      change.mutate(
        { recipe: original, request: changeRequest },
        { onSuccess: changed => navigation.navigate('RecipeChangePreview', { original, changed, changeRequest }) },
      ),
    );
  }

  function changeRequestText(text: string) {
    change.reset();
    setRequest(text);
  }

  if (!recipe) return <MissingRecipe />;
  const isBlank = request.trim() === '';
  const submitRequest = () => !isBlank && previewChange(recipe, request.trim());
  return (
    <Screen>
      <ScreenHeader title="Ask for a change" subtitle={recipe.name} isModal />
      <FormScrollView>
        <TextField
          label="What should change?"
          placeholder="Swap the rice for couscous"
          returnKeyType="go"
          maxLength={MAX_CHANGE_REQUEST_LENGTH}
          readOnly={change.isPending}
          value={request}
          onChangeText={changeRequestText}
          onSubmitEditing={submitRequest}
        />
        <ChangeSuggestions
          recipe={recipe}
          request={request}
          isDisabled={change.isPending}
          onChoose={suggestion => {
            changeRequestText(suggestion.request);
            if (!suggestion.request.endsWith(' ')) void previewChange(recipe, suggestion.request);
          }}
        />
      </FormScrollView>
      <ScreenFooter>
        {isConsentDeclined && (
          <ChangeFailure reason="Changes need AI turned on. You can still edit the recipe yourself." />
        )}
        {change.isError && <ChangeFailure reason={describeFailure(change.error)} />}
        <Button
          label="Preview the change"
          icon={Sparkles}
          isDisabled={isBlank}
          isLoading={change.isPending}
          onPress={submitRequest}
        />
      </ScreenFooter>
    </Screen>
  );
}
