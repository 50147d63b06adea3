import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Link from 'lucide-react-native/icons/link';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Share from 'lucide-react-native/icons/share';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { MenuSheet } from '../../components/MenuSheet';

export function AddRecipeMenu(sheetProps: { isVisible: boolean; onClose: () => void }) {
  const navigation = useNavigation();
  return (
    <MenuSheet
      {...sheetProps}
      title="Add a recipe"
      actions={[
        {
          title: 'Describe',
          subtitle: 'Name a dish, or paste a recipe’s text',
          icon: Sparkles,
          onPress: () => navigation.navigate('DescribeRecipe'),
        },
        {
          title: 'Paste link',
          subtitle: 'From any recipe site',
          icon: Link,
          onPress: () => navigation.navigate('RecipeLink'),
        },
        {
          title: 'Photos',
          subtitle: 'A cookbook page or a handwritten card',
          icon: Camera,
          onPress: () => navigation.navigate('RecipePhotos'),
        },
        {
          title: 'From shared',
          subtitle: 'Send one here from another app',
          icon: Share,
          onPress: () => navigation.navigate('RecipeShareHelp'),
        },
        {
          title: 'Write it yourself',
          subtitle: 'Start from a blank page',
          icon: PencilLine,
          onPress: () => navigation.navigate('RecipeReview'),
        },
      ]}
    />
  );
}
