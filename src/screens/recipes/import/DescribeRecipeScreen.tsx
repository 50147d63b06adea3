import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { FormScrollView, Screen, ScreenFooter } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionTitle } from '../../../components/SectionTitle';
import { TextField } from '../../../components/TextField';
import { showToast } from '../../../components/Toast';
import { usePlatform } from '../../../contexts/PlatformContext';
import { useConsentGate } from '../../../hooks/recipes/useConsentGate';
import { useImportOnMount } from '../../../hooks/recipes/useImportOnMount';
import { useReadRecipeText } from '../../../hooks/recipes/useRecipeDrafts';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../../navigation/types';
import { getErrorMessage } from '../../../services/apiErrors';
import type { RecipeDraftDto } from '../../../services/generated';
import { findSharedUrl } from '../../../utils/recipes/recipeLinks';
import { ConsentNeededBanner } from './ConsentNeededBanner';

const EXAMPLES = ['A quick chicken curry for 3', 'Veggie lasagne', 'Fish tacos for 4', 'Banana bread'];
const INPUT_STYLE = { minHeight: 160, maxHeight: 260 };

export function DescribeRecipeScreen({ navigation, route }: ScreenProps<'DescribeRecipe'>) {
  const { sharedText, initialText = '', sourceUrl } = route.params ?? {};
  const { clipboard } = usePlatform();
  const [text, setText] = useState(sharedText ?? initialText);
  const reading = useReadRecipeText();
  const { runWithConsent, isConsentDeclined } = useConsentGate();
  const isBlank = text.trim() === '';
  const allowLeaving = useDiscardGuard(!isBlank && ![initialText, ...EXAMPLES].includes(text), {
    title: 'Discard this text?',
  });

  function reviewDraft(draft: RecipeDraftDto) {
    allowLeaving();
    const sourceType = sharedText ? 'share' : 'text';
    navigation.replace('RecipeReview', { draft, sourceType: sourceUrl ? 'link' : sourceType, sourceUrl });
  }

  function readText(recipeText: string) {
    const url = sourceUrl ? null : findSharedUrl(recipeText);
    if (!url) return runWithConsent(() => reading.mutate(recipeText, { onSuccess: reviewDraft }));
    allowLeaving();
    return navigation.replace('RecipeLink', { url });
  }

  function changeText(newText: string) {
    reading.reset();
    setText(newText);
  }

  async function pasteText() {
    const pastedText = await clipboard.readText();
    if (pastedText.trim()) changeText(pastedText);
    else showToast('Copy the recipe’s text first.');
  }

  useImportOnMount(sharedText, readText);

  return (
    <Screen>
      <ScreenHeader title={sharedText ? 'Shared recipe' : 'Describe'} isModal />
      <FormScrollView>
        <TextField
          label="A dish, or a recipe’s text"
          placeholder="Name a dish and how many it’s for, or paste a whole recipe."
          multiline
          readOnly={reading.isPending}
          style={INPUT_STYLE}
          value={text}
          onChangeText={changeText}
          error={reading.error && getErrorMessage(reading.error)}
        />
        {isBlank && (
          <>
            <Button
              label="Paste text"
              variant="secondary"
              icon={ClipboardPaste}
              isCompact
              className="mt-3 self-start"
              onPress={pasteText}
            />
            <SectionTitle title="Or try" />
            <View className="flex-row flex-wrap gap-2">
              {EXAMPLES.map(example => (
                <Chip key={example} label={example} onPress={() => changeText(example)} />
              ))}
            </View>
          </>
        )}
      </FormScrollView>
      <ScreenFooter>
        {isConsentDeclined && <ConsentNeededBanner />}
        <Button
          label="Get the recipe"
          icon={Sparkles}
          isDisabled={isBlank}
          isLoading={reading.isPending}
          onPress={() => readText(text)}
        />
      </ScreenFooter>
    </Screen>
  );
}
