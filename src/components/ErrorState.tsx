import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { getErrorMessage } from '../services/apiErrors';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ title, error, onRetry }: ErrorStateProps) {
  return (
    <EmptyState illustration="cloud" tone="info" title={title} message={getErrorMessage(error)}>
      <Button label="Retry" icon={RefreshCw} onPress={onRetry} />
    </EmptyState>
  );
}
