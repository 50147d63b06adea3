import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Aisle } from '../../services/generated';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ProductThumbnail } from '../products/ProductThumbnail';

interface ConflictCardProps {
  item: { name: string; illustration: string | null; aisle: Aisle };
  title: ReactNode;
  reason: string;
  /** Omitted on a read-only list. */
  onAnswer?: (isKept: boolean) => void;
}

/** Asks whether to keep an item that the household avoids. */
export function ConflictCard({ item: { name, illustration, aisle }, title, reason, onAnswer }: ConflictCardProps) {
  return (
    <View className="mb-2 gap-3 rounded-card bg-dangerMuted p-3.5">
      <View className="flex-row items-center gap-3">
        <ProductThumbnail illustration={illustration} aisle={aisle} isOnTint />
        <View className="flex-1">
          {title}
          <AppText variant="captionStrong" color="danger">
            {onAnswer ? `${reason} Keep anyway?` : reason}
          </AppText>
        </View>
      </View>
      {onAnswer && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Keep anyway"
            accessibleName={`Keep anyway: ${name}`}
            variant="secondary"
            isCompact
            className="grow"
            onPress={() => onAnswer(true)}
          />
          <Button
            label="Leave it out"
            accessibleName={`Leave it out: ${name}`}
            variant="inverse"
            isCompact
            className="grow"
            onPress={() => onAnswer(false)}
          />
        </View>
      )}
    </View>
  );
}
