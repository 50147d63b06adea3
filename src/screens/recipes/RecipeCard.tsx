import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import pluralize from 'pluralize';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { AllergenMarks } from '../../components/products/AllergenMarks';
import { Tappable } from '../../components/Tappable';
import { useIsLargeText } from '../../hooks/useWindowSize';
import type { RecipeDto } from '../../services/generated';
import { describeConflict } from '../../utils/conflicts';
import { RecipePicture } from './RecipePicture';

export function RecipeCard({ recipe, onPress }: { recipe: RecipeDto; onPress: () => void }) {
  const isLargeText = useIsLargeText();
  const summary = `Serves ${recipe.servings} · ${pluralize('ingredient', recipe.ingredients.length, true)}`;
  const conflicts = recipe.ingredients.flatMap(ingredient => ingredient.conflicts);
  const label = [
    recipe.name,
    summary,
    ...(recipe.isPrivate ? ['Only you'] : []),
    ...new Set(conflicts.map(describeConflict)),
  ].join(', ');
  return (
    <Card className="mb-3">
      <Tappable label={label} onPress={onPress} className="flex-row items-center gap-3.5 p-3">
        <RecipePicture illustration={recipe.illustration} size={isLargeText ? 44 : 68} />
        <View className="flex-1 gap-0.5">
          <AppText variant="heading" numberOfLines={3}>
            {recipe.name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {summary}
          </AppText>
          {(recipe.isPrivate || conflicts.length > 0) && (
            <View className="mt-1 flex-row flex-wrap gap-1">
              {recipe.isPrivate && <Badge label="Only you" icon={Lock} />}
              <AllergenMarks product={null} itemConflicts={conflicts} />
            </View>
          )}
        </View>
        <Icon icon={ChevronRight} color="textSecondary" size={18} />
      </Tappable>
    </Card>
  );
}
