import { useNavigation } from '@react-navigation/native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { MenuSheet, type MenuAction } from '../../../components/MenuSheet';
import { showErrorToast, showToast } from '../../../components/Toast';
import { useConfirm } from '../../../contexts/ConfirmContext';
import { usePlatform } from '../../../contexts/PlatformContext';
import { useAccount } from '../../../hooks/account/useAccount';
import { useDeleteRecipe, useSetRecipeSharing } from '../../../hooks/recipes/useRecipeMutations';
import type { RecipeDto } from '../../../services/generated';
import { getHostName } from '../../../utils/recipes/recipeLinks';
import { formatRecipe } from '../../../utils/recipes/recipeText';
import { scaleIngredients } from '../../../utils/recipes/scaling';

interface RecipeMenuProps {
  recipe: RecipeDto;
  servings: number;
  isVisible: boolean;
  onClose: () => void;
}

export function RecipeMenu({ recipe, servings, ...sheetProps }: RecipeMenuProps) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const account = useAccount();
  const { links, shareSheet } = usePlatform();
  const sharing = useSetRecipeSharing(recipe.id);
  const deletion = useDeleteRecipe(recipe.id, () => {
    if (navigation.isFocused()) navigation.goBack();
    showToast('Recipe deleted');
  });
  const { sourceUrl, isPrivate } = recipe;

  function shareAsText() {
    shareSheet
      .shareText(formatRecipe({ ...recipe, servings, ingredients: scaleIngredients(recipe, servings) }))
      .catch(showErrorToast);
  }

  function toggleSharing() {
    const message = isPrivate ? 'Shared with your household' : 'Only you can see this recipe now';
    sharing.mutate(!isPrivate, { onSuccess: () => showToast(message), onError: showErrorToast });
  }

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: 'Delete this recipe?',
      message: `“${recipe.name}” and its versions will be deleted${isPrivate ? '' : ' for everyone in your household'}.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(undefined, { onError: showErrorToast });
  }

  const actions: MenuAction[] = [{ title: 'Share as text', icon: Share, onPress: shareAsText }];
  if (sourceUrl) {
    actions.push({
      title: 'Open the original',
      subtitle: getHostName(sourceUrl),
      icon: ExternalLink,
      onPress: () => void links.openUrl(sourceUrl).catch(showErrorToast),
    });
  }
  if (!recipe.isReadOnly && recipe.ownerId === account.id) {
    actions.push({
      title: isPrivate ? 'Share with household' : 'Make private',
      icon: isPrivate ? Users : Lock,
      onPress: toggleSharing,
    });
  }
  if (!recipe.isReadOnly)
    actions.push({ title: 'Delete recipe', icon: Trash, isDestructive: true, onPress: confirmDeletion });

  return <MenuSheet {...sheetProps} title="Recipe options" actions={actions} />;
}
