import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { FormScrollView, Screen, ScreenFooter } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { TextField } from '../../../components/TextField';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { getErrorMessage } from '../../../services/apiErrors';
import type { RecipeContentDto } from '../../../services/generated';
import { MAX_RECIPE_NAME_LENGTH } from '../../../utils/limits';
import { createRecipeForm, toRecipeContent, type RecipeFormSource } from '../../../utils/recipes/recipeForm';
import { getFirstError, validateRecipeForm } from '../../../utils/recipes/validateRecipeForm';
import { IngredientsEditor } from './IngredientsEditor';
import { ServingsEditor } from './ServingsEditor';
import { StepsEditor } from './StepsEditor';

interface RecipeEditorProps {
  title: string;
  source: RecipeFormSource;
  /** True when `source` itself is not saved yet, so leaving loses it even without an edit. */
  isImported?: boolean;
  isSaving: boolean;
  saveError: unknown;
  /** Call `allowLeaving` before navigating away after a successful save. */
  onSave: (content: RecipeContentDto, allowLeaving: () => void) => void;
  /** Shown above the fields. */
  children?: ReactNode;
}

export function RecipeEditor({
  title,
  source,
  isImported = false,
  isSaving,
  saveError,
  onSave,
  children,
}: RecipeEditorProps) {
  const [initialForm] = useState(() => createRecipeForm(source));
  const [form, setForm] = useState(initialForm);
  const [hasTriedSaving, setHasTriedSaving] = useState(false);
  const isEdited = JSON.stringify(toRecipeContent(form)) !== JSON.stringify(toRecipeContent(initialForm));
  const allowLeaving = useDiscardGuard(isImported || isEdited, isImported ? { title: 'Discard this recipe?' } : {});

  const errors = validateRecipeForm(form);
  const shownErrors = hasTriedSaving ? errors : { byIngredientKey: {} };
  const footerMessage = getFirstError(shownErrors) ?? (saveError ? getErrorMessage(saveError) : null);

  function saveRecipe() {
    setHasTriedSaving(true);
    if (!getFirstError(errors)) onSave(toRecipeContent(form), allowLeaving);
  }

  return (
    <Screen>
      <ScreenHeader title={title} isModal />
      <FormScrollView>
        {children}
        <TextField
          label="Name"
          placeholder="Sunday roast chicken"
          value={form.name}
          onChangeText={name => setForm({ ...form, name })}
          maxLength={MAX_RECIPE_NAME_LENGTH}
          error={shownErrors.name}
        />
        <ServingsEditor form={form} onChange={setForm} error={shownErrors.servings} />
        <IngredientsEditor
          fields={form.ingredients}
          servings={form.servings}
          errors={shownErrors}
          onChange={update => setForm(current => ({ ...current, ingredients: update(current.ingredients) }))}
        />
        <StepsEditor
          fields={form.steps}
          onChange={update => setForm(current => ({ ...current, steps: update(current.steps) }))}
        />
      </FormScrollView>
      <ScreenFooter>
        {footerMessage ? <Banner tone="danger" icon={CircleAlert} message={footerMessage} /> : null}
        <Button label="Save recipe" isLoading={isSaving} onPress={saveRecipe} />
      </ScreenFooter>
    </Screen>
  );
}
