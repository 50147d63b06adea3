import clsx from 'clsx';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { AllergenMarks } from '../../components/products/AllergenMarks';
import { useIsLargeText } from '../../hooks/useWindowSize';
import type { ConflictDto } from '../../services/generated';

const AMOUNT_COLUMN_WIDTH = 72;

interface IngredientLineProps {
  amount: string;
  name: string;
  conflicts: ConflictDto[];
}

export function IngredientLine({ amount, name, conflicts }: IngredientLineProps) {
  const { fontScale } = useWindowDimensions();
  const isStacked = useIsLargeText();
  return (
    <View className={clsx('flex-1 py-3.5', !isStacked && 'flex-row gap-2.5')}>
      <AppText variant="bodyStrong" style={!isStacked && { width: AMOUNT_COLUMN_WIDTH * fontScale }}>
        {amount}
      </AppText>
      <View className={clsx('gap-1', !isStacked && 'flex-1')}>
        <AppText>{name}</AppText>
        <AllergenMarks product={null} itemConflicts={conflicts} />
      </View>
    </View>
  );
}
