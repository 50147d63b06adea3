import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { ListGate } from '../../components/lists/ListGate';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonRows } from '../../components/Skeleton';
import { useCartPreparation } from '../../hooks/cart/useCartPreparation';
import type { ScreenProps } from '../../navigation/types';
import type { BranchDto, CartProfileDto } from '../../services/generated';
import type { ListView } from '../../sync/types';
import { formatBranchName } from '../../utils/branches';
import { CartUnavailable } from './CartUnavailable';
import { FillSession } from './FillSession';
import { MatchReview } from './MatchReview';

interface TargetProps {
  list: ListView;
  branch: BranchDto;
}

function ReviewThenFill(props: TargetProps & { profile: CartProfileDto; lowConfidenceRowIds: string[] }) {
  const { list, branch, profile, lowConfidenceRowIds } = props;
  // Copied once, so that a refetch cannot return a running fill to the review.
  const [reviewRowIds, setReviewRowIds] = useState(lowConfidenceRowIds);
  return reviewRowIds.length > 0 ? (
    <MatchReview list={list} branch={branch} rowIds={reviewRowIds} onContinue={() => setReviewRowIds([])} />
  ) : (
    <FillSession list={list} branch={branch} profile={profile} />
  );
}

function CartFillContent({ list, branch }: TargetProps) {
  const { data, error, isFetching, refetch } = useCartPreparation(list.id, branch);
  if (!data) {
    return (
      <ScreenScrollView>
        {isFetching ? <SkeletonRows /> : <ErrorState title="Couldn’t start the fill" error={error} onRetry={refetch} />}
      </ScreenScrollView>
    );
  }
  const { profile, lowConfidenceRowIds } = data;
  if (!profile) return <CartUnavailable listId={list.id} branch={branch} />;
  return <ReviewThenFill list={list} branch={branch} profile={profile} lowConfidenceRowIds={lowConfidenceRowIds} />;
}

function CartFillFrame({ list, branchId }: { list: ListView; branchId: string }) {
  const navigation = useNavigation();
  // Kept from the first render: another member's change of stores must not interrupt a fill.
  const [branch] = useState(() => list.branches.find(({ id }) => id === branchId));
  return (
    <Screen>
      <ScreenHeader title="Fill cart" subtitle={branch && formatBranchName(branch)} />
      <View className="flex-1">
        {branch ? (
          <CartFillContent list={list} branch={branch} />
        ) : (
          <ScreenScrollView>
            <EmptyState
              illustration="convenience-store"
              tone="neutral"
              title="This list’s stores have changed"
              message="Go back and choose one of its stores."
            >
              <Button label="Back to Compare" onPress={navigation.goBack} />
            </EmptyState>
          </ScreenScrollView>
        )}
      </View>
    </Screen>
  );
}

export function CartFillScreen({ route }: ScreenProps<'CartFill'>) {
  const { listId, branchId } = route.params;
  return <ListGate listId={listId}>{list => <CartFillFrame list={list} branchId={branchId} />}</ListGate>;
}
