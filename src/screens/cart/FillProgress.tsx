import { View } from 'react-native';
import type { FillState } from '../../cart/types';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FontScaleLimit } from '../../components/FontScaleLimit';
import { ProgressBar } from '../../components/ProgressBar';
import { ScreenFooter, ScreenScrollView } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import type { CartProfileDto } from '../../services/generated';
import { CartRowList } from './CartRowList';
import { toProgressRows } from './cartRows';
import { SiteAddress } from './SiteAddress';

interface FillProgressProps {
  state: FillState;
  profile: CartProfileDto;
  chainName: string;
  onCancel: () => void;
}

export function FillProgress({ state: { step, run, lineStatuses }, profile, chainName, onCancel }: FillProgressProps) {
  const lineCount = run?.lines.length ?? 0;
  const completedCount = Object.values(lineStatuses).filter(status => !['waiting', 'adding'].includes(status)).length;
  const activeTitle = step.name === 'verifying' ? 'Checking the total…' : 'Filling your cart…';
  return (
    <>
      <FontScaleLimit>
        <View className="gap-2 px-6 pb-2 pt-1">
          <View className="flex-row items-baseline justify-between gap-3">
            <AppText variant="heading" role="heading" aria-live="polite" className="shrink">
              {step.name === 'connecting' ? `Opening ${chainName}…` : activeTitle}
            </AppText>
            {run && <AppText color="textSecondary">{`${completedCount} of ${lineCount}`}</AppText>}
          </View>
          <ProgressBar label="Items done" completedCount={completedCount} totalCount={lineCount} />
          <SiteAddress url={profile.cartUrl} />
        </View>
      </FontScaleLimit>
      {run ? (
        <CartRowList sections={[{ title: 'Your items', rows: toProgressRows(run.lines, lineStatuses) }]} />
      ) : (
        <ScreenScrollView>
          <SkeletonRows />
        </ScreenScrollView>
      )}
      <ScreenFooter>
        <AppText variant="footnote" color="textSecondary" className="text-center">
          Keep Punnet open. We never check out for you.
        </AppText>
        <Button label="Cancel" variant="secondary" onPress={onCancel} />
      </ScreenFooter>
    </>
  );
}
