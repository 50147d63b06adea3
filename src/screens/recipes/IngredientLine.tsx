import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { AllergenMarks } from '../../components/products/AllergenMarks';
import type { ConflictDto } from '../../services/generated';

const AMOUNT_COLUMN_WIDTH = 72;
const MAX_COLUMN_SCALE = 1.5;

interface IngredientLineProps {
  amount: string;
  name: string;
  conflicts: ConflictDto[];
}

export function IngredientLine({ amount, name, conflicts }: IngredientLineProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-1 flex-row gap-2.5 py-3.5">
      <AppText variant="bodyStrong" style={{ width: AMOUNT_COLUMN_WIDTH * Math.min(fontScale, MAX_COLUMN_SCALE) }}>
        {amount}
      </AppText>
      <View className="flex-1 gap-1">
        <AppText>{name}</AppText>
        <AllergenMarks product={null} itemConflicts={conflicts} />
      </View>
    </View>
  );
}
