import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { RowCard } from '../../components/Card';
import { Row } from '../../components/Row';
import { SectionTitle } from '../../components/SectionTitle';
import { Sheet } from '../../components/Sheet';
import { useLists } from '../../hooks/lists/useLists';
import { formatBranchName } from '../../utils/branches';

/** The lists that override the default branches, and a way to make another one do so. */
export function OwnBranchLists() {
  const navigation = useNavigation();
  const [isChoosing, setIsChoosing] = useState(false);
  const lists = useLists();
  const listsWithOwnBranches = lists.filter(list => list.hasOwnBranches);
  const otherLists = lists.filter(list => !list.hasOwnBranches && !list.isReadOnly);
  if (listsWithOwnBranches.length + otherLists.length === 0) return null;

  function openListStores(listId: string) {
    setIsChoosing(false);
    navigation.navigate('ListStores', { listId });
  }

  return (
    <>
      <SectionTitle title="Lists with their own stores" />
      <RowCard>
        {listsWithOwnBranches.map(({ id, name, branches }) => (
          <Row
            key={id}
            icon={ListChecks}
            title={name}
            subtitle={branches.map(formatBranchName).join(', ')}
            onPress={() => openListStores(id)}
          />
        ))}
        {otherLists.length > 0 && (
          <Row
            icon={Plus}
            title="Choose stores for a list"
            subtitle="For a holiday home, say"
            onPress={() => setIsChoosing(true)}
          />
        )}
      </RowCard>
      <Sheet isVisible={isChoosing} onClose={() => setIsChoosing(false)} title="Which list?">
        <RowCard>
          {otherLists.map(({ id, name }) => (
            <Row key={id} icon={ListChecks} title={name} onPress={() => openListStores(id)} />
          ))}
        </RowCard>
      </Sheet>
    </>
  );
}
