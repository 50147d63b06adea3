import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import { useWindowDimensions, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { FontScaleLimit } from '../../components/FontScaleLimit';
import { Tappable } from '../../components/Tappable';
import { useFormatPrice } from '../../hooks/stores/useStoreConfig';
import type { BranchTotalDto, ComparisonDto } from '../../services/generated';
import { CARD_SHADOW } from '../../theme/effects';
import { formatBranchName } from '../../utils/branches';
import { ColumnText } from './ColumnText';
import { describeRank, findCheapestTotal, hasPrices } from './comparisonText';

/** The column width that a three-digit total needs in the `title` size. */
const LARGE_TOTAL_WIDTH = 124;
/** The column width that the longest word needs at the default text size. */
const MIN_COLUMN_WIDTH = 104;

interface BranchColumnProps {
  comparison: ComparisonDto;
  total: BranchTotalDto;
  isOutdated: boolean;
  isSelected: boolean;
  onSelect: () => void;
}

export function BranchColumn({ comparison, total, isOutdated, isSelected, onSelect }: BranchColumnProps) {
  const { branch, missingRowIds, substitutedRowIds, lowConfidenceRowIds } = total;
  const formatPrice = useFormatPrice();
  const { width, fontScale } = useWindowDimensions();
  const widthPerColumn = width / comparison.totals.length;
  const maxFontScale = Math.max(1, widthPerColumn / MIN_COLUMN_WIDTH);
  const isWide = widthPerColumn >= LARGE_TOTAL_WIDTH * fontScale;
  const isCheapest = !isOutdated && findCheapestTotal(comparison) === total;
  const currentRank = isCheapest ? 'Cheapest' : describeRank(comparison, total, formatPrice);
  const rank = isOutdated ? 'Out of date' : currentRank;
  const price = hasPrices(comparison, total) ? formatPrice(total.totalCents) : null;
  const hasEverything = missingRowIds.length === 0;
  const fullCoverage = isWide ? 'Has everything' : 'Has it all';
  const coverage = hasEverything ? fullCoverage : `${missingRowIds.length} missing`;
  const substitutions = substitutedRowIds.length > 0 && `${substitutedRowIds.length} substituted`;
  const lowConfidence = lowConfidenceRowIds.length > 0 && `${lowConfidenceRowIds.length} unsure`;

  return (
    <FontScaleLimit maxScale={maxFontScale}>
      <Tappable
        role="radio"
        aria-checked={isSelected}
        label={[formatBranchName(branch), price, rank, coverage, substitutions, lowConfidence]
          .filter(Boolean)
          .join(', ')}
        onPress={() => onSelect()}
        className={clsx(
          'flex-1 rounded-card border-2 bg-surface px-0.5 pb-3 pt-2.5',
          isSelected ? 'border-primary' : 'border-surface',
        )}
        style={CARD_SHADOW}
      >
        <View className="mb-1.5 min-h-5 flex-row items-center justify-center">
          {isCheapest ? (
            <Badge label={rank} tone="primary" icon={isWide ? Check : undefined} />
          ) : (
            <ColumnText variant="footnote" color="textSecondary">
              {rank}
            </ColumnText>
          )}
        </View>
        <ColumnText variant={isWide ? 'captionStrong' : 'tab'}>{branch.chainName}</ColumnText>
        <ColumnText color="textSecondary" numberOfLines={2}>
          {branch.name}
        </ColumnText>
        <ColumnText
          variant={isWide ? 'title' : 'heading'}
          color={isOutdated || !price ? 'textSecondary' : 'textPrimary'}
          className={clsx('my-1 text-center', isOutdated && price && 'line-through')}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {price ?? '–'}
        </ColumnText>
        <ColumnText variant={hasEverything ? 'footnote' : 'label'} color={hasEverything ? 'textSecondary' : 'danger'}>
          {coverage}
        </ColumnText>
        {substitutions && (
          <ColumnText variant="footnote" color="textSecondary">
            {substitutions}
          </ColumnText>
        )}
        {lowConfidence && (
          <ColumnText variant="footnote" color="warning">
            {lowConfidence}
          </ColumnText>
        )}
      </Tappable>
    </FontScaleLimit>
  );
}
