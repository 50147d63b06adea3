import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { IconButton } from '../../components/IconButton';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { SectionTitle } from '../../components/SectionTitle';
import { useAccount } from '../../hooks/account/useAccount';
import { useHousehold, useUpdateHousehold } from '../../hooks/household/useHousehold';
import { usePeople } from '../../hooks/household/usePeople';
import { useRefresh } from '../../hooks/lists/useRefresh';
import type { HouseholdDto } from '../../services/generated';
import { HouseholdBanner } from './HouseholdBanner';
import { HouseholdPlaceholder } from './HouseholdPlaceholder';
import { InviteCard } from './InviteCard';
import { MemberList } from './MemberList';
import { MembershipActions } from './MembershipActions';
import { PeopleList } from './people/PeopleList';
import { RenameSheet } from './RenameSheet';
import { ServingsCard } from './ServingsCard';

function HouseholdSections({ household, isOwner }: { household: HouseholdDto; isOwner: boolean }) {
  return (
    <>
      <HouseholdBanner />
      <MemberList household={household} />
      {isOwner && <InviteCard household={household} />}
      <SectionTitle title="Household details" />
      <PeopleList />
      <SectionTitle title="Meals" />
      <ServingsCard household={household} />
      <MembershipActions household={household} />
    </>
  );
}

function describeMemberCount({ members, maxMemberCount }: HouseholdDto): string {
  return members.length === 1 ? 'Just you so far' : `${members.length} of ${maxMemberCount} members`;
}

export function HouseholdScreen() {
  const isOwner = useAccount().role === 'owner';
  const { data: household, error, refetch } = useHousehold();
  const people = usePeople();
  const refresh = useRefresh(() => Promise.all([refetch(), people.refetch()]));
  const update = useUpdateHousehold();
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <Screen>
      <TabHeader
        title={household?.name ?? 'Household'}
        subtitle={household && describeMemberCount(household)}
        trailing={
          household &&
          isOwner && <IconButton icon={Pencil} label="Rename household" onPress={() => setIsRenaming(true)} />
        }
      />
      {household ? (
        <ScreenScrollView refresh={refresh}>
          <HouseholdSections household={household} isOwner={isOwner} />
        </ScreenScrollView>
      ) : (
        <HouseholdPlaceholder error={error} onRetry={refetch} />
      )}
      <RenameSheet
        isVisible={isRenaming}
        onClose={() => setIsRenaming(false)}
        title="Rename household"
        label="Household name"
        initialName={household?.name ?? ''}
        saveName={name => update.mutateAsync({ name })}
      />
    </Screen>
  );
}
