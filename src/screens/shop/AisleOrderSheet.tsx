import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import type { IconComponent } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { sortAisles } from '../../components/lists/listCells';
import { ProductThumbnail } from '../../components/products/ProductThumbnail';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { useSyncActions } from '../../contexts/SyncContext';
import { useAisleOrder } from '../../hooks/stores/useAisleOrder';
import { useSaveAisleOrder } from '../../hooks/stores/useSaveAisleOrder';
import type { Aisle } from '../../services/generated';
import type { ListView } from '../../sync/types';
import { AISLE_NAMES } from '../../utils/aisles';

function swapAisles(aisleOrder: Aisle[], first: Aisle, second: Aisle): Aisle[] {
  return aisleOrder.map(aisle => {
    if (aisle === first) return second;
    return aisle === second ? first : aisle;
  });
}

interface AisleOrderSheetProps {
  isVisible: boolean;
  onClose: () => void;
  list: ListView;
  branchId: string;
  aisleOrder: Aisle[];
}

/** Rearranges the aisles that the list uses. The other aisles keep their indexes. */
export function AisleOrderSheet({ list, branchId, aisleOrder, ...sheetProps }: AisleOrderSheetProps) {
  const { setSessionAisleOrder } = useSyncActions();
  const { defaultAisles, isManual } = useAisleOrder(branchId);
  const saveAisleOrder = useSaveAisleOrder();
  const aisles = sortAisles(
    list.rows.filter(row => !row.isPending).map(row => row.aisle),
    aisleOrder,
  );

  function applyAisleOrder(nextAisleOrder: Aisle[] | null) {
    saveAisleOrder(branchId, nextAisleOrder);
    setSessionAisleOrder(list.id, nextAisleOrder ?? defaultAisles);
  }

  function renderMoveButton(aisle: Aisle, adjacentAisle: Aisle | undefined, icon: IconComponent, direction: string) {
    const moveAisle = () => adjacentAisle && applyAisleOrder(swapAisles(aisleOrder, aisle, adjacentAisle));
    return (
      <IconButton
        icon={icon}
        label={`Move ${AISLE_NAMES[aisle]} ${direction}`}
        isDisabled={!adjacentAisle}
        onPress={moveAisle}
      />
    );
  }

  return (
    <Sheet {...sheetProps} title="Aisle order">
      <AppText color="textSecondary" className="px-1 pb-3">
        {isManual
          ? 'Your household sees this order at this store.'
          : 'Punnet learns your way round this store from the order you tick. Move an aisle to set it yourself.'}
      </AppText>
      <RowCard>
        {aisles.map((aisle, index) => (
          <Row
            key={aisle}
            title={AISLE_NAMES[aisle]}
            leading={<ProductThumbnail aisle={aisle} size={40} />}
            trailing={
              <View className="-my-1 -mr-1.5 flex-row gap-1">
                {renderMoveButton(aisle, aisles[index - 1], ArrowUp, 'earlier')}
                {renderMoveButton(aisle, aisles[index + 1], ArrowDown, 'later')}
              </View>
            }
          />
        ))}
      </RowCard>
      <View className="mt-4 gap-1">
        <Button label="Done" onPress={sheetProps.onClose} />
        {isManual && <Button label="Reset and learn as I shop" variant="link" onPress={() => applyAisleOrder(null)} />}
      </View>
    </Sheet>
  );
}
