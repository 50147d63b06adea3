import { useNavigation } from '@react-navigation/native';
import { useCartFill } from '../../hooks/cart/useCartFill';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import type { BranchDto, CartProfileDto } from '../../services/generated';
import type { ListView } from '../../sync/types';
import { CartConfirmation } from './CartConfirmation';
import { FillBrowser } from './FillBrowser';
import { FillFailure } from './FillFailure';
import { FillProgress } from './FillProgress';
import { FillResult } from './FillResult';

const LEAVE_CONFIRMATION = {
  title: 'Stop filling your cart?',
  message: 'What’s been added stays in your cart. Filling it again won’t double anything.',
  confirmLabel: 'Stop and leave',
  cancelLabel: 'Keep filling',
  isDestructive: false,
};

interface FillSessionProps {
  list: ListView;
  branch: BranchDto;
  profile: CartProfileDto;
}

export function FillSession({ list, branch, profile }: FillSessionProps) {
  const navigation = useNavigation();
  const { fill, state, restart } = useCartFill(profile, { listId: list.id, branchId: branch.id });
  const { step, run, lineStatuses } = state;
  const { chainName } = branch;
  const hasEnded = step.name === 'finished' || step.name === 'failed';
  useKeepAwake();
  useDiscardGuard(step.name === 'filling' || step.name === 'verifying', LEAVE_CONFIRMATION);

  const openSite = (url: string) => navigation.navigate('StoreSite', { url, chainName });

  return (
    <>
      {!hasEnded && <FillBrowser connection={fill.connection} profile={profile} chainName={chainName} step={step} />}
      {(step.name === 'connecting' || step.name === 'filling' || step.name === 'verifying') && (
        <FillProgress state={state} profile={profile} chainName={chainName} onCancel={() => fill.cancel()} />
      )}
      {step.name === 'confirming' && (
        <CartConfirmation step={step} branch={branch} onConfirm={decisions => fill.confirmChanges(decisions)} />
      )}
      {step.name === 'finished' && run && (
        <FillResult
          run={run}
          cart={step.cart}
          pendingRows={list.rows.filter(row => row.isPending && !row.checked)}
          onRetry={restart}
          onOpenCheckout={() => openSite(profile.checkoutUrl)}
        />
      )}
      {step.name === 'failed' && (
        <FillFailure
          error={step.error}
          lines={run?.lines ?? []}
          lineStatuses={lineStatuses}
          branch={branch}
          onRetry={restart}
          onOpenCart={() => openSite(profile.cartUrl)}
        />
      )}
    </>
  );
}
