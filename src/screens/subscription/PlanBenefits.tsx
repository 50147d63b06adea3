import BookOpen from 'lucide-react-native/icons/book-open';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { Row } from '../../components/Row';

export function PlanBenefits() {
  return (
    <View className="-mx-2 pb-3 pt-1">
      <Row icon={Users} title="Up to 5 people" subtitle="Invite them with a link" />
      <Row icon={RefreshCw} title="Lists that update live" subtitle="Tick at the store, see it at home" />
      <Row icon={BookOpen} title="Shared recipes" subtitle="With everyone’s allergies in mind" />
    </View>
  );
}
