import { View } from 'react-native';
import { AppText } from '../AppText';
import { Badge, type BadgeProps } from '../Badge';

interface RowAnnotationsProps {
  note: string | null;
  source: string;
  badges: BadgeProps[];
  isLarge?: boolean;
}

/** The lines beneath a row's product: its note, where it came from, and its badges. */
export function RowAnnotations({ note, source, badges, isLarge = false }: RowAnnotationsProps) {
  return (
    <>
      {note ? (
        <AppText
          variant={isLarge ? 'bodyStrong' : 'captionStrong'}
          color="info"
          numberOfLines={isLarge ? undefined : 2}
        >
          {note}
        </AppText>
      ) : null}
      {source ? (
        <AppText variant={isLarge ? 'caption' : 'footnote'} color="textSecondary" numberOfLines={2}>
          {source}
        </AppText>
      ) : null}
      {badges.length > 0 && (
        <View className="mt-1 flex-row flex-wrap gap-1">
          {badges.map(badge => (
            <Badge key={badge.label} {...badge} />
          ))}
        </View>
      )}
    </>
  );
}
