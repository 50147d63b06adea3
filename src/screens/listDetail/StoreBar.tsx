import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Store from 'lucide-react-native/icons/store';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { FontScaleLimit } from '../../components/FontScaleLimit';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { useSyncActions } from '../../contexts/SyncContext';
import { useFormatPrice } from '../../hooks/stores/useStoreConfig';
import type { BranchDto } from '../../services/generated';
import { describeUnpricedRows, sumLineTotals } from '../../sync/rowPricing';
import type { ListView } from '../../sync/types';
import { formatBranchName } from '../../utils/branches';

interface StoreBarProps {
  list: ListView;
  activeBranch: BranchDto;
}

/** The active branch with the list's total there, and a sheet for choosing another. */
export const StoreBar = memo(function StoreBarContent({ list, activeBranch }: StoreBarProps) {
  const navigation = useNavigation();
  const { setListPreferences } = useSyncActions();
  const formatPrice = useFormatPrice();
  const [isChoosing, setIsChoosing] = useState(false);
  const formatTotal = (branchId: string) => formatPrice(sumLineTotals(list.rows, branchId));
  const unpricedLabel = describeUnpricedRows(list.rows, activeBranch.id);

  function chooseBranch(activeBranchId: string) {
    setListPreferences(list.id, { activeBranchId });
    setIsChoosing(false);
  }

  function openListStores() {
    setIsChoosing(false);
    navigation.navigate('ListStores', { listId: list.id });
  }

  return (
    <View className="flex-row items-center justify-between gap-3 pb-1 pl-4 pr-6">
      <FontScaleLimit>
        <Chip
          label={formatBranchName(activeBranch)}
          accessibleName={`Change store, now ${formatBranchName(activeBranch)}`}
          leading={<Icon icon={Store} size={16} />}
          trailing={<Icon icon={ChevronDown} size={16} />}
          onPress={() => setIsChoosing(true)}
        />
        {list.rows.length > 0 && (
          <View className="items-end">
            <AppText variant="total" testID="list-total">
              {formatTotal(activeBranch.id)}
            </AppText>
            {unpricedLabel && (
              <AppText variant="footnote" color="textSecondary">
                {unpricedLabel}
              </AppText>
            )}
          </View>
        )}
      </FontScaleLimit>
      <Sheet isVisible={isChoosing} onClose={() => setIsChoosing(false)} title="Show prices at">
        <RowCard>
          {list.branches.map(branch => (
            <Row
              key={branch.id}
              icon={Store}
              title={formatBranchName(branch)}
              subtitle={[formatTotal(branch.id), describeUnpricedRows(list.rows, branch.id)]
                .filter(Boolean)
                .join(' · ')}
              trailing={branch.id === activeBranch.id ? <Icon icon={Check} color="primary" strokeWidth={2.6} /> : null}
              onPress={() => chooseBranch(branch.id)}
            />
          ))}
        </RowCard>
        {!list.isReadOnly && (
          <Button label="Change this list’s stores" variant="link" className="mt-2" onPress={openListStores} />
        )}
      </Sheet>
    </View>
  );
});
