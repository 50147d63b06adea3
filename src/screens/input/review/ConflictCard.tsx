import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ProductThumbnail } from '../../../components/products/ProductThumbnail';
import type { ParsedIngredientDto } from '../../../services/generated';
import { describeConflicts } from '../../../utils/conflicts';
import { capitalize } from '../../../utils/text';

interface ConflictCardProps {
  ingredient: ParsedIngredientDto;
  onAnswer: (isKept: boolean) => void;
}

export function ConflictCard({ ingredient: { name, illustration, aisle, conflicts }, onAnswer }: ConflictCardProps) {
  return (
    <View className="mt-2 gap-3 rounded-card bg-dangerMuted p-4">
      <View className="flex-row items-center gap-3">
        <ProductThumbnail illustration={illustration} aisle={aisle} isOnTint />
        <View className="flex-1">
          <AppText variant="item">{capitalize(name)}</AppText>
          <AppText variant="captionStrong" color="danger">
            {describeConflicts(conflicts)} Keep anyway?
          </AppText>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Keep anyway"
          accessibleName={`Keep anyway: ${name}`}
          variant="secondary"
          isCompact
          onPress={() => onAnswer(true)}
          className="grow"
        />
        <Button
          label="Leave it out"
          accessibleName={`Leave it out: ${name}`}
          variant="inverse"
          isCompact
          onPress={() => onAnswer(false)}
          className="grow"
        />
      </View>
    </View>
  );
}
