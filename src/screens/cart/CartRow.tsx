import Check from 'lucide-react-native/icons/check';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { BadgeProps } from '../../components/Badge';
import { BadgeList } from '../../components/BadgeList';
import { Icon } from '../../components/Icon';
import { ProductPhotoButton } from '../../components/products/ProductPhotoButton';
import type { ProductThumbnailProps } from '../../components/products/ProductThumbnail';
import { SplitRow } from '../../components/SplitRow';
import type { ColorToken } from '../../theme/colors';
import { useThemeColors } from '../../theme/useThemeColors';

type Progress = 'waiting' | 'adding' | 'added';

export interface CartRowProps {
  title: string;
  subtitle: string;
  thumbnail: ProductThumbnailProps;
  badges?: BadgeProps[];
  /** A sentence beneath the badges. */
  explanation?: string;
  amount?: { text: string; color: ColorToken };
  progress?: Progress;
}

const PROGRESS_LABELS: Record<Progress, string> = { waiting: 'Not added yet', adding: 'Adding', added: 'Added' };

/** Joins a final unit to its number, so that the "g" of "500 g" never has a line of its own. */
function preventUnitWrap(text: string): string {
  return text.replace(/(\d) (?=\w{1,2}$)/, '$1\u00a0');
}

function ProgressMark({ progress }: { progress: Progress }) {
  const colors = useThemeColors();
  return (
    <View accessible role="img" aria-label={PROGRESS_LABELS[progress]} className="h-6 w-6 items-center justify-center">
      {progress === 'waiting' && <View className="h-6 w-6 rounded-full border-2 border-dashed border-borderStrong" />}
      {progress === 'adding' && <ActivityIndicator aria-hidden color={colors.primary} />}
      {progress === 'added' && (
        <View className="h-6 w-6 items-center justify-center rounded-full bg-primary">
          <Icon icon={Check} color="onPrimary" size={15} strokeWidth={3} />
        </View>
      )}
    </View>
  );
}

export function CartRow({ title, subtitle, thumbnail, badges = [], explanation, amount, progress }: CartRowProps) {
  return (
    <View role="group" aria-label={title} className="min-h-16 flex-row items-center gap-3 py-2.5 pl-3.5 pr-4">
      <ProductPhotoButton {...thumbnail} />
      <SplitRow
        className="flex-1"
        trailing={
          amount && (
            <AppText variant="item" color={amount.color}>
              {amount.text}
            </AppText>
          )
        }
      >
        <AppText variant="item">{preventUnitWrap(title)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {preventUnitWrap(subtitle)}
        </AppText>
        <BadgeList badges={badges} className="mt-1" />
        {explanation ? (
          <AppText variant="caption" className="mt-1">
            {explanation}
          </AppText>
        ) : null}
      </SplitRow>
      {progress && <ProgressMark progress={progress} />}
    </View>
  );
}
