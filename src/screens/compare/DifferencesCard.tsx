import pluralize from 'pluralize';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { useFormatPrice } from '../../hooks/stores/useStoreConfig';
import type { BranchTotalDto, ComparisonDto } from '../../services/generated';
import type { ColorToken } from '../../theme/colors';
import { capitalize } from '../../utils/text';
import { ColumnText } from './ColumnText';

const MAX_COLLAPSED_LINE_COUNT = 3;

interface DifferenceRowProps {
  title: string;
  color: ColorToken;
  totals: BranchTotalDto[];
  getLines: (total: BranchTotalDto) => string[];
  emptyText: string;
}

function DifferenceRow({ title, color, totals, getLines, emptyText }: DifferenceRowProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = totals.some(total => getLines(total).length > MAX_COLLAPSED_LINE_COUNT);
  return (
    <View className="gap-1 py-2.5">
      <AppText variant="captionStrong" className="px-4">
        {title}
      </AppText>
      <View className="flex-row gap-2">
        {totals.map(total => {
          const lines = getLines(total).slice(0, isExpanded ? undefined : MAX_COLLAPSED_LINE_COUNT);
          const label = `${title} at ${total.branch.chainName}: ${lines.join(', ') || emptyText}`;
          return (
            <View key={total.branch.id} accessible role="group" aria-label={label} className="flex-1 gap-0.5 px-1">
              {lines.length === 0 && <ColumnText color="textSecondary">{emptyText}</ColumnText>}
              {lines.map((line, index) => (
                <ColumnText key={index} variant="captionStrong" color={color} numberOfLines={3}>
                  {line}
                </ColumnText>
              ))}
            </View>
          );
        })}
      </View>
      {isLong && (
        <Button
          label={isExpanded ? 'Show fewer' : `Show all ${title.toLowerCase()}`}
          variant="link"
          isCompact
          className="-mb-2"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}

/** Lists each branch's missing and substituted items beneath its column, and the total of the items that all have. */
export function DifferencesCard({ comparison, totals }: { comparison: ComparisonDto; totals: BranchTotalDto[] }) {
  const formatPrice = useFormatPrice();
  const namesByRowId = new Map(comparison.rows.map(row => [row.rowId, capitalize(row.name)]));
  const getNames = (rowIds: string[]) => rowIds.flatMap(rowId => namesByRowId.get(rowId) ?? []);
  const differences: Omit<DifferenceRowProps, 'totals'>[] = [
    { title: 'Missing', color: 'danger', emptyText: 'None', getLines: total => getNames(total.missingRowIds) },
    { title: 'Substituted', color: 'info', emptyText: 'None', getLines: total => getNames(total.substitutedRowIds) },
    {
      title: `Only the ${pluralize('item', comparison.commonRowCount, true)} they all have`,
      color: 'textPrimary',
      emptyText: 'Not priced',
      getLines: ({ commonTotalCents }) => (commonTotalCents ? [formatPrice(commonTotalCents)] : []),
    },
  ];
  const shownDifferences = differences.filter(({ getLines }) => totals.some(total => getLines(total).length > 0));
  if (shownDifferences.length === 0) return null;
  return (
    <RowCard>
      {shownDifferences.map(difference => (
        <DifferenceRow key={difference.title} {...difference} totals={totals} />
      ))}
    </RowCard>
  );
}
