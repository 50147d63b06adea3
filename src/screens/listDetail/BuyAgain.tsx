import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Illustration } from '../../components/illustrations/Illustration';
import { SectionTitle } from '../../components/SectionTitle';
import { useSyncActions } from '../../contexts/SyncContext';
import { usePastItems } from '../../hooks/lists/usePastItems';
import type { PastItemDto } from '../../services/generated';
import type { ListView } from '../../sync/types';
import { AISLE_ILLUSTRATIONS } from '../../utils/aisles';
import { capitalize } from '../../utils/text';

const MAX_SUGGESTION_COUNT = 12;

/** The household's past items that the list lacks, each added with its last amount in one tap. */
export function BuyAgain({ list }: { list: ListView }) {
  const { addItems, announceAddition } = useSyncActions();
  const pastItems = usePastItems({ refetchOnMount: 'always' })
    .filter(item => !list.rows.some(row => row.mergeKey === item.mergeKey))
    .slice(0, MAX_SUGGESTION_COUNT);
  if (pastItems.length === 0) return null;

  function addPastItem({ name, quantity, unit, mergeKey, aisle, illustration }: PastItemDto) {
    const itemIds = addItems(list.id, [{ text: name, quantity, unit, estimate: { mergeKey, aisle, illustration } }]);
    announceAddition(list.id, itemIds);
  }

  return (
    <View>
      <SectionTitle title="Buy again" />
      <View className="flex-row flex-wrap gap-2">
        {pastItems.map(item => (
          <Chip
            key={item.mergeKey}
            label={capitalize(item.name)}
            accessibleName={`Add ${item.name}`}
            leading={<Illustration name={item.illustration ?? AISLE_ILLUSTRATIONS[item.aisle]} size={22} />}
            trailing={<Icon icon={Plus} color="primary" size={16} />}
            onPress={() => addPastItem(item)}
          />
        ))}
      </View>
    </View>
  );
}
