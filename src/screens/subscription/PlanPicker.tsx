import clsx from 'clsx';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { CheckMark } from '../../components/Checkbox';
import { SplitRow } from '../../components/SplitRow';
import { Tappable } from '../../components/Tappable';
import type { Plan, PlanOffer } from '../../platform/billing';
import { CARD_SHADOW } from '../../theme/effects';
import { formatMonthlyEquivalent, getYearlySavingPercent, PLAN_NAMES } from '../../utils/subscriptions';

interface PlanOptionProps {
  offer: PlanOffer;
  savingPercent: number;
  isSelected: boolean;
  onPress: () => void;
}

function PlanOption({ offer, savingPercent, isSelected, onPress }: PlanOptionProps) {
  const isYearly = offer.plan === 'yearly';
  const detail = isYearly ? `${formatMonthlyEquivalent(offer)} a month` : 'Billed every month';
  return (
    <Tappable
      role="radio"
      label={`${PLAN_NAMES[offer.plan]}, ${offer.displayPrice}, ${detail}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={CARD_SHADOW}
      className={clsx(
        'min-h-[72px] flex-row items-center gap-3 rounded-card border-2 bg-surface px-3.5 py-3',
        isSelected ? 'border-primary' : 'border-surface',
      )}
    >
      <CheckMark isChecked={isSelected} />
      <SplitRow className="flex-1" trailing={<AppText variant="total">{offer.displayPrice}</AppText>}>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <AppText variant="item">{PLAN_NAMES[offer.plan]}</AppText>
          {isYearly && savingPercent > 0 && <Badge tone="promotion" label={`Save ${savingPercent}%`} />}
        </View>
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      </SplitRow>
    </Tappable>
  );
}

interface PlanPickerProps {
  offers: PlanOffer[];
  selectedPlan: Plan;
  onSelect: (plan: Plan) => void;
}

export function PlanPicker({ offers, selectedPlan, onSelect }: PlanPickerProps) {
  const yearlyFirst = [...offers].sort(
    (first, second) => Number(second.plan === 'yearly') - Number(first.plan === 'yearly'),
  );
  return (
    <View role="radiogroup" aria-label="Plan" className="gap-2.5 py-1">
      {yearlyFirst.map(offer => (
        <PlanOption
          key={offer.plan}
          offer={offer}
          savingPercent={getYearlySavingPercent(offers)}
          isSelected={offer.plan === selectedPlan}
          onPress={() => onSelect(offer.plan)}
        />
      ))}
    </View>
  );
}
