import { AppText } from '../AppText';

export function IndicativePricesNote() {
  return (
    <AppText variant="footnote" color="textSecondary" className="text-center">
      Prices are a guide. The store’s checkout is final.
    </AppText>
  );
}
