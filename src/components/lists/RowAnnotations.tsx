import clsx from 'clsx';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { Badge, type BadgeProps } from '../Badge';

interface RowAnnotationsProps {
  note: string | null;
  source: string;
  badges: BadgeProps[];
  isLarge?: boolean;
}

/** The lines beneath a row's product: its note, its badges and where it came from. */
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
      {(badges.length > 0 || source !== '') && (
        <View className={clsx('flex-row flex-wrap items-center gap-x-1.5 gap-y-1', badges.length > 0 && 'mt-1')}>
          {badges.map(badge => (
            <Badge key={badge.label} {...badge} />
          ))}
          {source ? (
            <AppText
              variant={isLarge ? 'caption' : 'footnote'}
              color="textSecondary"
              numberOfLines={2}
              className="shrink"
            >
              {source}
            </AppText>
          ) : null}
        </View>
      )}
    </>
  );
}
