import { ScrollView, View } from 'react-native';
import { formatUnit } from '../utils/amounts';
import { MAX_QUANTITY } from '../utils/limits';
import { parseQuantityField } from '../utils/quantities';
import { Chip } from './Chip';
import { TextField } from './TextField';

const COMMON_UNITS = [null, 'g', 'kg', 'ml', 'l', 'pack', 'can', 'bottle', 'bunch', 'lb', 'oz'];

interface OptionalAmount {
  quantity: number | null;
  unit: string | null;
}

export interface AmountFieldValues {
  quantityText: string;
  unit: string | null;
  /** The item's own unit stays among the choices. */
  initialUnit: string | null;
}

export function toAmountFields({ quantity, unit }: OptionalAmount): AmountFieldValues {
  return { quantityText: quantity === null ? '' : String(Number(quantity.toFixed(3))), unit, initialUnit: unit };
}

/** Returns undefined while the quantity is invalid. */
export function readAmountFields({ quantityText, unit }: AmountFieldValues): OptionalAmount | undefined {
  const quantity = parseQuantityField(quantityText);
  if (quantity === undefined || (quantity ?? 0) > MAX_QUANTITY) return undefined;
  return { quantity, unit: quantity === null ? null : unit };
}

interface AmountFieldsProps {
  fields: AmountFieldValues;
  onChange: (fields: AmountFieldValues) => void;
}

export function AmountFields({ fields, onChange }: AmountFieldsProps) {
  return (
    <View className="gap-2">
      <TextField
        label="Amount"
        value={fields.quantityText}
        onChangeText={quantityText => onChange({ ...fields, quantityText })}
        inputMode="decimal"
        placeholder="Any"
        selectTextOnFocus
        error={readAmountFields(fields) ? null : 'Enter a number above 0, such as 2 or 1.5.'}
      />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        className="-mx-4"
        contentContainerClassName="gap-2 px-4"
      >
        {[...new Set([fields.initialUnit, ...COMMON_UNITS])].map(unit => (
          <Chip
            key={unit}
            label={formatUnit({ quantity: 1, unit }) || 'each'}
            isSelected={unit === fields.unit}
            onPress={() => onChange({ ...fields, unit })}
          />
        ))}
      </ScrollView>
    </View>
  );
}
