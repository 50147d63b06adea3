import ChefHat from 'lucide-react-native/icons/chef-hat';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Checkbox } from '../../../components/Checkbox';
import { RowAnnotations } from '../../../components/lists/RowAnnotations';
import { describeMatch, getMatchBadges, type MatchCaption } from '../../../components/lists/rowDetails';
import { getAllergenMarks } from '../../../components/products/AllergenMarks';
import { LinePrice } from '../../../components/products/LinePrice';
import { ProductPhotoButton } from '../../../components/products/ProductPhotoButton';
import { SplitRow } from '../../../components/SplitRow';
import { Tappable } from '../../../components/Tappable';
import { useFormatPrice } from '../../../hooks/stores/useStoreConfig';
import type { ItemPreviewDto, ParsedIngredientDto } from '../../../services/generated';
import { formatListAmount } from '../../../utils/amounts';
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

function describePreview({ existingRow, match }: ItemPreviewDto, hasAmount: boolean): MatchCaption | null {
  if (existingRow) {
    const { quantity, unit } = existingRow;
    const text =
      hasAmount && quantity !== null
        ? `Joins the ${formatListAmount({ quantity, unit })} on your list`
        : 'Already on your list';
    return { text, isProblem: false };
  }
  if (match?.product) return { text: formatPurchase(match.product), isProblem: false };
  return match?.status === 'notFound' ? describeMatch(match, false) : null;
}

export function ReviewItemRow({ item, ingredient, preview, onSelect, onEdit, onConvertToDish }: ReviewItemRowProps) {
  const { name, quantity, unit, note, illustration, aisle, conflicts } = ingredient;
  const formatPrice = useFormatPrice();
  const isSelected = item.selection === 'selected';
  const amountText = quantity === null ? '' : formatListAmount({ quantity, unit });
  const product = preview?.existingRow ? null : (preview?.match?.product ?? null);
  const caption = preview && describePreview(preview, quantity !== null);
  const badges = [...getMatchBadges(product), ...getAllergenMarks(product, conflicts)];
  if (item.substitutedName) badges.unshift({ label: `Instead of ${item.substitutedName}`, tone: 'info' });
  const labelParts = [
    `Edit ${name} ${amountText}`.trim(),
    caption?.text,
    product && formatPrice(product.lineTotalCents),
    note,
    ...badges.map(badge => badge.label),
  ];
  return (
    <>
      <View className="min-h-16 flex-row items-center pl-1.5">
        <Checkbox label={`Add ${name}`} isChecked={isSelected} onChange={onSelect} />
        <ProductPhotoButton product={product} illustration={illustration} aisle={aisle} itemConflicts={conflicts} />
        <Tappable
          label={labelParts.filter(Boolean).join(', ')}
          onPress={onEdit}
          className="flex-1 justify-center self-stretch py-2.5 pl-3 pr-4"
        >
          <SplitRow trailing={product && <LinePrice product={product} isMuted={!isSelected} />}>
            <AppText variant="item" color={isSelected ? 'textPrimary' : 'textSecondary'}>
              {capitalize(name)} <AppText color="textSecondary">{amountText.replace(/ /g, '\u00a0')}</AppText>
            </AppText>
            {caption && (
              <AppText variant="caption" color={caption.isProblem ? 'danger' : 'textSecondary'} numberOfLines={1}>
                {caption.text}
              </AppText>
            )}
          </SplitRow>
          <RowAnnotations note={note} source="" badges={badges} />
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
