import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { getErrorMessage } from '../services/apiErrors';
import { Banner } from './Banner';

/** Says why a request failed. Renders nothing while `error` is null. */
export function ErrorBanner({ error, onRetry }: { error: unknown; onRetry?: () => void }) {
  if (!error) return null;
  return (
    <Banner
      tone="danger"
      icon={CircleAlert}
      message={getErrorMessage(error)}
      action={onRetry && { label: 'Retry', onPress: onRetry }}
    />
  );
}
