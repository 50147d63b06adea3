import type { ItemEdit } from '../../components/lists/EditItemSheet';
import type { ItemFieldsDto } from '../../services/generated';
import type { ListRow } from '../../sync/types';

export function toItemEdit({ name, amounts, note }: ListRow): ItemEdit {
  const { quantity = null, unit = null } = amounts.at(0) ?? {};
  // The amount field shows three decimals, so an untouched field must equal the initial value.
  return { name, note, unit, quantity: quantity && Number(quantity.toFixed(3)) };
}

/** Returns only the fields that differ: writing the others would reset a purchase quantity or undo another edit. */
export function getChangedFields(initialValues: ItemEdit, { name, quantity, unit, note }: ItemEdit): ItemFieldsDto {
  return {
    ...(name !== initialValues.name && { text: name }),
    ...((quantity !== initialValues.quantity || unit !== initialValues.unit) && { quantity, unit }),
    ...(note !== initialValues.note && { note }),
  };
}
