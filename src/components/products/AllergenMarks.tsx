import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ConflictDto, ProductMatchDto } from '../../services/generated';
import { describeConflict, formatAllergen } from '../../utils/conflicts';
import { Badge, type BadgeProps } from '../Badge';

/** Returns a mark for each household conflict, then the other allergens that the product's labels declare. */
export function getAllergenMarks(product: ProductMatchDto | null, itemConflicts: ConflictDto[] = []): BadgeProps[] {
  const conflicts = [...itemConflicts, ...(product?.conflicts ?? [])];
  const marks = [...new Set(conflicts.map(describeConflict))].map((label): BadgeProps => ({
    label,
    tone: 'danger',
    icon: TriangleAlert,
  }));
  const otherAllergens =
    product?.allergens.filter(allergen => !conflicts.some(({ value }) => value === allergen)) ?? [];
  if (otherAllergens.length > 0) marks.push({ label: `Contains ${otherAllergens.map(formatAllergen).join(', ')}` });
  if (product?.isAllergenInformationMissing) marks.push({ label: 'No allergen information' });
  return marks;
}

interface AllergenMarksProps {
  product: ProductMatchDto | null;
  itemConflicts?: ConflictDto[];
}

/** Badges for a wrapping row. */
export function AllergenMarks({ product, itemConflicts }: AllergenMarksProps) {
  return getAllergenMarks(product, itemConflicts).map(mark => <Badge key={mark.label} {...mark} />);
}
