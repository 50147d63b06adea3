import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorBanner } from '../../components/ErrorBanner';
import { IconButton } from '../../components/IconButton';
import { Illustration } from '../../components/illustrations/Illustration';
import { showToast } from '../../components/Toast';
import { useConfirm } from '../../contexts/ConfirmContext';
import { usePlatform } from '../../contexts/PlatformContext';
import { useAccount } from '../../hooks/account/useAccount';
import { useCreateInvite, useRevokeInvite } from '../../hooks/household/useInvites';
import type { HouseholdDto, InviteDto } from '../../services/generated';

interface InviteFrameProps {
  illustration: string;
  title: string;
  message: string;
  children?: ReactNode;
}

function InviteFrame({ illustration, title, message, children }: InviteFrameProps) {
  return (
    <Card className="mt-3 gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <View className="h-11 w-11 items-center justify-center rounded-thumbnail bg-primaryMuted">
          <Illustration name={illustration} size={30} />
        </View>
        <View className="flex-1">
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {message}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

function OpenInvite({ invite, householdName }: { invite: InviteDto; householdName: string }) {
  const { clipboard, shareSheet } = usePlatform();
  const confirm = useConfirm();
  const revocation = useRevokeInvite();

  function copyLink() {
    clipboard.writeText(invite.url);
    showToast('Link copied');
  }

  async function confirmRevocation() {
    const isConfirmed = await confirm({
      title: 'Revoke this link?',
      message: 'Nobody else can join with it. People who already joined stay.',
      confirmLabel: 'Revoke link',
      isDestructive: true,
    });
    if (isConfirmed) revocation.mutate();
  }

  return (
    <InviteFrame
      illustration="envelope"
      title="Invite link"
      message={`Anyone with it can join until ${format(invite.expiresAt, 'd\u00A0MMMM')}.`}
    >
      <View className="flex-row items-center rounded-field bg-surfaceMuted pl-3.5">
        <AppText variant="caption" numberOfLines={1} className="flex-1">
          {invite.url}
        </AppText>
        <IconButton icon={Copy} label="Copy link" hasBackground={false} onPress={copyLink} />
      </View>
      <ErrorBanner error={revocation.error} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Share invite"
          icon={Share}
          isCompact
          className="grow"
          onPress={() => void shareSheet.shareText(`Join ${householdName} on Punnet: ${invite.url}`)}
        />
        <Button
          label="Revoke"
          variant="secondary"
          isCompact
          isLoading={revocation.isPending}
          onPress={confirmRevocation}
        />
      </View>
    </InviteFrame>
  );
}

/** For the owner only. */
export function InviteCard({ household }: { household: HouseholdDto }) {
  const navigation = useNavigation();
  const { isSharingActive, subscriptionStatus } = useAccount();
  const creation = useCreateInvite();
  const { name, invite, members, maxMemberCount } = household;
  const remainingCount = maxMemberCount - members.length;

  if (subscriptionStatus === 'none') {
    return (
      <InviteFrame
        illustration="house-with-garden"
        title="Shop as a household"
        message={`One plan shares your lists and recipes among up to ${maxMemberCount} people.`}
      >
        <Button label="See plans" isCompact onPress={() => navigation.navigate('Subscription')} />
      </InviteFrame>
    );
  }
  if (!isSharingActive) return null;
  if (remainingCount === 0) {
    return (
      <InviteFrame
        illustration="house-with-garden"
        title="Household is full"
        message="Remove a member to invite someone else."
      />
    );
  }
  if (invite) return <OpenInvite invite={invite} householdName={name} />;
  return (
    <InviteFrame illustration="envelope" title="Invite someone" message={`There’s room for ${remainingCount} more.`}>
      <ErrorBanner error={creation.error} />
      <Button
        label="Create invite link"
        icon={Link}
        isCompact
        isLoading={creation.isPending}
        onPress={creation.mutate}
      />
    </InviteFrame>
  );
}
