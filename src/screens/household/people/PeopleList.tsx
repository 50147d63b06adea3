import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { RowCard } from '../../../components/Card';
import { CheckPackNote } from '../../../components/CheckPackNote';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { SkeletonRows } from '../../../components/Skeleton';
import { Tappable } from '../../../components/Tappable';
import { useAccount } from '../../../hooks/account/useAccount';
import { useOwnerName } from '../../../hooks/household/useHousehold';
import { usePeople } from '../../../hooks/household/usePeople';
import type { PersonDto } from '../../../services/generated';
import { RestrictionBadges } from './RestrictionBadges';
import { describeRestrictions } from './restrictions';

const ROW_CLASS_NAME = 'flex-row items-center gap-3 px-4 py-3';

function PersonRow({ person, isEditable }: { person: PersonDto; isEditable: boolean }) {
  const navigation = useNavigation();
  const label = `${person.displayLabel}: ${describeRestrictions(person) || 'nothing to avoid'}`;
  const details = (
    <View className="flex-1 gap-1.5">
      <AppText variant="item">{person.displayLabel}</AppText>
      <RestrictionBadges person={person} />
    </View>
  );
  if (!isEditable) {
    return (
      <View accessible role="group" aria-label={label} className={ROW_CLASS_NAME}>
        {details}
      </View>
    );
  }
  return (
    <Tappable label={label} onPress={() => navigation.navigate('PersonEditor', { person })} className={ROW_CLASS_NAME}>
      {details}
      <Icon icon={ChevronRight} color="textSecondary" size={18} />
    </Tappable>
  );
}

export function PeopleList() {
  const navigation = useNavigation();
  const isOwner = useAccount().role === 'owner';
  const ownerName = useOwnerName();
  const { data: people, error, refetch } = usePeople();

  if (!people) return error ? <ErrorBanner error={error} onRetry={refetch} /> : <SkeletonRows rowCount={2} />;
  return (
    <View className="gap-2.5">
      <RowCard>
        {people.map(person => (
          <PersonRow key={person.id} person={person} isEditable={isOwner} />
        ))}
        {isOwner ? (
          <Row
            icon={Plus}
            title="Add a person"
            subtitle="Allergies, diets and dislikes"
            onPress={() => navigation.navigate('PersonEditor', {})}
          />
        ) : (
          <AppText variant="caption" color="textSecondary" className="px-4 py-3">
            {ownerName} looks after everyone’s allergies, diets and dislikes.
          </AppText>
        )}
      </RowCard>
      <CheckPackNote />
    </View>
  );
}
