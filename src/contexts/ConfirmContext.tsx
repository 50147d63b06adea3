import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { createRequiredContext } from './createRequiredContext';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export const DISCARD_CONFIRMATION: ConfirmOptions = {
  title: 'Discard your changes?',
  message: 'What you have here isn’t saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

interface ConfirmRequest extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

/** Resolves to true when the person confirms, and to false when they cancel or dismiss the dialog. */
type Confirm = (options: ConfirmOptions) => Promise<boolean>;

const [ConfirmContext, useConfirm] = createRequiredContext<Confirm>('ConfirmContext');
export { useConfirm };

export function ConfirmProvider({ children }: { children: ReactNode }) {
  // The request outlives `isVisible` so that the dialog keeps its text while it fades out.
  const [request, setRequest] = useState<ConfirmRequest | null>(null);
  const [isVisible, setIsVisible] = useState(false);

  const confirm = useCallback<Confirm>(
    options =>
      new Promise(resolve => {
        setRequest({ ...options, resolve });
        setIsVisible(true);
      }),
    [],
  );

  function resolveRequest(isConfirmed: boolean) {
    setIsVisible(false);
    request?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <Dialog isVisible={isVisible} title={request.title} onClose={() => resolveRequest(false)}>
          <AppText color="textSecondary">{request.message}</AppText>
          <View className="mt-2 gap-2">
            <Button
              label={request.confirmLabel}
              variant={request.isDestructive ? 'danger' : 'primary'}
              onPress={() => resolveRequest(true)}
            />
            <Button label={request.cancelLabel ?? 'Cancel'} variant="secondary" onPress={() => resolveRequest(false)} />
          </View>
        </Dialog>
      )}
    </ConfirmContext>
  );
}
