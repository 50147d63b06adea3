import clsx from 'clsx';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Illustration } from '../../components/illustrations/Illustration';
import { formatShortPrice, getMatchBadges } from '../../components/lists/rowDetails';
import { Tappable } from '../../components/Tappable';
import { useFormatPrice, type FormatPrice } from '../../hooks/stores/useStoreConfig';
import type { BranchDto, ComparisonRowDto } from '../../services/generated';
import { TONES } from '../../theme/tones';
import { AISLE_ILLUSTRATIONS } from '../../utils/aisles';
import { ColumnText } from './ColumnText';
import { formatRowTitle } from './comparisonText';

function getCell(row: ComparisonRowDto, branch: BranchDto, formatPrice: FormatPrice) {
  const match = row.matches.find(({ branchId }) => branchId === branch.id);
  const product = match?.status === 'matched' ? match.product : null;
  return {
    branch,
    text: formatShortPrice(match, formatPrice),
    isMissing: product === null,
    isCheapest: row.cheapestBranchIds.includes(branch.id),
    marks: getMatchBadges(product),
  };
}

interface ComparisonRowProps {
  row: ComparisonRowDto;
  /** In column order. */
  branches: BranchDto[];
  onPress: () => void;
}

export function ComparisonRow({ row, branches, onPress }: ComparisonRowProps) {
  const formatPrice = useFormatPrice();
  const isSingleColumn = branches.length === 1;
  const title = formatRowTitle(row);
  const cells = branches.map(branch => getCell(row, branch, formatPrice));
  const cellLabels = cells.map(({ branch, text, isCheapest, marks }) =>
    [`${branch.chainName} ${text}`, isCheapest && 'lowest', ...marks.map(mark => mark.label)]
      .filter(Boolean)
      .join(', '),
  );
  return (
    <Tappable
      label={[title, ...cellLabels].join('; ')}
      onPress={() => onPress()}
      className={clsx('gap-1 py-2.5', isSingleColumn && 'min-h-12 flex-row items-center')}
    >
      <View className={clsx('flex-row items-center gap-2 px-4', isSingleColumn && 'flex-1')}>
        <Illustration name={row.illustration ?? AISLE_ILLUSTRATIONS[row.aisle]} size={22} />
        <AppText variant="bodyMedium" numberOfLines={2} className="flex-1">
          {title}
        </AppText>
      </View>
      <View className={clsx('flex-row gap-2', isSingleColumn && 'w-28')}>
        {cells.map(({ branch, text, isMissing, isCheapest, marks }) => (
          <View
            key={branch.id}
            testID={`price-${branch.id}`}
            className="flex-1 flex-row flex-wrap items-center justify-center gap-1"
          >
            {isMissing ? (
              <Badge label={text} tone="danger" />
            ) : (
              <ColumnText variant={isCheapest ? 'bodyStrong' : 'body'} color={isCheapest ? 'primary' : 'textPrimary'}>
                {text}
              </ColumnText>
            )}
            {marks.map(
              ({ label, icon, tone = 'neutral' }) =>
                icon && <Icon key={label} icon={icon} color={TONES[tone].color} size={15} />,
            )}
          </View>
        ))}
      </View>
    </Tappable>
  );
}
