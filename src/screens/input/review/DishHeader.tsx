import Package from 'lucide-react-native/icons/package';
import Shuffle from 'lucide-react-native/icons/shuffle';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Illustration } from '../../../components/illustrations/Illustration';
import { ServingsStepper } from '../../../components/ServingsStepper';
import { SplitRow } from '../../../components/SplitRow';
import { showErrorToast } from '../../../components/Toast';
import { useReplaceDish } from '../../../hooks/input/useReviewQueries';
import type { MealRequestDto } from '../../../services/generated';
import { capitalize } from '../../../utils/text';
import {
  convertDishToItem,
  removeDish,
  replaceReviewDish,
  updateDish,
  type ReviewDish,
  type ReviewState,
} from './reviewState';

const SOURCE_LABELS = { recipe: 'Your recipe', library: null, languageModel: 'Suggested by AI' };

interface DishHeaderProps {
  reviewDish: ReviewDish;
  proposedNames: string[];
  onUpdate: (update: (state: ReviewState) => ReviewState) => void;
}

export function DishHeader({ reviewDish, proposedNames, onUpdate }: DishHeaderProps) {
  const { key, dish, servings } = reviewDish;
  const { mealRequest } = dish;
  const sourceLabel = SOURCE_LABELS[dish.source];
  const replacement = useReplaceDish();

  function requestReplacement(request: MealRequestDto) {
    replacement.mutate(
      { ...request, servings, excludedNames: proposedNames },
      {
        onSuccess: nextDish => onUpdate(state => replaceReviewDish(state, key, nextDish)),
        onError: showErrorToast,
      },
    );
  }

  return (
    <View className="pb-2.5 pt-5">
      <SplitRow
        trailing={
          <ServingsStepper
            name={`servings of ${dish.name}`}
            servings={servings}
            onChange={nextServings => onUpdate(state => updateDish(state, key, { servings: nextServings }))}
          />
        }
      >
        <View className="flex-row items-center gap-2 pl-1">
          <Illustration name={dish.illustration} size={28} />
          <View className="flex-1">
            <AppText variant="heading" role="heading">
              {capitalize(dish.name)}
            </AppText>
            {sourceLabel && (
              <AppText variant="caption" color="textSecondary">
                {sourceLabel}
              </AppText>
            )}
          </View>
        </View>
      </SplitRow>
      {dish.requestedName && (
        <AppText variant="caption" color="textSecondary" className="pl-2 pt-1">
          {`Closest match for “${dish.requestedName}”`}
        </AppText>
      )}
      <View className="-ml-2 flex-row flex-wrap">
        {mealRequest && (
          <>
            <Button
              label="Try another"
              accessibleName={`Try another instead of ${dish.name}`}
              icon={Shuffle}
              variant="link"
              isCompact
              isLoading={replacement.isPending}
              onPress={() => requestReplacement(mealRequest)}
            />
            <Button
              label="Remove"
              accessibleName={`Remove ${dish.name}`}
              icon={X}
              variant="link"
              isCompact
              onPress={() => onUpdate(state => removeDish(state, key))}
            />
          </>
        )}
        {dish.alternativeItem && (
          <Button
            label="Buy it ready-made instead"
            icon={Package}
            variant="link"
            isCompact
            onPress={() => onUpdate(state => convertDishToItem(state, reviewDish))}
          />
        )}
      </View>
    </View>
  );
}
