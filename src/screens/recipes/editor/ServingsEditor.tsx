import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { RowCard } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { ServingsStepper } from '../../../components/ServingsStepper';
import { TextField } from '../../../components/TextField';
import { Toggle } from '../../../components/Toggle';
import { MAX_SERVINGS } from '../../../utils/limits';
import { correctServings, type RecipeForm } from '../../../utils/recipes/recipeForm';

interface ServingsEditorProps {
  form: RecipeForm;
  onChange: (form: RecipeForm) => void;
  error: string | undefined;
}

export function ServingsEditor({ form, onChange, error }: ServingsEditorProps) {
  const [isYieldMissing] = useState(form.servings === null);
  // In a blank recipe the servings describe the amounts that are being typed.
  const [isRescaling, setIsRescaling] = useState(form.ingredients.length > 0);

  if (isYieldMissing || form.servings === null) {
    return (
      <TextField
        className="mt-4"
        label="How many does it serve?"
        hint="The recipe didn’t say. We need it to scale the amounts."
        error={error}
        keyboardType="number-pad"
        maxLength={String(MAX_SERVINGS).length}
        value={String(form.servings ?? '')}
        onChangeText={text => onChange(correctServings(form, Number(text.replace(/\D/g, '')) || null))}
      />
    );
  }
  return (
    <RowCard className="mt-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 py-2 pl-4 pr-3">
        <AppText variant="item">Servings</AppText>
        <ServingsStepper
          servings={form.servings}
          onChange={servings => onChange(isRescaling ? { ...form, servings } : correctServings(form, servings))}
        />
      </View>
      <Row
        title="Rescale amounts"
        subtitle={isRescaling ? 'Amounts follow the servings' : 'Amounts stay as they are'}
        trailing={<Toggle label="Rescale amounts" isOn={isRescaling} onChange={setIsRescaling} />}
      />
    </RowCard>
  );
}
