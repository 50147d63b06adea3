import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Pause from 'lucide-react-native/icons/pause';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Store from 'lucide-react-native/icons/store';
import { View } from 'react-native';
import { CartError } from '../../cart/CartError';
import type { LineStatuses } from '../../cart/types';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { ScreenFooter, ScreenScrollView } from '../../components/Screen';
import { getErrorCode, getErrorMessage, isNetworkError } from '../../services/apiErrors';
import type { BranchDto, CartLineDto } from '../../services/generated';
import { CartRowList } from './CartRowList';
import { toProgressRows } from './cartRows';
import { OutcomeCard, type Outcome } from './OutcomeCard';

function describeFailure(error: unknown, { chainName, name }: BranchDto): Outcome {
  if (!(error instanceof CartError)) {
    const icon = isNetworkError(error) ? CloudOff : CircleAlert;
    return { title: 'Couldn’t finish', message: getErrorMessage(error), tone: 'warning', icon };
  }
  switch (error.reason) {
    case 'cancelled':
      return { title: 'Stopped', message: 'Anything already added stays in your cart.', tone: 'info', icon: Pause };
    case 'siteUnreachable': {
      const message = 'You may be offline, or their site may be busy.';
      return { title: `Couldn’t reach ${chainName}`, message, tone: 'warning', icon: CloudOff };
    }
    case 'storeRefused': {
      const message = `Open your cart, choose ${name} as your store, then try again.`;
      return { title: 'Couldn’t choose your branch', message, tone: 'warning', icon: Store };
    }
    default: {
      const message = `The ${chainName} site didn’t answer the way we expected.`;
      return { title: 'Couldn’t fill your cart', message, tone: 'danger', icon: CircleAlert };
    }
  }
}

interface FillFailureProps {
  error: unknown;
  /** Empty when the run was not created. */
  lines: CartLineDto[];
  lineStatuses: LineStatuses;
  branch: BranchDto;
  onRetry: () => void;
  onOpenCart: () => void;
}

export function FillFailure({ error, lines, lineStatuses, branch, onRetry, onOpenCart }: FillFailureProps) {
  const navigation = useNavigation();
  if (getErrorCode(error) === 'nothingToAdd') {
    return (
      <ScreenScrollView>
        <EmptyState
          illustration="shopping-cart"
          tone="neutral"
          title="Nothing to add"
          message={`Everything on this list is ticked, skipped or not sold at ${branch.chainName}.`}
        >
          <Button label="Back to Compare" onPress={navigation.goBack} />
        </EmptyState>
      </ScreenScrollView>
    );
  }
  if (lines.length === 0 && !(error instanceof CartError)) {
    return (
      <ScreenScrollView>
        <ErrorState title="Couldn’t start the fill" error={error} onRetry={onRetry} />
      </ScreenScrollView>
    );
  }
  return (
    <>
      <CartRowList
        header={<OutcomeCard outcome={describeFailure(error, branch)} />}
        sections={[{ title: 'Your items', rows: toProgressRows(lines, lineStatuses) }]}
      />
      <ScreenFooter>
        <AppText variant="footnote" color="textSecondary" className="text-center">
          Trying again won’t double anything.
        </AppText>
        <View className="flex-row flex-wrap gap-2">
          <Button label="Open cart" variant="secondary" onPress={onOpenCart} className="grow" />
          <Button label="Retry" icon={RefreshCw} onPress={onRetry} className="grow" />
        </View>
      </ScreenFooter>
    </>
  );
}
