import { View } from 'react-native';
import { TextField } from '../../../components/TextField';
import { MAX_NOTE_LENGTH, MAX_RECIPE_NAME_LENGTH, MAX_UNIT_LENGTH } from '../../../utils/limits';
import {
  createIngredientField,
  getQuantityText,
  isBlankIngredient,
  setQuantityText,
  toIngredient,
  type IngredientField,
} from '../../../utils/recipes/recipeForm';
import { formatIngredientAmount, formatIngredientName } from '../../../utils/recipes/recipeText';
import { type IngredientErrors, type RecipeFormErrors } from '../../../utils/recipes/validateRecipeForm';
import { IngredientLine } from '../IngredientLine';
import { EditableList, type FieldsUpdater } from './EditableList';

interface IngredientInputsProps {
  field: IngredientField;
  servings: number | null;
  errors: IngredientErrors | undefined;
  onChange: (field: IngredientField) => void;
}

function IngredientInputs({ field, servings, errors, onChange }: IngredientInputsProps) {
  return (
    <>
      <TextField
        label="Ingredient"
        placeholder="basmati rice"
        autoFocus={isBlankIngredient(field)}
        autoCapitalize="none"
        maxLength={MAX_RECIPE_NAME_LENGTH}
        value={field.name}
        error={errors?.name}
        onChangeText={name => onChange({ ...field, name, conflicts: [] })}
      />
      <View className="flex-row gap-2.5">
        <TextField
          className="flex-1"
          label="Amount"
          placeholder="200"
          keyboardType="numbers-and-punctuation"
          value={getQuantityText(field, servings)}
          error={errors?.quantity}
          onChangeText={text => onChange(setQuantityText(field, text, servings))}
        />
        <TextField
          className="flex-1"
          label="Unit"
          placeholder="g, cup, tbsp"
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={MAX_UNIT_LENGTH}
          value={field.unit}
          onChangeText={unit => onChange({ ...field, unit })}
        />
      </View>
      <TextField
        label="Note"
        placeholder="Optional, like “finely chopped”"
        autoCapitalize="none"
        maxLength={MAX_NOTE_LENGTH}
        value={field.note}
        onChangeText={note => onChange({ ...field, note })}
      />
    </>
  );
}

function IngredientSummary({ field, servings }: { field: IngredientField; servings: number | null }) {
  const ingredient = toIngredient(field, servings);
  const amount =
    ingredient.quantity === null ? `${field.quantityText} ${field.unit}` : formatIngredientAmount(ingredient);
  return <IngredientLine amount={amount} name={formatIngredientName(ingredient)} conflicts={field.conflicts} />;
}

interface IngredientsEditorProps {
  fields: IngredientField[];
  servings: number | null;
  errors: RecipeFormErrors;
  onChange: FieldsUpdater<IngredientField>;
}

export function IngredientsEditor({ fields, servings, errors, onChange }: IngredientsEditorProps) {
  return (
    <EditableList
      title="Ingredients"
      addLabel="Add ingredient"
      fields={fields}
      onChange={onChange}
      createField={() => createIngredientField(servings)}
      isBlank={isBlankIngredient}
      hasError={field => errors.byIngredientKey[field.key] !== undefined}
      error={errors.ingredients}
      getLabel={field =>
        `${getQuantityText(field, servings)} ${field.unit} ${field.name}`.replace(/ +/g, ' ').trim() || 'ingredient'
      }
      renderSummary={field => <IngredientSummary field={field} servings={servings} />}
      renderInputs={(field, _, onChangeField) => (
        <IngredientInputs
          field={field}
          servings={servings}
          errors={errors.byIngredientKey[field.key]}
          onChange={onChangeField}
        />
      )}
    />
  );
}
