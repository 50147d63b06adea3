import { useQuery } from '@tanstack/react-query';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { RowCard } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { storeConfigQuery } from '../../hooks/stores/useStoreConfig';
import type { BranchDto } from '../../services/generated';
import { formatBranchName } from '../../utils/branches';
import { ChainTile } from './ChainTile';

interface SelectedBranchesCardProps {
  branches: BranchDto[];
  /** Omitted while no branch can be removed. */
  onRemove?: (branch: BranchDto) => void;
}

/** One row for each chain, chosen or not, so that the branches beneath the card stay still while they are tapped. */
export function SelectedBranchesCard({ branches, onRemove }: SelectedBranchesCardProps) {
  const chains =
    useQuery(storeConfigQuery).data?.chains ?? branches.map(({ chain, chainName }) => ({ id: chain, name: chainName }));
  return (
    <RowCard>
      {chains.map(({ id, name }) => {
        const branch = branches.find(({ chain }) => chain === id);
        return (
          <Row
            key={id}
            leading={<ChainTile chain={id} chainName={name} isMuted={!branch} />}
            title={name}
            subtitle={branch ? `${branch.name} · ${branch.region}` : 'No branch chosen'}
            trailing={
              branch &&
              onRemove && (
                <View className="-my-1 -mr-2">
                  <IconButton
                    icon={X}
                    label={`Remove ${formatBranchName(branch)}`}
                    color="textSecondary"
                    hasBackground={false}
                    onPress={() => onRemove(branch)}
                  />
                </View>
              )
            }
          />
        );
      })}
    </RowCard>
  );
}
