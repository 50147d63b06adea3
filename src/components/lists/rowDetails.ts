import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import type { FormatPrice } from '../../hooks/stores/useStoreConfig';
import type { BranchMatchDto, ProductMatchDto } from '../../services/generated';
import type { ListRow } from '../../sync/types';
import { formatPurchase } from '../../utils/products';
import { joinWithAnd } from '../../utils/text';
import type { BadgeProps } from '../Badge';
import { getAllergenMarks } from '../products/AllergenMarks';

export interface MatchCaption {
  text: string;
  isProblem: boolean;
}

export function describeMatch({ status, product }: BranchMatchDto, isOffline: boolean): MatchCaption {
  if (status === 'matched' && product) return { text: formatPurchase(product), isProblem: false };
  if (status === 'conflicting') return { text: 'Needs you to choose a product', isProblem: true };
  if (status === 'notFound' || status === 'failed') return { text: 'Not found at this store', isProblem: true };
  return { text: status === 'matching' && !isOffline ? 'Finding a product…' : 'Not priced yet', isProblem: false };
}

/** Returns the line total, or in two words why there is none. */
export function formatShortPrice(match: BranchMatchDto | undefined, formatPrice: FormatPrice): string {
  if (match?.status === 'matched' && match.product) return formatPrice(match.product.lineTotalCents);
  if (match?.status === 'conflicting') return 'Needs OK';
  return match?.status === 'notFound' ? 'Not found' : 'Not priced';
}

export function getMatchBadges(product: ProductMatchDto | null): BadgeProps[] {
  const badges: BadgeProps[] = [];
  if (product?.isLowConfidence) badges.push({ label: 'Unsure', tone: 'warning', icon: CircleQuestionMark });
  if (product?.isSubstituted) badges.push({ label: 'Substitute', tone: 'info', icon: Repeat2 });
  return badges;
}

export function getRowBadges(row: ListRow, match: BranchMatchDto | undefined, isOffline: boolean): BadgeProps[] {
  const product = match?.product ?? null;
  const badges = getMatchBadges(product);
  if (row.isUnverified && isOffline) badges.push({ label: 'Not checked yet', tone: 'warning' });
  return [...badges, ...getAllergenMarks(product, row.conflicts)];
}

/** Returns "For beef tacos · Added by Jo", or an empty string. */
export function describeRowSource(row: ListRow, otherMemberNames: ReadonlyMap<string, string>): string {
  const names = row.addedBy.flatMap(userId => otherMemberNames.get(userId) ?? []);
  const dishes = row.dishNames.length > 0 && `For ${joinWithAnd(row.dishNames)}`;
  return [dishes, names.length > 0 && `Added by ${joinWithAnd(names)}`].filter(Boolean).join(' · ');
}
