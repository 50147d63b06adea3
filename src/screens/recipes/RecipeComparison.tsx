import clsx from 'clsx';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card, RowCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { AllergenMarks } from '../../components/products/AllergenMarks';
import { SectionTitle } from '../../components/SectionTitle';
import type { ConflictDto, IngredientDto, RecipeContentDto } from '../../services/generated';
import {
  diffLines,
  diffWords,
  getNewText,
  getOldText,
  type LineChange,
  type TextPart,
} from '../../utils/recipes/recipeDiff';
import { formatIngredient } from '../../utils/recipes/recipeText';
import type { TextVariant } from '../../theme/typography';

const CHANGE_ICONS = { added: Plus, removed: Minus, edited: Repeat };

interface RecipeComparisonProps {
  oldRecipe: RecipeContentDto;
  newRecipe: Omit<RecipeContentDto, 'ingredients'> & { ingredients: (IngredientDto & { conflicts?: ConflictDto[] })[] };
}

function describeChange({ kind, parts }: LineChange): string {
  if (kind === 'edited') return `Changed from ${getOldText(parts)} to ${getNewText(parts)}`;
  if (kind === 'removed') return `Removed: ${getOldText(parts)}`;
  return kind === 'added' ? `Added: ${getNewText(parts)}` : getNewText(parts);
}

function describeChangeCount(changes: LineChange[]): string {
  const changedCount = changes.filter(change => change.kind !== 'unchanged').length;
  return changedCount === 0 ? 'No change' : `${changedCount} changed`;
}

function MarkedText({ parts, variant = 'body' }: { parts: TextPart[]; variant?: TextVariant }) {
  return (
    <AppText variant={variant}>
      {parts.map(({ text, kind }, index) => {
        if (kind === 'unchanged') return text;
        const isAdded = kind === 'added';
        return [
          index > 0 && (text.startsWith(' ') || parts[index - 1]?.kind === 'removed') ? ' ' : '',
          <AppText
            key={index}
            variant={isAdded && variant === 'body' ? 'bodyStrong' : variant}
            color={isAdded ? 'primary' : 'textSecondary'}
            className={clsx(!isAdded && 'line-through')}
          >
            {text.trimStart()}
          </AppText>,
        ];
      })}
    </AppText>
  );
}

function ChangeRow({ change, children }: { change: LineChange; children?: ReactNode }) {
  const { kind, parts } = change;
  return (
    <View className={clsx('flex-row gap-2.5 px-4 py-3', (kind === 'added' || kind === 'edited') && 'bg-primaryMuted')}>
      <View className="h-5 w-4 justify-center">
        {kind !== 'unchanged' && (
          <Icon
            icon={CHANGE_ICONS[kind]}
            color={kind === 'removed' ? 'danger' : 'primary'}
            size={16}
            strokeWidth={2.6}
          />
        )}
      </View>
      <View className="flex-1 gap-1">
        <View accessible role="group" aria-label={describeChange(change)}>
          <MarkedText parts={parts} />
        </View>
        {children}
      </View>
    </View>
  );
}

/** Shows `newRecipe` with its differences from `oldRecipe` marked. */
export function RecipeComparison({ oldRecipe, newRecipe }: RecipeComparisonProps) {
  const ingredientChanges = diffLines(
    oldRecipe.ingredients.map(formatIngredient),
    newRecipe.ingredients.map(formatIngredient),
  );
  const stepChanges = diffLines(oldRecipe.steps, newRecipe.steps);
  return (
    <>
      <Card className="gap-0.5 px-4 py-3.5">
        <MarkedText variant="heading" parts={diffWords(oldRecipe.name, newRecipe.name)} />
        <MarkedText
          variant="caption"
          parts={diffWords(`Serves ${oldRecipe.servings}`, `Serves ${newRecipe.servings}`)}
        />
      </Card>
      <SectionTitle title="Ingredients" detail={describeChangeCount(ingredientChanges)} />
      <RowCard>
        {ingredientChanges.map((change, index) => (
          <ChangeRow key={index} change={change}>
            <AllergenMarks product={null} itemConflicts={newRecipe.ingredients[change.newIndex ?? -1]?.conflicts} />
          </ChangeRow>
        ))}
      </RowCard>
      {stepChanges.length > 0 && (
        <>
          <SectionTitle title="Steps" detail={describeChangeCount(stepChanges)} />
          <RowCard>
            {stepChanges.map((change, index) => (
              <ChangeRow key={index} change={change} />
            ))}
          </RowCard>
        </>
      )}
    </>
  );
}
