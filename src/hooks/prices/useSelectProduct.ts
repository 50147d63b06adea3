import { useConfirm } from '../../contexts/ConfirmContext';
import { useSyncActions } from '../../contexts/SyncContext';
import type { ItemFieldsDto, ProductMatchDto } from '../../services/generated';
import type { ListRow } from '../../sync/types';
import { describeConflicts } from '../../utils/conflicts';
import { formatProductName } from '../../utils/products';

/** Keep and Swap. Both ask first about a product with conflicts, and resolve to whether it was selected. */
export function useSelectProduct(listId: string, row: ListRow) {
  const confirm = useConfirm();
  const { updateRow } = useSyncActions();

  async function selectProduct(product: ProductMatchDto, confirmLabel: string, fields: ItemFieldsDto = {}) {
    const { branchId, productId, conflicts } = product;
    if (conflicts.length > 0) {
      const message = `${formatProductName(product)} may not suit your household. ${describeConflicts(conflicts)}`;
      if (!(await confirm({ title: `${confirmLabel}?`, message, confirmLabel, isDestructive: true }))) return false;
    }
    const acceptedConflicts = conflicts.map(conflict => conflict.value);
    updateRow(listId, row, { ...fields, selectedProduct: { branchId, productId }, acceptedConflicts });
    return true;
  }

  return {
    // A new selection resets the purchase quantity on the server, so Keep sends the one on screen.
    keepProduct: (product: ProductMatchDto) =>
      selectProduct(product, 'Keep anyway', {
        purchaseQuantity: { branchId: product.branchId, quantity: product.purchaseQuantity },
      }),
    swapToProduct: (product: ProductMatchDto) => selectProduct(product, 'Swap anyway'),
  };
}
