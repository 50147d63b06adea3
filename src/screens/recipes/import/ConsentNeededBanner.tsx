import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { Banner } from '../../../components/Banner';

export function ConsentNeededBanner() {
  const navigation = useNavigation();
  return (
    <Banner
      icon={Sparkles}
      message="This needs AI turned on. Without it, you can still add a recipe by link or by hand."
      action={{ label: 'Write it', onPress: () => navigation.navigate('RecipeReview') }}
    />
  );
}
