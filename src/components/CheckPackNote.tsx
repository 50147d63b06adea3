import { AppText } from './AppText';

export function CheckPackNote() {
  return (
    <AppText variant="footnote" color="textSecondary" className="text-center">
      We can’t verify allergens. Always check the pack.
    </AppText>
  );
}
