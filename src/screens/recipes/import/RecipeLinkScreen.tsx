import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Link from 'lucide-react-native/icons/link';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { FormScrollView, Screen, ScreenFooter } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { TextField } from '../../../components/TextField';
import { usePlatform } from '../../../contexts/PlatformContext';
import { useImportOnMount } from '../../../hooks/recipes/useImportOnMount';
import { getImportErrorMessage, useReadRecipePage } from '../../../hooks/recipes/useRecipeDrafts';
import type { ScreenProps } from '../../../navigation/types';
import { getErrorCode } from '../../../services/apiErrors';
import { findPageUrl, getHostName } from '../../../utils/recipes/recipeLinks';
import { ImportProgress } from './ImportProgress';

export function RecipeLinkScreen({ navigation, route }: ScreenProps<'RecipeLink'>) {
  const { url: initialUrl, isShared = false } = route.params ?? {};
  const { clipboard } = usePlatform();
  const [text, setText] = useState(initialUrl ?? '');
  const [fieldError, setFieldError] = useState<string | null>(null);
  const reading = useReadRecipePage();
  const isBlank = text.trim() === '';

  function changeText(newText: string) {
    reading.reset();
    setFieldError(null);
    setText(newText);
  }

  function readPage(sourceUrl: string) {
    changeText(sourceUrl);
    const sourceType = isShared ? 'share' : 'link';
    reading.mutate(sourceUrl, {
      onSuccess: draft => navigation.replace('RecipeReview', { draft, sourceType, sourceUrl }),
    });
  }

  function submitText() {
    const url = findPageUrl(text);
    if (url) readPage(url);
    else setFieldError('Enter a web address, like example.com/pancakes.');
  }

  async function pasteLink() {
    const url = findPageUrl(await clipboard.readText());
    if (url) readPage(url);
    else setFieldError('There’s no link on your clipboard. Copy the page’s address first.');
  }

  useImportOnMount(initialUrl, readPage);

  return (
    <Screen>
      <ScreenHeader title={isShared ? 'Shared link' : 'Paste link'} isModal />
      <FormScrollView>
        <TextField
          label="Recipe link"
          placeholder="https://"
          icon={Link}
          keyboardType="url"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          readOnly={reading.isPending}
          value={text}
          error={fieldError}
          onChangeText={changeText}
          onSubmitEditing={submitText}
        />
        {reading.isIdle && (
          <EmptyState
            illustration="link"
            title="Just the recipe"
            message="Copy a page’s address, and we’ll pick out the ingredients and steps."
          />
        )}
        {reading.isPending && <ImportProgress message={`Reading ${getHostName(reading.variables)}…`} />}
        {reading.isError && (
          <EmptyState
            illustration="magnifying-glass-tilted-left"
            tone="warning"
            title={getErrorCode(reading.error) === 'noRecipeFound' ? 'No recipe found' : 'Couldn’t read that page'}
            message={getImportErrorMessage(reading.error)}
          >
            <Button label="Try again" variant="secondary" isCompact onPress={submitText} />
          </EmptyState>
        )}
      </FormScrollView>
      <ScreenFooter>
        {isBlank && <Button label="Paste from clipboard" icon={ClipboardPaste} onPress={pasteLink} />}
        {!isBlank && !reading.isError && (
          <Button label="Get the recipe" isLoading={reading.isPending} onPress={submitText} />
        )}
        {reading.isError && (
          <Button
            label="Paste the text instead"
            icon={ClipboardPaste}
            onPress={() => navigation.replace('DescribeRecipe', { sourceUrl: reading.variables })}
          />
        )}
      </ScreenFooter>
    </Screen>
  );
}
