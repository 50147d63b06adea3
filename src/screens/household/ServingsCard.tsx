import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Stepper } from '../../components/Stepper';
import { showToast } from '../../components/Toast';
import { useAccount } from '../../hooks/account/useAccount';
import { useUpdateHousehold } from '../../hooks/household/useHousehold';
import { getErrorMessage } from '../../services/apiErrors';
import type { HouseholdDto } from '../../services/generated';

const MAX_SERVINGS = 20;

export function ServingsCard({ household }: { household: HouseholdDto }) {
  const isOwner = useAccount().role === 'owner';
  const update = useUpdateHousehold();
  const servings = (update.isPending ? update.variables.defaultServings : undefined) ?? household.defaultServings;

  function saveServings(defaultServings: number) {
    update.mutate({ defaultServings }, { onError: error => showToast(getErrorMessage(error)) });
  }

  return (
    <Card>
      <Row
        title="Usual servings"
        subtitle="When you don’t say how many"
        trailing={
          isOwner ? (
            <Stepper name="servings" value={servings} max={MAX_SERVINGS} onChange={saveServings} />
          ) : (
            <AppText variant="itemStrong">{servings}</AppText>
          )
        }
      />
    </Card>
  );
}
