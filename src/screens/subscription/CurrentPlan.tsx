import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import Calendar from 'lucide-react-native/icons/calendar';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Users from 'lucide-react-native/icons/users';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { LegalLinks } from '../../components/LegalLinks';
import { Row } from '../../components/Row';
import { ScreenFooter, ScreenScrollView } from '../../components/Screen';
import { useHousehold } from '../../hooks/household/useHousehold';
import { useManageSubscription } from '../../hooks/subscription/useSubscription';
import type { SubscriptionDto } from '../../services/generated';
import { describeSubscriptionStatus, PLAN_NAMES } from '../../utils/subscriptions';
import { Intro } from '../household/Intro';
import { TrialReminderBanner } from './TrialReminderBanner';

function getDateTitle({ status, willRenew }: SubscriptionDto): string {
  if (!willRenew) return 'Ends';
  return status === 'trial' ? 'First payment' : 'Renews';
}

export function CurrentPlan({ subscription }: { subscription: SubscriptionDto }) {
  const navigation = useNavigation();
  const manageSubscription = useManageSubscription();
  const { data: household } = useHousehold();
  const { status, plan, expiresAt } = subscription;
  const trialText = describeSubscriptionStatus({ subscriptionStatus: status, trialEndsAt: expiresAt }, new Date());

  return (
    <>
      <ScreenScrollView>
        <Intro
          illustration={status === 'trial' ? 'wrapped-gift' : 'house-with-garden'}
          title={status === 'trial' ? trialText : 'Your plan is active'}
          message="Your household shares lists and recipes, and sees changes live."
        />
        <RowCard>
          {plan && <Row icon={CreditCard} title="Plan" subtitle={PLAN_NAMES[plan]} />}
          {expiresAt && (
            <Row icon={Calendar} title={getDateTitle(subscription)} subtitle={format(expiresAt, 'd MMMM yyyy')} />
          )}
          {household && (
            <Row
              icon={Users}
              title={household.members.length > 1 ? household.name : 'Set up your household'}
              subtitle={`${household.members.length} of ${household.maxMemberCount} members`}
              onPress={() =>
                household.members.length > 1
                  ? navigation.navigate('Tabs', { screen: 'Household' }, { pop: true })
                  : navigation.navigate('HouseholdSetup')
              }
            />
          )}
        </RowCard>
        <TrialReminderBanner />
        <LegalLinks />
      </ScreenScrollView>
      <ScreenFooter>
        <Button label="Change or cancel plan" variant="secondary" onPress={manageSubscription} />
      </ScreenFooter>
    </>
  );
}
