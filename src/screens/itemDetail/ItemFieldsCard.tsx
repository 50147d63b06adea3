import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Signpost from 'lucide-react-native/icons/signpost';
import Weight from 'lucide-react-native/icons/weight';
import { useState } from 'react';
import { View } from 'react-native';
import { RowCard } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Illustration } from '../../components/illustrations/Illustration';
import { Row } from '../../components/Row';
import { SectionTitle } from '../../components/SectionTitle';
import { Sheet } from '../../components/Sheet';
import { useSyncActions } from '../../contexts/SyncContext';
import type { Aisle } from '../../services/generated';
import type { ListRow, ListView } from '../../sync/types';
import { AISLE_ILLUSTRATIONS, AISLE_NAMES, AISLES } from '../../utils/aisles';
import { formatAmounts } from '../../utils/amounts';

interface ItemFieldsCardProps {
  list: ListView;
  row: ListRow;
  onEdit: () => void;
}

export function ItemFieldsCard({ list: { id: listId, isReadOnly }, row, onEdit }: ItemFieldsCardProps) {
  const { updateRow } = useSyncActions();
  const [isChoosingAisle, setIsChoosingAisle] = useState(false);

  function moveToAisle(aisle: Aisle) {
    updateRow(listId, row, { aisle });
    setIsChoosingAisle(false);
  }

  return (
    <>
      <SectionTitle title="On your list" />
      <RowCard>
        <Row
          icon={Weight}
          title={isReadOnly ? 'Quantity' : 'Edit quantity'}
          subtitle={formatAmounts(row.amounts) || 'Any amount'}
          onPress={isReadOnly ? undefined : onEdit}
        />
        <Row icon={NotebookPen} title="Note" subtitle={row.note ?? 'None'} onPress={isReadOnly ? undefined : onEdit} />
        <Row
          icon={Signpost}
          title="Aisle"
          subtitle={AISLE_NAMES[row.aisle]}
          onPress={isReadOnly ? undefined : () => setIsChoosingAisle(true)}
        />
      </RowCard>
      <Sheet isVisible={isChoosingAisle} onClose={() => setIsChoosingAisle(false)} title="Move to aisle">
        <View className="flex-row flex-wrap gap-2">
          {AISLES.map(aisle => (
            <Chip
              key={aisle}
              label={AISLE_NAMES[aisle]}
              leading={<Illustration name={AISLE_ILLUSTRATIONS[aisle]} size={20} />}
              isSelected={aisle === row.aisle}
              onPress={() => moveToAisle(aisle)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
