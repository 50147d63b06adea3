import ChefHat from 'lucide-react-native/icons/chef-hat';
import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Checkbox } from '../../../components/Checkbox';
import { AllergenMarks } from '../../../components/products/AllergenMarks';
import { LinePrice } from '../../../components/products/LinePrice';
import { ProductPhotoButton } from '../../../components/products/ProductPhotoButton';
import { Tappable } from '../../../components/Tappable';
import type { ItemPreviewDto, ParsedIngredientDto } from '../../../services/generated';
import { formatAmount } from '../../../utils/amounts';
import { formatPurchase } from '../../../utils/products';
import { capitalize } from '../../../utils/text';
import type { ReviewItem } from './reviewState';

interface ReviewItemRowProps {
  item: ReviewItem;
  /** The item's ingredient at the current servings. */
  ingredient: ParsedIngredientDto;
  preview: ItemPreviewDto | undefined;
  onSelect: (isSelected: boolean) => void;
  onEdit: () => void;
  onConvertToDish: () => void;
}

function describePreview({ existingRow, match }: ItemPreviewDto, hasAmount: boolean): string | null {
  if (existingRow) {
    const { quantity, unit } = existingRow;
    return hasAmount && quantity !== null
      ? `Joins the ${formatAmount({ quantity, unit })} on your list`
      : 'Already on your list';
  }
  if (match?.status === 'notFound') return 'Not found at this store';
  return match?.product ? formatPurchase(match.product) : null;
}

export function ReviewItemRow({ item, ingredient, preview, onSelect, onEdit, onConvertToDish }: ReviewItemRowProps) {
  const { name, quantity, unit, note, illustration, aisle, conflicts } = ingredient;
  const isSelected = item.selection === 'selected';
  const amountText = quantity === null ? '' : formatAmount({ quantity, unit });
  const product = preview?.existingRow ? null : (preview?.match?.product ?? null);
  const details = [preview && describePreview(preview, quantity !== null), note].filter(Boolean);
  return (
    <>
      <View className="min-h-16 flex-row items-center pl-1.5">
        <Checkbox label={`Add ${name}`} isChecked={isSelected} onChange={onSelect} />
        <ProductPhotoButton product={product} illustration={illustration} aisle={aisle} itemConflicts={conflicts} />
        <Tappable
          label={`Edit ${name} ${amountText}`.trim()}
          onPress={onEdit}
          className="flex-1 flex-row items-center gap-3 self-stretch py-2.5 pl-3 pr-4"
        >
          <View className="flex-1">
            <AppText variant="item" color={isSelected ? 'textPrimary' : 'textSecondary'}>
              {capitalize(name)} <AppText color="textSecondary">{amountText.replace(/ /g, '\u00a0')}</AppText>
            </AppText>
            {details.map(detail => (
              <AppText key={detail} variant="caption" color="textSecondary" numberOfLines={1}>
                {detail}
              </AppText>
            ))}
            <View className="flex-row flex-wrap gap-1 pt-0.5">
              {item.substitutedName && <Badge tone="info" label={`Instead of ${item.substitutedName}`} />}
              {product?.isLowConfidence && <Badge tone="warning" icon={CircleHelp} label="Unsure" />}
              <AllergenMarks product={product} itemConflicts={conflicts} />
            </View>
          </View>
          {product && <LinePrice product={product} isMuted={!isSelected} />}
        </Tappable>
      </View>
      {item.alternativeDish && (
        <Button
          label="Make it from scratch instead"
          icon={ChefHat}
          variant="link"
          isCompact
          onPress={onConvertToDish}
          className="-mt-2 ml-8 self-start"
        />
      )}
    </>
  );
}
