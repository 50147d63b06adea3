import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { LegalLinks } from '../../components/LegalLinks';
import { ScreenFooter, ScreenScrollView } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { usePlanOffers, type usePurchasePlan } from '../../hooks/subscription/useSubscription';
import { useIsShortWindow } from '../../hooks/useWindowSize';
import type { Plan } from '../../platform/billing';
import type { SubscriptionDto } from '../../services/generated';
import { describeRenewalTerms, TRIAL_DAY_COUNT } from '../../utils/subscriptions';
import { PlanBenefits } from './PlanBenefits';
import { PlanPicker } from './PlanPicker';
import { PurchaseNotice } from './PurchaseNotice';

const STORE_NAME = Platform.OS === 'ios' ? 'apple' : 'google';

interface PaywallProps {
  subscription: SubscriptionDto;
  purchase: ReturnType<typeof usePurchasePlan>;
}

function Pitch({ hasLapsed, isTrialEligible }: { hasLapsed: boolean; isTrialEligible: boolean }) {
  const terms = isTrialEligible ? `Free for ${TRIAL_DAY_COUNT} days. Cancel any time.` : 'Cancel any time.';
  return (
    <View className="gap-2 px-2 pb-3">
      <AppText variant="display" role="heading">
        {hasLapsed ? 'Your plan has ended' : 'One plan for the whole household'}
      </AppText>
      <AppText color="textSecondary">
        {hasLapsed ? 'You can still edit everything. Members can only read until you subscribe again.' : terms}
      </AppText>
    </View>
  );
}

export function Paywall({ subscription, purchase }: PaywallProps) {
  const { data: offers, isFetching, refetch } = usePlanOffers();
  const [selectedPlan, setSelectedPlan] = useState<Plan>('yearly');
  const isShortWindow = useIsShortWindow();
  // Nobody is asked to pay for a purchase that the server could not verify.
  const isAvailable = subscription.availableStores.includes(STORE_NAME);
  const offer = isAvailable ? (offers?.find(({ plan }) => plan === selectedPlan) ?? offers?.[0]) : undefined;

  return (
    <>
      <ScreenScrollView>
        <Pitch hasLapsed={subscription.status === 'lapsed'} isTrialEligible={offer?.isTrialEligible ?? false} />
        {!isShortWindow && <PlanBenefits />}
        {offers && offer && <PlanPicker offers={offers} selectedPlan={offer.plan} onSelect={setSelectedPlan} />}
        {!isAvailable && (
          <Banner icon={Info} message="Subscriptions aren’t available yet. Everything but sharing is free." />
        )}
        {isAvailable && !offer && isFetching && <SkeletonRows rowCount={2} />}
        {isAvailable && !offer && !isFetching && (
          <Banner
            tone="danger"
            icon={CircleAlert}
            message="We couldn’t load prices from the store."
            action={{ label: 'Retry', onPress: refetch }}
          />
        )}
        {isShortWindow && <PlanBenefits />}
      </ScreenScrollView>
      <ScreenFooter>
        <PurchaseNotice outcome={purchase.data} error={purchase.error} />
        {offer && (
          <Button
            label={offer.isTrialEligible ? 'Start trial' : 'Subscribe'}
            isLoading={purchase.isPending}
            onPress={() => purchase.mutate(offer.plan)}
          />
        )}
        <View className="-mb-2.5">
          {offer && (
            <AppText variant="footnote" color="textSecondary" className="text-center">
              {describeRenewalTerms(offer, new Date())}
            </AppText>
          )}
          <LegalLinks />
        </View>
      </ScreenFooter>
    </>
  );
}
