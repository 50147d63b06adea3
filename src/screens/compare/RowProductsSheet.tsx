import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { describeMatch, getMatchBadges } from '../../components/lists/rowDetails';
import { ProductRow } from '../../components/products/ProductRow';
import { ProductThumbnail } from '../../components/products/ProductThumbnail';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import type { BranchDto, ComparisonRowDto } from '../../services/generated';
import { formatBranchName } from '../../utils/branches';
import { formatRowTitle } from './comparisonText';

interface RowProductsSheetProps {
  isVisible: boolean;
  onClose: () => void;
  row: ComparisonRowDto;
  branches: BranchDto[];
  onOpenItem: (branchId: string) => void;
}

/** The products behind one row's prices. Each leads to Item detail at its branch. */
export function RowProductsSheet({ row, branches, onOpenItem, ...sheetProps }: RowProductsSheetProps) {
  return (
    <Sheet {...sheetProps} title={formatRowTitle(row)}>
      <View className="gap-4">
        {branches.map(branch => {
          const match = row.matches.find(({ branchId }) => branchId === branch.id);
          return (
            match && (
              <View key={branch.id} className="gap-2">
                <AppText variant="section" color="textSecondary" className="px-2">
                  {formatBranchName(branch)}
                </AppText>
                <Card>
                  {match.product ? (
                    <ProductRow
                      product={match.product}
                      actionLabel={`Keep or swap at ${branch.chainName}:`}
                      matchBadges={getMatchBadges(match.product)}
                      onPress={() => onOpenItem(branch.id)}
                    />
                  ) : (
                    <Row
                      leading={<ProductThumbnail illustration={row.illustration} aisle={row.aisle} />}
                      title={describeMatch(match, false).text}
                      subtitle={`Look for it at ${branch.chainName}`}
                      onPress={() => onOpenItem(branch.id)}
                    />
                  )}
                </Card>
              </View>
            )
          );
        })}
        <AppText variant="caption" color="textSecondary" className="text-center">
          Tap a product to keep or swap it.
        </AppText>
      </View>
    </Sheet>
  );
}
