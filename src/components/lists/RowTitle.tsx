import clsx from 'clsx';
import type { ListRow } from '../../sync/types';
import { formatAmounts } from '../../utils/amounts';
import { capitalize } from '../../utils/text';
import { AppText } from '../AppText';

/** The user's own words, followed by the amount. */
export function RowTitle({ row, isStruckOut }: { row: ListRow; isStruckOut: boolean }) {
  const amounts = formatAmounts(row.amounts).replace(/ (?!\+)/g, '\u00A0');
  return (
    <AppText
      variant="item"
      color={isStruckOut ? 'textSecondary' : 'textPrimary'}
      className={clsx(isStruckOut && 'line-through')}
    >
      {capitalize(row.name)}
      {amounts ? <AppText color="textSecondary"> {amounts}</AppText> : null}
    </AppText>
  );
}
