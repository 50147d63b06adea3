import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { getErrorCode } from '../../../services/apiErrors';

interface Refusal {
  illustration: string;
  title: string;
  message: string;
}

const REFUSAL_BY_ERROR_CODE: Partial<Record<string, Refusal>> = {
  householdFull: {
    illustration: 'house-with-garden',
    title: 'Household is full',
    message: 'It already has five members. Ask the owner to make room and send you a new link.',
  },
  inviteInvalid: {
    illustration: 'hourglass-done',
    title: 'Invite no longer valid',
    message: 'The link has expired or was revoked. Ask the person who invited you for a new one.',
  },
  ownerHasMembers: {
    illustration: 'house-with-garden',
    title: 'You already run a household',
    message: 'Its members rely on you. To join another, remove them on the Household tab, then open this link again.',
  },
};

/** Returns undefined for an error that a retry can fix. */
export function findRefusal(error: unknown): Refusal | undefined {
  return REFUSAL_BY_ERROR_CODE[getErrorCode(error) ?? ''];
}

export function InviteRefusal({ refusal, onDone }: { refusal: Refusal; onDone: () => void }) {
  return (
    <EmptyState {...refusal} tone="warning">
      <Button label="Go to my lists" onPress={onDone} />
    </EmptyState>
  );
}
