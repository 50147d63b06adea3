import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SplitRow } from '../../components/SplitRow';
import { Stepper } from '../../components/Stepper';
import { showErrorToast } from '../../components/Toast';
import { useAccount } from '../../hooks/account/useAccount';
import { useUpdateHousehold } from '../../hooks/household/useHousehold';
import type { HouseholdDto } from '../../services/generated';
import { MAX_DEFAULT_SERVINGS } from '../../utils/limits';

export function ServingsCard({ household }: { household: HouseholdDto }) {
  const isOwner = useAccount().role === 'owner';
  const update = useUpdateHousehold();
  const servings = (update.isPending ? update.variables.defaultServings : undefined) ?? household.defaultServings;

  function saveServings(defaultServings: number) {
    update.mutate({ defaultServings }, { onError: showErrorToast });
  }

  return (
    <Card>
      <SplitRow
        className="min-h-[60px] px-4 py-2.5"
        trailing={
          isOwner ? (
            <Stepper name="servings" value={servings} max={MAX_DEFAULT_SERVINGS} onChange={saveServings} />
          ) : (
            <AppText variant="itemStrong">{servings}</AppText>
          )
        }
      >
        <AppText variant="item">Usual servings</AppText>
        <AppText variant="caption" color="textSecondary">
          When you don’t say how many
        </AppText>
      </SplitRow>
    </Card>
  );
}
