import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import EqualNot from 'lucide-react-native/icons/equal-not';
import Info from 'lucide-react-native/icons/info';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import pluralize from 'pluralize';
import { View } from 'react-native';
import type { SiteCart } from '../../cart/adapters/types';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Card';
import { IndicativePricesNote } from '../../components/products/IndicativePricesNote';
import { ScreenFooter } from '../../components/Screen';
import { useFormatPrice, type FormatPrice } from '../../hooks/stores/useStoreConfig';
import type { CartRunDto } from '../../services/generated';
import type { ListRow } from '../../sync/types';
import { joinWithAnd } from '../../utils/text';
import { CartRowList } from './CartRowList';
import { OutcomeCard, type Outcome } from './OutcomeCard';
import { findUncountedLines, getResultSections } from './resultSections';

function describeResult(run: CartRunDto, omittedCount: number, formatPrice: FormatPrice): Outcome {
  const { state, differences, lines, skippedLines, expectedCents, cartCents } = run;
  const omissionNote = omittedCount > 0 ? `\n${pluralize('item', omittedCount, true)} not added.` : '';
  if (skippedLines.length === lines.length) {
    return { title: 'Nothing added', message: 'None of your items went into the cart.', tone: 'info', icon: Info };
  }
  if (state === 'matched') {
    const message =
      differences.length > 0
        ? `The total is right, but ${pluralize('item', differences.length, true)} changed along the way.`
        : `Your cart is right to the cent.`;
    return { title: 'Matched', message: message + omissionNote, tone: 'primary', icon: Check };
  }
  const differenceCents = (cartCents ?? 0) - expectedCents;
  return {
    title: `${formatPrice(Math.abs(differenceCents))} ${differenceCents > 0 ? 'more' : 'less'} than expected`,
    message: `${pluralize('item', differences.length, true)} ${differences.length === 1 ? 'is' : 'are'} different.${omissionNote}`,
    tone: 'warning',
    icon: EqualNot,
  };
}

function Total({ label, cents }: { label: string; cents: number }) {
  const formatPrice = useFormatPrice();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${formatPrice(cents)}`}
      className="flex-1 items-center px-2 py-3"
    >
      <AppText variant="caption" color="textSecondary" className="text-center">
        {label}
      </AppText>
      <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit>
        {formatPrice(cents)}
      </AppText>
    </View>
  );
}

function Totals({ run, cart }: { run: CartRunDto; cart: SiteCart }) {
  const formatPrice = useFormatPrice();
  const uncountedCents = findUncountedLines(run, cart).reduce((totalCents, line) => totalCents + line.totalCents, 0);
  const exclusions = [
    ...(uncountedCents > 0 ? [`${formatPrice(uncountedCents)} already in your cart`] : []),
    cart.feeCents ? `${formatPrice(cart.feeCents)} in fees` : 'any fees',
  ];
  return (
    <>
      <View className="flex-row">
        <Total label="Expected" cents={run.expectedCents} />
        <View className="my-3 w-px bg-border" />
        <Total label="In your cart" cents={run.cartCents ?? 0} />
      </View>
      <Divider />
      <AppText variant="caption" color="textSecondary" className="px-4 py-2.5 text-center">
        {`Not counting ${joinWithAnd(exclusions)}`}
      </AppText>
    </>
  );
}

interface FillResultProps {
  run: CartRunDto;
  cart: SiteCart;
  /** The list's rows that await "Keep anyway", which no run includes. */
  pendingRows: ListRow[];
  onRetry: () => void;
  onOpenCheckout: () => void;
}

export function FillResult({ run, cart, pendingRows, onRetry, onOpenCheckout }: FillResultProps) {
  const navigation = useNavigation();
  const formatPrice = useFormatPrice();
  const outOfStockCount = run.skippedLines.filter(line => line.reason === 'outOfStock').length;
  const omittedCount = outOfStockCount + run.omittedRows.length + pendingRows.length;
  const canRetryHelp = outOfStockCount > 0 || run.differences.some(({ reasons }) => reasons.includes('quantity'));
  return (
    <>
      <CartRowList
        header={
          <OutcomeCard outcome={describeResult(run, omittedCount, formatPrice)}>
            {run.skippedLines.length < run.lines.length && <Totals run={run} cart={cart} />}
          </OutcomeCard>
        }
        sections={getResultSections(run, cart, pendingRows, formatPrice)}
      />
      <ScreenFooter>
        <IndicativePricesNote />
        <View className="flex-row flex-wrap gap-2">
          {canRetryHelp && <Button label="Retry" variant="secondary" onPress={onRetry} className="grow" />}
          {cart.lines.length > 0 ? (
            <Button label="Open checkout" icon={ShoppingCart} onPress={onOpenCheckout} className="grow-[3]" />
          ) : (
            <Button label="Try another store" onPress={navigation.goBack} className="grow-[3]" />
          )}
        </View>
      </ScreenFooter>
    </>
  );
}
