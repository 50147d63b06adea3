import Gauge from 'lucide-react-native/icons/gauge';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { RowCard } from '../../components/Card';
import { Row } from '../../components/Row';
import { showErrorToast } from '../../components/Toast';
import { Toggle } from '../../components/Toggle';
import { useAiConsent } from '../../contexts/AiConsentContext';
import { useAiUsage } from '../../hooks/account/useAiUsage';
import { useSetAiConsent } from '../../hooks/account/useSetAiConsent';

function describeUsage(requestCount: number): string {
  if (requestCount === 0) return 'Not used yet';
  return requestCount === 1 ? 'AI helped you once' : `AI helped you ${requestCount} times`;
}

function AiUsageRow() {
  const { data: usage, error, refetch } = useAiUsage();
  if (!usage && error)
    return (
      <Row icon={Gauge} title="This month" subtitle="Couldn’t load. Tap to retry." trailing={null} onPress={refetch} />
    );
  if (!usage) return <Row icon={Gauge} title="This month" subtitle="Counting…" />;
  return <Row icon={Gauge} title="This month" subtitle={describeUsage(usage.requestCount)} />;
}

export function AiCard() {
  const { hasConsent, requestConsent } = useAiConsent();
  const consentUpdate = useSetAiConsent();

  function changeConsent(isGranted: boolean) {
    if (isGranted) void requestConsent();
    else consentUpdate.mutate(false, { onError: showErrorToast });
  }

  return (
    <RowCard>
      <Row
        icon={Sparkles}
        title="Use AI"
        subtitle={hasConsent ? 'Sees only list and recipe text' : 'Off. Items are added as typed.'}
        trailing={
          <Toggle label="Use AI" isOn={hasConsent} onChange={changeConsent} isDisabled={consentUpdate.isPending} />
        }
      />
      <AiUsageRow />
    </RowCard>
  );
}
