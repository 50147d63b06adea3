import { useCallback, useEffect } from 'react';
import { ErrorState } from '../../../components/ErrorState';
import { Screen, ScreenScrollView } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SkeletonRows } from '../../../components/Skeleton';
import { showToast } from '../../../components/Toast';
import { useInvitePreview, useJoinHousehold } from '../../../hooks/household/useInvites';
import { usePeople } from '../../../hooks/household/usePeople';
import type { ScreenProps } from '../../../navigation/types';
import { findRefusal, InviteRefusal } from './InviteRefusal';
import { JoinForm } from './JoinForm';

export function JoinHouseholdScreen({ navigation, route }: ScreenProps<'JoinHousehold'>) {
  const preview = useInvitePreview(route.params.token);
  const join = useJoinHousehold(route.params.token);
  // Joining deletes a one-member household, so the form waits until it can offer that household's people.
  const people = usePeople();
  const invite = preview.data;
  const openLists = useCallback(() => navigation.popTo('Tabs', { screen: 'Lists' }), [navigation]);

  useEffect(() => {
    if (!invite || !(invite.isAlreadyMember || join.isSuccess)) return;
    showToast(join.isSuccess ? `Welcome to ${invite.householdName}` : `You’re already in ${invite.householdName}`);
    openLists();
  }, [invite, join.isSuccess, openLists]);

  const refusal = findRefusal(preview.error ?? join.error);
  if (!refusal && invite && !invite.isAlreadyMember && people.data) {
    return (
      <Screen>
        <ScreenHeader isModal />
        <JoinForm
          invite={invite}
          people={people.data}
          isJoining={join.isPending}
          error={join.error}
          onJoin={join.mutate}
        />
      </Screen>
    );
  }

  const loadError = preview.error ?? people.error;
  return (
    <Screen>
      <ScreenHeader isModal />
      <ScreenScrollView>
        {refusal && <InviteRefusal refusal={refusal} onDone={openLists} />}
        {!refusal && loadError && (
          <ErrorState
            title="Couldn’t open the invite"
            error={loadError}
            onRetry={() => void Promise.all([preview.refetch(), people.refetch()])}
          />
        )}
        {!refusal && !loadError && <SkeletonRows rowCount={3} />}
      </ScreenScrollView>
    </Screen>
  );
}
