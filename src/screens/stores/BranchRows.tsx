import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CheckMark } from '../../components/Checkbox';
import { Tappable } from '../../components/Tappable';
import type { BranchDto } from '../../services/generated';
import { formatBranchName } from '../../utils/branches';
import { formatPriceAge, hasOldPrices } from '../../utils/priceAge';
import { ChainTile } from './ChainTile';

interface RegionTitleProps {
  region: string;
  branchCount: number;
  /** Omitted when the region has no store set to offer. */
  onSelectAll?: () => void;
}

export function RegionTitle({ region, branchCount, onSelectAll }: RegionTitleProps) {
  const label = branchCount === 2 ? 'Use both' : 'Use all three';
  return (
    <View className="mt-2 min-h-11 flex-row items-center justify-between gap-2 pl-2">
      <AppText variant="heading" role="heading" className="shrink">
        {region}
      </AppText>
      {onSelectAll && (
        <Button
          label={label}
          accessibleName={`${label} in ${region}`}
          variant="link"
          isCompact
          className="-mr-2"
          onPress={onSelectAll}
        />
      )}
    </View>
  );
}

interface BranchRowProps {
  branch: BranchDto;
  isSelected: boolean;
  isDisabled: boolean;
  onToggle: () => void;
}

export function BranchRow({ branch, isSelected, isDisabled, onToggle }: BranchRowProps) {
  const { chain, chainName, pricesUpdatedAt } = branch;
  return (
    <Tappable
      role="checkbox"
      label={formatBranchName(branch)}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onToggle()}
      className="min-h-[60px] flex-row items-center gap-3 px-4 py-2.5"
    >
      <ChainTile chain={chain} chainName={chainName} />
      <View className="flex-1">
        <AppText variant="item">{formatBranchName(branch)}</AppText>
        <AppText variant="caption" color={hasOldPrices(pricesUpdatedAt) ? 'warning' : 'textSecondary'}>
          Prices from {formatPriceAge(pricesUpdatedAt)}
        </AppText>
      </View>
      <View className={isDisabled ? 'opacity-40' : 'opacity-100'}>
        <CheckMark isChecked={isSelected} />
      </View>
    </Tappable>
  );
}
