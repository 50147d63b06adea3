import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import type { PersonDto } from '../../../services/generated';
import { countRestrictions, DIET_NAMES, getAllergyName } from './restrictions';

export function RestrictionBadges({ person }: { person: PersonDto }) {
  if (countRestrictions(person) === 0) {
    return (
      <AppText variant="caption" color="textSecondary">
        Nothing to avoid
      </AppText>
    );
  }
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {person.allergies.map(allergy => (
        <Badge key={allergy} tone="danger" icon={TriangleAlert} label={getAllergyName(allergy)} />
      ))}
      {person.diets.map(diet => (
        <Badge key={diet} tone="primary" label={DIET_NAMES[diet]} />
      ))}
      {person.dislikes.map(dislike => (
        <Badge key={dislike} label={`Dislikes ${dislike}`} />
      ))}
    </View>
  );
}
