import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { TextField } from '../../../components/TextField';
import { MAX_STEP_LENGTH } from '../../../utils/limits';
import { createStepField, type StepField } from '../../../utils/recipes/recipeForm';
import { StepNumber } from '../StepNumber';
import { EditableList, type FieldsUpdater } from './EditableList';

const STEP_INPUT_STYLE = { minHeight: 120 };

export function StepsEditor({ fields, onChange }: { fields: StepField[]; onChange: FieldsUpdater<StepField> }) {
  return (
    <EditableList
      title="Steps"
      addLabel="Add step"
      fields={fields}
      onChange={onChange}
      createField={() => createStepField()}
      isBlank={field => field.text.trim() === ''}
      getLabel={(_, index) => `step ${index + 1}`}
      renderSummary={(field, index) => (
        <View className="flex-1 flex-row gap-3 py-3.5">
          <StepNumber index={index} />
          <AppText className="flex-1 pt-1">{field.text}</AppText>
        </View>
      )}
      renderInputs={(field, index, onChangeField) => (
        <TextField
          label={`Step ${index + 1}`}
          multiline
          autoFocus
          maxLength={MAX_STEP_LENGTH}
          style={STEP_INPUT_STYLE}
          value={field.text}
          onChangeText={text => onChangeField({ ...field, text })}
        />
      )}
    />
  );
}
